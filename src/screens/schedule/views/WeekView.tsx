import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SkeletonList } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles/theme';
import { getWeekRange } from '../../../utils/calendarDates';
import { AgendaList } from '../components/AgendaList';
import { CalendarPage } from '../components/CalendarPage';
import { ColumnDay, DottedDay } from '../components/DayCells';
import { TIME_GUTTER_WIDTH } from '../components/gridMetrics';
import { Panel } from '../components/Panel';
import { PeriodHeader } from '../components/PeriodHeader';
import { SwipeArea } from '../components/SwipeArea';
import { TimeGrid } from '../components/TimeGrid';
import { WeekStrip } from '../components/WeekStrip';
import { getWeekRows } from '../layout/agendaRows';
import { useScheduleContext } from '../ScheduleContext';

const HOUR_HEIGHT = 56;

export function WeekView(): ReactElement {
  const { isTablet } = useLayout();
  const { items, status, selectedDate } = useScheduleContext();
  const week = getWeekRange(selectedDate);
  if (isTablet) {
    return (
      <CalendarPage>
        <PeriodHeader view="week" />
        <SwipeArea view="week" style={styles.grid}>
          <WeekStrip dayComponent={ColumnDay} style={styles.columnHeadings} />
          <TimeGrid range={week} hourHeight={HOUR_HEIGHT} />
        </SwipeArea>
      </CalendarPage>
    );
  }
  return (
    <>
      <Panel style={styles.strip}>
        <PeriodHeader view="week" />
        <WeekStrip dayComponent={DottedDay} />
      </Panel>
      {status === 'loading' ? (
        <SkeletonList style={styles.skeleton} />
      ) : (
        <AgendaList key={week.from} rows={getWeekRows(items, week)} focusedDate={selectedDate} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  // The headings must not scroll without their columns.
  columnHeadings: { marginLeft: TIME_GUTTER_WIDTH, pointerEvents: 'none' },
  strip: { margin: spacing.lg, marginBottom: spacing.xs, paddingBottom: spacing.xs },
  skeleton: { padding: spacing.lg },
});
