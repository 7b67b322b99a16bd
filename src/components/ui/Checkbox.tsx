import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, spacing } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  checked: boolean | 'mixed';
  onPress: () => void;
  disabled?: boolean;
  style?: ViewProps['style'];
  /** The label, which is part of the touch target. */
  children: ReactNode;
}

export function Checkbox({ checked, onPress, disabled, style, children }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <View style={[styles.box, checked !== false && styles.checkedBox]}>
        {checked !== false && (
          <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={12} color={colors.onPrimary} />
        )}
      </View>
      <View style={styles.label}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
});
