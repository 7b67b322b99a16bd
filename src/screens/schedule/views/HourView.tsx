import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles/theme';
import { CalendarPage } from '../components/CalendarPage';
import { CompactMonth } from '../components/CompactMonth';
import { DayAgenda } from '../components/DayAgenda';
import { DottedDay } from '../components/DayCells';
import { PeriodHeader } from '../components/PeriodHeader';
import { SwipeArea } from '../components/SwipeArea';
import { TimeGrid } from '../components/TimeGrid';
import { WeekStrip } from '../components/WeekStrip';
import { useScheduleContext } from '../ScheduleContext';

const HOUR_HEIGHT = 64;

export function HourView(): ReactElement {
  const { isTablet, isLandscape } = useLayout();
  const { selectedDate, holidayNames } = useScheduleContext();
  const holidayName = holidayNames.get(selectedDate);
  const hasSidebar = isTablet && isLandscape;
  const sidebar = (
    <>
      <CompactMonth />
      <DayAgenda />
    </>
  );
  return (
    <CalendarPage detail={hasSidebar && sidebar}>
      <PeriodHeader view="hour" />
      {!hasSidebar && <WeekStrip dayComponent={DottedDay} style={styles.strip} />}
      {holidayName && <Badge tone="danger" icon="flag" label={holidayName} style={styles.holiday} />}
      <SwipeArea view="hour" style={styles.grid}>
        <TimeGrid range={{ from: selectedDate, to: selectedDate }} hourHeight={HOUR_HEIGHT} />
      </SwipeArea>
    </CalendarPage>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.xs },
  holiday: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  grid: { flex: 1 },
});
