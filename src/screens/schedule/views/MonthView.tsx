import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FAB_CLEARANCE, ScrollContent } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles/theme';
import { CompactMonth } from '../components/CompactMonth';
import { DayAgenda } from '../components/DayAgenda';
import { MonthGrid } from '../components/MonthGrid';
import { PeriodHeader } from '../components/PeriodHeader';
import { SwipeArea } from '../components/SwipeArea';
import { CalendarPage } from '../components/CalendarPage';
import { WeekdayRow } from '../components/WeekdayRow';
import { useScheduleContext } from '../ScheduleContext';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';

export function MonthView(): ReactElement {
  const { isTablet } = useLayout();
  const refreshProps = usePullToRefresh(useScheduleContext().refetch);
  if (isTablet) {
    return (
      <CalendarPage detail={<DayAgenda />}>
        <PeriodHeader view="month" />
        <SwipeArea view="month" style={styles.grid}>
          <WeekdayRow />
          <MonthGrid />
        </SwipeArea>
      </CalendarPage>
    );
  }
  return (
    <ScrollContent {...refreshProps}>
      <CompactMonth />
      <View style={styles.agenda}>
        <DayAgenda />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  agenda: { paddingBottom: FAB_CLEARANCE - spacing.lg },
});
