import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing, tones, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** White text on the tone's dark colour. */
  solid?: boolean;
  style?: ViewProps['style'];
}

export function Badge({ label, tone = 'neutral', icon, solid = false, style }: BadgeProps): ReactElement {
  const color = solid ? colors.onPrimary : tones[tone].text;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? tones[tone].text : tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <Text
        variant="caption"
        bold
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
