import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../styles/theme';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { resolveConfirmation, type ConfirmOptions } from './overlayStore';
import { Text } from './Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: ConfirmOptions): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => resolveConfirmation(false);
  return (
    <ModalLayer label={title} placement="center" onClose={cancel} panelStyle={styles.dialog}>
      <ScrollView contentContainerStyle={styles.text}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {message ? <Text color={colors.textSecondary}>{message}</Text> : null}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={cancel}
          style={styles.action}
        />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
          style={styles.action}
        />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 420, gap: spacing.xl, padding: spacing.xl, borderRadius: radius.sheet },
  text: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  action: { flexGrow: 1, minWidth: 110 },
});
