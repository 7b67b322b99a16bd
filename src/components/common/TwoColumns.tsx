import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';

export const TWO_COLUMN_MAX_WIDTH = 1040;

/** Side by side on a tablet, and one below the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const { isTablet } = useLayout();
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];
  return (
    <View style={isTablet ? styles.row : styles.column}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { gap: spacing.xl },
  tabletColumn: { flex: 1 },
});
