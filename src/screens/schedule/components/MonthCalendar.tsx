import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { colors } from '../../../styles/theme';
import { getMonthStart } from '../../../utils/calendarDates';
import { useScheduleContext } from '../ScheduleContext';
import type { DayComponent } from './DayCells';

const calendarTheme = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

function NoHeader(): null {
  return null;
}

interface MonthCalendarProps {
  dayComponent: DayComponent;
  hideExtraDays?: boolean;
}

/** The weeks of the selected month. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const monthStart = getMonthStart(useScheduleContext().selectedDate);
  // A new key replaces the calendar's own month change, which it announces to screen readers in English.
  return (
    <Calendar
      {...props}
      key={monthStart}
      current={monthStart}
      customHeader={NoHeader}
      theme={calendarTheme}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
