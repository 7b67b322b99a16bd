import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, List, SectionTitle } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useToday } from '../../../hooks/useToday';
import type { StudentResponse } from '../../../services/api/schema';
import { refreshRoster } from '../../../services/sync/rosterSync';
import { spacing } from '../../../styles/theme';
import { useStudentActivity } from '../useStudentActivity';
import { DetailSheet, type SheetTarget } from './DetailSheet';
import { HistoryRow } from './HistoryRow';
import { HistoryStatus } from './HistoryStatus';
import { StudentCharts } from './StudentCharts';
import { StudentFacts } from './StudentFacts';
import { StudentHeader } from './StudentHeader';
import { StudentStats } from './StudentStats';

// From this width the actions fit beside the name, and the two charts beside each other.
const WIDE_LAYOUT_MIN_WIDTH = 680;

export function StudentDetail({ student }: { student: StudentResponse }): ReactElement {
  const { t } = useTranslation('studentDetail');
  const { gutter } = useLayout();
  const { width, onLayout } = useMeasuredSize();
  const { isSaved, statistics, history } = useStudentActivity(student.id);
  const [sheetTarget, setSheetTarget] = useState<SheetTarget | null>(null);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([refreshRoster([student.id]), statistics.refetch(), history.refetch()]),
  );
  const today = useToday();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const { items } = history;

  const header = (
    <View style={styles.header}>
      <StudentHeader student={student} isWide={isWide} onAddPoints={() => setSheetTarget('addPoints')} />
      <StudentFacts student={student} />
      <StudentStats student={student} statistics={statistics.data} />
      {isSaved ? (
        <>
          <StudentCharts query={statistics} isWide={isWide} />
          <SectionTitle
            title={t('history.title')}
            action={
              <Button
                variant="link"
                size="small"
                icon="plus"
                label={t('history.record')}
                onPress={() => setSheetTarget('recordEvent')}
              />
            }
          />
        </>
      ) : (
        <Banner tone="primary" message={t('notSavedYet')} />
      )}
    </View>
  );

  return (
    <View style={styles.pane} onLayout={onLayout}>
      <List
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <HistoryRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            today={today}
            onPress={setSheetTarget}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={isSaved ? <HistoryStatus query={history} /> : null}
        onEndReached={history.loadNextPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: gutter }}
        {...refreshProps}
      />
      {sheetTarget && (
        <DetailSheet target={sheetTarget} student={student} onClose={() => setSheetTarget(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
});
