import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { colors, sizes } from '../../styles/theme';

interface SplitViewProps {
  list: ReactNode;
  /** Not rendered on a phone, where the caller pushes a screen instead. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={styles.row}>
      <View style={isTablet ? styles.listPane : styles.fill}>{list}</View>
      {isTablet && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: {
    width: sizes.listPaneWidth,
    maxWidth: '42%',
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
});
