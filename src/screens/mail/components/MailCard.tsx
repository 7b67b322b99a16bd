import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '../../../components/ui';
import { colors, spacing } from '../../../styles/theme';
import type { MailText } from '../mailText';

interface MailCardProps extends MailText {
  from?: string;
  to?: string;
}

/** A mail as it appears in an inbox. */
export function MailCard({ subject, body, ...addresses }: MailCardProps): ReactElement {
  const { t } = useTranslation('mail');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="subheading">{subject}</Text>
        {(['from', 'to'] as const)
          .filter((name) => addresses[name])
          .map((name) => (
            <View key={name} style={styles.addressRow}>
              <Text variant="caption" muted style={styles.addressLabel}>
                {t(name)}
              </Text>
              <Text variant="caption" color={colors.textSecondary} style={styles.address}>
                {addresses[name]}
              </Text>
            </View>
          ))}
      </View>
      <Divider />
      <Text selectable style={styles.body}>
        {body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderWidth: 1, borderColor: colors.border },
  header: { gap: spacing.xs },
  addressRow: { flexDirection: 'row', gap: spacing.sm },
  addressLabel: { minWidth: 40 },
  address: { flex: 1 },
  body: { lineHeight: 22 },
});
