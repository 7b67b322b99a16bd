/** The day components that react-native-calendars renders. */
import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text } from '../../../components/ui';
import { colors, radius, spacing } from '../../../styles/theme';
import { type CalendarDate, getMonthStart, getWeekdayIndex } from '../../../utils/calendarDates';
import { getCategoryColors } from '../../../utils/categoryColors';
import { getItemsOnDate } from '../../../utils/scheduleItems';
import { useScheduleContext } from '../ScheduleContext';
import { DayButton } from './DayButton';
import { DayNumber } from './DayNumber';
import { COMPACT_DAY_HEIGHT, GRID_FONT_SCALE } from './gridMetrics';

const MAX_DOT_COUNT = 4;

interface DayProps {
  date?: DateData;
}

export type DayComponent = (props: DayProps) => ReactElement | null;

export const MonthRowHeightContext = createContext(0);

/** The number above one dot per category. */
export function DottedDay({ date: dateData }: DayProps): ReactElement | null {
  const { items, selectedDate } = useScheduleContext();
  if (!dateData) return null;
  const date = dateData.dateString;
  const dotColors = new Set(
    getItemsOnDate(items, date).map((item) => getCategoryColors(item.category).accent),
  );
  return (
    <DayButton date={date} style={styles.dottedDay}>
      <DayNumber date={date} size={32} isFilled={date === selectedDate} />
      <View style={styles.dots}>
        {[...dotColors].slice(0, MAX_DOT_COUNT).map((color) => (
          <View key={color} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </DayButton>
  );
}

/** A cell of the tablet's month grid. The items are drawn over it, since they can span several cells. */
export function GridDay({ date: dateData }: DayProps): ReactElement | null {
  const { today, selectedDate } = useScheduleContext();
  const height = useContext(MonthRowHeightContext);
  if (!dateData) return null;
  const date = dateData.dateString;
  const isOtherMonth = getMonthStart(date) !== getMonthStart(selectedDate);
  return (
    <DayButton
      date={date}
      style={[
        styles.gridDay,
        { height },
        getWeekdayIndex(date) > 0 && styles.divided,
        isOtherMonth && styles.otherMonth,
      ]}
    >
      {date === selectedDate && <View style={styles.selection} />}
      <View style={styles.numberRow}>
        <DayNumber date={date} size={24} isFilled={date === today} isMuted={isOtherMonth} />
        <HolidayName date={date} />
      </View>
    </DayButton>
  );
}

/** The heading of a column in the week's time grid. */
export function ColumnDay({ date: dateData }: DayProps): ReactElement | null {
  const { today } = useScheduleContext();
  if (!dateData) return null;
  const date = dateData.dateString;
  return (
    <View style={styles.columnDay}>
      <DayNumber date={date} size={28} isFilled={date === today} />
      <HolidayName date={date} />
    </View>
  );
}

function HolidayName({ date }: { date: CalendarDate }): ReactElement | null {
  const name = useScheduleContext().holidayNames.get(date);
  if (!name) return null;
  return (
    <Text
      color={colors.dangerText}
      numberOfLines={1}
      maxFontSizeMultiplier={GRID_FONT_SCALE}
      style={styles.holiday}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  dottedDay: { alignSelf: 'stretch', alignItems: 'center', height: COMPACT_DAY_HEIGHT, gap: 3 },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  gridDay: { alignSelf: 'stretch', borderTopWidth: 1, borderColor: colors.border },
  divided: { borderLeftWidth: 1 },
  otherMonth: { backgroundColor: colors.background },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: spacing.xs,
    borderColor: colors.primary,
  },
  numberRow: { flexDirection: 'row', alignItems: 'center', gap: 2, padding: 3 },
  columnDay: { alignSelf: 'stretch', alignItems: 'center', height: COMPACT_DAY_HEIGHT },
  holiday: { flexShrink: 1, fontSize: 11, lineHeight: 16 },
});
