import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { List, type ListRef, Skeleton } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import type { StudentResponse } from '../../../services/api/schema';
import { radius, spacing } from '../../../styles/theme';
import { StudentTile, TILE_HEIGHT, TILE_MARGIN } from './StudentTile';

const MIN_TILE_WIDTH = 220;
const SKELETON_ROW_COUNT = 4;
// Lets the last row scroll clear of the toast.
const BOTTOM_PADDING = 96;

interface StudentGridProps {
  ref: Ref<ListRef<StudentResponse>>;
  students: StudentResponse[];
  namesakeIds: Set<string>;
  onSelect: (studentId: string) => void;
}

function useGridLayout(): { columnCount: number; paddingHorizontal: number } {
  const { width, gutter } = useLayout();
  const columnCount = Math.max(2, Math.floor((width - 2 * gutter) / MIN_TILE_WIDTH));
  return { columnCount, paddingHorizontal: gutter - TILE_MARGIN };
}

export const StudentGrid = memo(function StudentGrid({
  ref,
  students,
  namesakeIds,
  onSelect,
}: StudentGridProps): ReactElement {
  const { columnCount, paddingHorizontal } = useGridLayout();
  const insets = useSafeAreaInsets();
  return (
    <List
      ref={ref}
      data={students}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      // The list would otherwise scroll to follow a visible tile when the filter changes.
      contentContainerStyle={{ paddingHorizontal, paddingBottom: insets.bottom + BOTTOM_PADDING }}
      renderItem={({ item }) => (
        <StudentTile
          id={item.id}
          name={item.name}
          reading={item.reading}
          grade={item.grade}
          studentNo={namesakeIds.has(item.id) ? item.studentNo : null}
          presenceSince={item.presenceSince}
          onPress={onSelect}
        />
      )}
    />
  );
});

export function StudentGridSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { columnCount, paddingHorizontal } = useGridLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, { paddingHorizontal }]}
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.skeletonRow, { opacity: 1 - rowIndex / SKELETON_ROW_COUNT }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Skeleton
              key={columnIndex}
              height={TILE_HEIGHT}
              borderRadius={radius.tile}
              style={styles.skeletonTile}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingTop: spacing.lg },
  skeletonRow: { flexDirection: 'row' },
  skeletonTile: { flex: 1, margin: TILE_MARGIN },
});
