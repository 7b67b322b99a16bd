import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { colors, radius, sizes, spacing } from '../../styles/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
  /** Shown at the end of the label row, such as a link button. */
  labelAccessory?: ReactNode;
  style?: ViewProps['style'];
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hint,
  error,
  labelAccessory,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {labelAccessory ? <View style={styles.labelAccessory}>{labelAccessory}</View> : null}
      </View>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({ hint, error }: Pick<FieldProps, 'hint' | 'error'>): ReactElement | null {
  useErrorAnnouncement(error);
  if (error) {
    return (
      <Text variant="caption" role="alert" aria-live="polite" color={colors.dangerText}>
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" muted>
      {hint}
    </Text>
  );
}

export const controlStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.dangerText },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  // A 44-point accessory must not increase the height of the label row.
  labelAccessory: { marginVertical: -spacing.md },
});
