import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '../../styles/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: ViewProps['style'];
}

export function Skeleton({
  width,
  height = 14,
  borderRadius = radius.control,
  style,
}: SkeletonProps): ReactElement {
  return <View aria-busy style={[styles.block, { width, height, borderRadius }, style]} />;
}

interface SkeletonListProps {
  rowCount?: number;
  style?: ViewProps['style'];
}

/** The loading state of a list of ListRows. */
export function SkeletonList({ rowCount = 6, style }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - (0.7 * index) / rowCount }]}>
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
            <Skeleton width="30%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
