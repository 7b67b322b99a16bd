import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EVENT_APPEARANCE } from '../../../components/common/eventAppearance';
import { Avatar, Button, Icon, Text, Touchable } from '../../../components/ui';
import { ModalLayer } from '../../../components/ui/ModalLayer';
import { useIdleTimeout } from '../../../hooks/useIdleTimeout';
import { useLayout } from '../../../hooks/useLayout';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { colors, radius, spacing, tones } from '../../../styles/theme';
import { SECOND_MS } from '../../../utils/dates';
import { formatStudentNo } from '../../../utils/studentLabels';
import type { Tap } from '../useCheckIn';
import { CountdownRing } from './CountdownRing';

const COUNTDOWN_MS = 3 * SECOND_MS;

interface ConfirmationDialogProps {
  tap: Tap;
  hasNamesake: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onSwitchType: () => void;
}

export function ConfirmationDialog({
  tap,
  hasNamesake,
  onConfirm,
  onCancel,
  onSwitchType,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation('kiosk');
  const { isTablet } = useLayout();
  const isOneTap = usePreferencesStore((state) => state.oneTapCheckIn);
  const { student, type } = tap;
  const { tone, icon } = EVENT_APPEARANCE[type];

  const restartCountdown = useIdleTimeout(isOneTap ? onConfirm : onCancel, COUNTDOWN_MS);
  useEffect(restartCountdown, [restartCountdown, type]);

  const numberText = hasNamesake && student.studentNo ? formatStudentNo(student.studentNo) : null;
  const details = [student.reading, student.grade, numberText].filter(Boolean).join(' ・ ');
  const buttonStyle = [styles.button, isTablet && styles.tabletButton];

  return (
    <ModalLayer label={t(`question.${type}`)} placement="center" onClose={onCancel} panelStyle={styles.panel}>
      <ScrollView contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}>
        <CountdownRing key={type} durationMs={COUNTDOWN_MS} color={tones[tone].accent}>
          <Avatar icon={icon} tone={tone} size={78} />
        </CountdownRing>
        <View style={styles.texts}>
          <Text variant="bodyLarge" muted centered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {details}
          </Text>
          <Text
            variant="display"
            centered
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={isTablet && styles.tabletName}
          >
            {student.name}
          </Text>
          <Text
            role="heading"
            variant={isTablet ? 'title' : 'subheading'}
            color={tones[tone].text}
            centered
            maxFontSizeMultiplier={1.3}
          >
            {t(`question.${type}`)}
          </Text>
          {isOneTap && (
            <Text muted centered maxFontSizeMultiplier={1.3}>
              {t('oneTapHint')}
            </Text>
          )}
        </View>
        <View style={styles.buttons}>
          <Touchable onPress={onCancel} style={[buttonStyle, styles.cancelButton]}>
            <Text variant={isTablet ? 'heading' : 'subheading'} centered maxFontSizeMultiplier={1.2}>
              {t('cancel')}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t(`confirm.${type}`)}
            onPress={onConfirm}
            style={[buttonStyle, styles.confirmButton, { backgroundColor: tones[tone].text }]}
          >
            <Icon name="check" size={isTablet ? 24 : 16} color={colors.onPrimary} />
            <Text
              variant={isTablet ? 'title' : 'heading'}
              color={colors.onPrimary}
              maxFontSizeMultiplier={1.2}
              style={styles.confirmLabel}
            >
              {t(`confirm.${type}`)}
            </Text>
          </Touchable>
        </View>
        <Button
          variant="link"
          label={t(`switchTo.${type === 'arrive' ? 'leave' : 'arrive'}`)}
          onPress={onSwitchType}
        />
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 520, borderRadius: spacing.xl },
  content: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  tabletContent: { paddingHorizontal: 36, paddingTop: 36, paddingBottom: spacing.xl },
  texts: { gap: spacing.xs, marginBottom: spacing.sm },
  tabletName: { fontSize: 44, lineHeight: 56 },
  buttons: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 64,
    borderRadius: radius.tile,
  },
  tabletButton: { minHeight: 76 },
  cancelButton: { flex: 5, borderWidth: 1, borderColor: colors.borderStrong },
  confirmButton: { flex: 9 },
  confirmLabel: { flexShrink: 1 },
});
