import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { FieldMessage } from './Field';
import { Text } from './Text';

const NARROW_WIDTH = 360;

interface SettingRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** On a narrow screen or with large text, moves the hint under the control. */
  hasWideControl?: boolean;
  children: ReactNode;
}

/** A label and hint with a compact control at the end of the row. */
export function SettingRow({
  label,
  hint,
  error,
  hasWideControl = false,
  children,
}: SettingRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isMessageBelow = hasWideControl && width / fontScale < NARROW_WIDTH;
  const message = <FieldMessage hint={hint} error={error} />;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="label">{label}</Text>
          {!isMessageBelow && message}
        </View>
        {children}
      </View>
      {isMessageBelow && message}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: spacing.xs, minHeight: 56, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
