import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { colors } from '../../../styles/theme';
import { countDaysBetween, DAYS_PER_WEEK } from '../../../utils/calendarDates';
import { useScheduleContext } from '../ScheduleContext';
import type { DayComponent } from './DayCells';
import { COMPACT_DAY_HEIGHT } from './gridMetrics';
import { WeekdayRow } from './WeekdayRow';

/** WeekCalendar has pages for 50 weeks on each side of its first date, so it is remounted within that distance. */
const REMOUNT_INTERVAL_DAYS = 28 * DAYS_PER_WEEK;

const calendarTheme = { calendarBackground: colors.surface };

interface WeekStripProps {
  dayComponent: DayComponent;
  style?: ViewProps['style'];
}

/** The seven days of the selected week, under their weekday names. */
export function WeekStrip({ dayComponent, style }: WeekStripProps): ReactElement {
  const { selectedDate, today, selectDate } = useScheduleContext();
  const { width, onLayout } = useMeasuredSize();
  const intervalIndex = Math.round(countDaysBetween(today, selectedDate) / REMOUNT_INTERVAL_DAYS);
  return (
    <View style={style}>
      <WeekdayRow />
      <View onLayout={onLayout} style={styles.days}>
        {width > 0 && (
          // WeekCalendar reads calendarWidth once, so it is also remounted after a rotation.
          <CalendarProvider key={`${width}/${intervalIndex}`} date={selectedDate} onDateChanged={selectDate}>
            <WeekCalendar
              calendarWidth={width}
              calendarHeight={COMPACT_DAY_HEIGHT}
              dayComponent={dayComponent}
              hideDayNames
              allowShadow={false}
              theme={calendarTheme}
              style={styles.week}
            />
          </CalendarProvider>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { height: COMPACT_DAY_HEIGHT, overflow: 'hidden' },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
