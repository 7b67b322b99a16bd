import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { colors, radius, sizes } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: string;
  iconSize?: number;
  loading?: boolean;
  disabled?: boolean;
  style?: ViewProps['style'];
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = colors.textSecondary,
  iconSize,
  loading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
    >
      {loading ? <ActivityIndicator color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.surfaceMuted },
});
