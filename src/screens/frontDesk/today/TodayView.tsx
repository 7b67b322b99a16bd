import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonList, StatCard } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { fetchToday } from '../../../services/api/frontDesk';
import { useRosterStore } from '../../../store/rosterStore';
import { spacing } from '../../../styles/theme';
import { MINUTE_MS } from '../../../utils/dates';
import { MISSING_VALUE } from '../../../utils/text';
import { BoardList } from './components/BoardList';
import { EntrySheet } from './components/EntrySheet';
import { TodayNotices } from './components/TodayNotices';
import { buildBoard, type BoardEntry, type SectionName } from './todayBoard';

const PHONE_SECTIONS: SectionName[] = ['expected', 'present', 'left', 'absent', 'missedCheckOuts'];
const TABLET_COLUMNS: SectionName[][] = [
  ['present', 'left'],
  ['expected', 'absent', 'missedCheckOuts'],
];

export function TodayView(): ReactElement {
  const { t } = useTranslation('frontDesk');
  const { isTablet, gutter } = useLayout();
  const students = useRosterStore((state) => state.students);
  const { data, isError, isPending, refetch } = useQuery({
    queryKey: ['attendance', 'today'],
    meta: { topics: ['schedule', 'school'] },
    queryFn: fetchToday,
    enabled: useIsFocused(),
    // Lateness and the kiosk's last contact change without a notification.
    refetchInterval: MINUTE_MS,
  });
  // An earlier response is dropped on failure: it could list a student as missing who has arrived since.
  const today = isError ? undefined : data;
  const board = useMemo(() => buildBoard(students, today), [students, today]);
  const [openEntry, setOpenEntry] = useState<BoardEntry | null>(null);

  const summary = (
    <View style={[styles.summary, { paddingTop: isTablet ? gutter : spacing.md }]}>
      <View style={styles.stats}>
        <StatCard tone="success" label={t('sections.present')} value={board.present.length} />
        <StatCard
          tone="warning"
          label={t('sections.expected')}
          value={today ? board.expected.length : MISSING_VALUE}
        />
        <StatCard label={t('sections.left')} value={today ? board.left.length : MISSING_VALUE} />
      </View>
      <TodayNotices today={today} hasFailed={isError} onRetry={() => void refetch()} />
    </View>
  );

  function renderList(sections: SectionName[], header?: ReactElement): ReactElement {
    const availableSections = today ? sections : sections.filter((name) => name === 'present');
    return (
      <View key={sections.join()} style={styles.column}>
        <BoardList
          board={board}
          sections={availableSections}
          header={header}
          footer={isPending && sections.includes('expected') ? <SkeletonList rowCount={3} /> : undefined}
          onOpen={setOpenEntry}
          onRefresh={refetch}
        />
      </View>
    );
  }

  return (
    <>
      {isTablet && <View style={{ paddingHorizontal: gutter }}>{summary}</View>}
      <View style={[styles.columns, isTablet && styles.tabletColumns]}>
        {isTablet
          ? TABLET_COLUMNS.map((sections) => renderList(sections))
          : renderList(PHONE_SECTIONS, summary)}
      </View>
      {openEntry && <EntrySheet entry={openEntry} date={today?.date} onClose={() => setOpenEntry(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  stats: { flexDirection: 'row', gap: spacing.md },
  columns: { flex: 1, flexDirection: 'row' },
  tabletColumns: { paddingHorizontal: spacing.sm },
  column: { flex: 1 },
});
