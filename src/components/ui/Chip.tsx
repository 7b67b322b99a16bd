import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, tones, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the checkbox role. Otherwise it is a button. */
  selected?: boolean;
  tone?: Tone;
  /** Smaller text and padding. The touch target keeps its size. */
  compact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  tone = 'neutral',
  compact = false,
  icon,
  trailingIcon,
  disabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = selected ? colors.onPrimary : tones[tone].text;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          compact && styles.compact,
          { backgroundColor: selected ? colors.primary : tones[tone].tint },
        ]}
      >
        {icon && <Icon name={icon} size={12} color={color} />}
        <Text
          variant={compact ? 'caption' : 'label'}
          bold
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={12} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minHeight: 36,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.pill,
  },
  compact: { gap: spacing.xs, minHeight: 32, paddingHorizontal: spacing.sm + 2 },
  label: { flexShrink: 1 },
});
