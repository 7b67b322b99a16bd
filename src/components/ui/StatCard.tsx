import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { spacing, tones, type Tone } from '../../styles/theme';
import { Card } from './Card';
import { Text } from './Text';

interface StatCardProps {
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
  style?: ViewProps['style'];
}

/** Stat cards in one row share its width equally. */
export function StatCard({ value, label, tone = 'primary', onPress, style }: StatCardProps): ReactElement {
  return (
    <Card
      accentColor={tones[tone].accent}
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <Text
        variant={String(value).length > 4 ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" muted>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: spacing.sm + 2, paddingLeft: spacing.md, paddingRight: spacing.xs },
  value: { lineHeight: 36 },
});
