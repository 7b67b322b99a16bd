import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { colors, radius } from '../../../styles/theme';
import { type CalendarDate, getWeekdayIndex } from '../../../utils/calendarDates';
import { useScheduleContext } from '../ScheduleContext';
import { GRID_FONT_SCALE } from './gridMetrics';

const SUNDAY = 0;
const SATURDAY = 6;

/** Japanese calendars print Sundays and holidays in red and Saturdays in blue. */
function getDateColor(date: CalendarDate, isHoliday: boolean): string {
  const weekdayIndex = getWeekdayIndex(date);
  if (isHoliday || weekdayIndex === SUNDAY) return colors.dangerText;
  return weekdayIndex === SATURDAY ? colors.saturdayText : colors.text;
}

interface DayNumberProps {
  date: CalendarDate;
  size: number;
  isFilled: boolean;
  isMuted?: boolean;
}

export function DayNumber({ date, size, isFilled, isMuted = false }: DayNumberProps): ReactElement {
  const { today, holidayNames } = useScheduleContext();
  const isToday = date === today;
  const color = isMuted ? colors.textMuted : getDateColor(date, holidayNames.has(date));
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size },
        isToday && styles.today,
        isFilled && styles.filled,
      ]}
    >
      <Text
        bold={isToday || isFilled}
        color={isFilled ? colors.onPrimary : color}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  today: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primary },
});
