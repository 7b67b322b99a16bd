import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { FieldMessage } from './Field';
import { Text } from './Text';

interface SettingRowProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label and hint with a compact control at the end of the row. */
export function SettingRow({ label, hint, error, children }: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        <FieldMessage hint={hint} error={error} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
