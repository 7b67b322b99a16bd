import { type ComponentRef, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { colors } from '../../../styles/theme';
import {
  countMinutesBetween,
  type DateRange,
  getClockTime,
  getMidnight,
  listDates,
  MINUTES_PER_HOUR,
  shiftByMinutes,
} from '../../../utils/calendarDates';
import { getFirstVisibleMinute, getTimeBlocks } from '../layout/timeBlocks';
import { useScheduleContext } from '../ScheduleContext';
import { AllDayRow } from './AllDayRow';
import { CurrentTimeLine } from './CurrentTimeLine';
import { GRID_FONT_SCALE, TIME_GUTTER_WIDTH } from './gridMetrics';
import { TimeColumn } from './TimeColumn';

const HOUR_START_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * MINUTES_PER_HOUR);
const LABEL_HEIGHT = 18;
const VISIBLE_PAST_MINUTES = 2 * MINUTES_PER_HOUR;

interface TimeGridProps {
  range: DateRange;
  hourHeight: number;
}

/**
 * One column of hours for each date of `range`. The Timeline of react-native-calendars cannot be used: it reads the
 * window's width once, at import, and the current time in the device's zone.
 */
export function TimeGrid({ range, hourHeight }: TimeGridProps): ReactElement {
  const { items, status, now, today } = useScheduleContext();
  const { width, height, onLayout } = useMeasuredSize();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const minuteHeight = hourHeight / MINUTES_PER_HOUR;
  const columns = listDates(range).map((date) => ({ date, blocks: getTimeBlocks(items, date) }));
  const todayIndex = columns.findIndex(({ date }) => date === today);
  const currentMinute = countMinutesBetween(getMidnight(today), now);

  const labelledMinutes = HOUR_START_MINUTES.slice(1).filter(
    (minute) => todayIndex === -1 || Math.abs(minute - currentMinute) * minuteHeight >= LABEL_HEIGHT,
  );

  const scrollToItems = useEffectEvent(() => {
    const isOnlyToday = columns.length === 1 && todayIndex === 0;
    const blocks = columns.flatMap((column) => column.blocks);
    const minute = isOnlyToday
      ? currentMinute - VISIBLE_PAST_MINUTES
      : getFirstVisibleMinute(blocks, height / minuteHeight);
    // The top edge lies between two hours, where it cuts no label.
    const halfHour = Math.round(minute / MINUTES_PER_HOUR) - 0.5;
    scrollView.current?.scrollTo({ y: Math.max(halfHour * hourHeight, 0), animated: false });
  });
  // A later change to the items must not move the grid under the user's finger.
  const isMeasured = height > 0;
  useEffect(() => scrollToItems(), [range.from, status, isMeasured]);

  return (
    <>
      <AllDayRow key={range.from} range={range} />
      <ScrollView
        ref={scrollView}
        onLayout={onLayout}
        style={styles.grid}
        contentContainerStyle={styles.content}
      >
        <View aria-hidden style={styles.gutter}>
          {labelledMinutes.map((minute) => (
            <Text
              key={minute}
              variant="caption"
              muted
              centered
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              style={[styles.hourLabel, { top: minute * minuteHeight - LABEL_HEIGHT / 2 }]}
            >
              {getClockTime(shiftByMinutes(getMidnight(range.from), minute))}
            </Text>
          ))}
        </View>
        {columns.map((column) => (
          <TimeColumn
            key={column.date}
            {...column}
            width={(width - TIME_GUTTER_WIDTH) / columns.length}
            slotMinutes={HOUR_START_MINUTES}
            minuteHeight={minuteHeight}
          />
        ))}
        {todayIndex !== -1 && (
          <CurrentTimeLine
            top={currentMinute * minuteHeight}
            columnIndex={todayIndex}
            columnCount={columns.length}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  content: { flexDirection: 'row' },
  gutter: { width: TIME_GUTTER_WIDTH },
  hourLabel: { position: 'absolute', left: 0, right: 0, lineHeight: LABEL_HEIGHT },
});
