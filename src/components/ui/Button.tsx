import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { colors, radius, sizes, spacing } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const palettes = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.onPrimary },
  secondary: { fill: colors.surface, border: colors.border, text: colors.text },
  success: { fill: colors.successText, border: colors.successText, text: colors.onPrimary },
  danger: { fill: colors.dangerText, border: colors.dangerText, text: colors.onPrimary },
  dangerOutline: { fill: colors.surface, border: colors.border, text: colors.dangerText },
  link: { fill: colors.transparent, border: colors.transparent, text: colors.primary },
  dangerLink: { fill: colors.transparent, border: colors.transparent, text: colors.dangerText },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof palettes;
  size?: 'small' | 'regular';
  icon?: IconName;
  iconColor?: string;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = palettes[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette.fill, borderColor: palette.border },
        size === 'small' && styles.small,
        isLink && styles.link,
        style,
      ]}
    >
      {loading && <ActivityIndicator size="small" color={palette.text} />}
      {icon && !loading && <Icon name={icon} size={14} color={iconColor ?? palette.text} />}
      <Text variant="label" color={palette.text} centered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={palette.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0, borderWidth: 0, gap: spacing.xs + 2 },
  label: { flexShrink: 1 },
});
