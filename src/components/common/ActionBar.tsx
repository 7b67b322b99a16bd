import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text, type ButtonProps } from '../ui';
import { spacing } from '../../styles/theme';

/** A footer's summary of the pending change, beside the button that applies it. */
export function ActionBar({ summary, ...button }: ButtonProps & { summary: string }): ReactElement {
  return (
    <View style={styles.bar}>
      <Text variant="label" style={styles.summary}>
        {summary}
      </Text>
      <Button {...button} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  button: { minWidth: 120 },
});
