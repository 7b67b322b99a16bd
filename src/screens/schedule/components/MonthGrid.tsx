import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import {
  DAYS_PER_WEEK,
  getMonthGridRange,
  getWeekdayIndex,
  getWeekRange,
  listDates,
} from '../../../utils/calendarDates';
import { assignLanes } from '../layout/lanes';
import { useScheduleContext } from '../ScheduleContext';
import { GridDay, MonthRowHeightContext } from './DayCells';
import { LANE_HEIGHT } from './gridMetrics';
import { LaneBars } from './LaneBars';
import { MonthCalendar } from './MonthCalendar';

const DAY_NUMBER_HEIGHT = 29;
const MIN_ROW_HEIGHT = DAY_NUMBER_HEIGHT + 2 * LANE_HEIGHT;
const MIN_CELL_WIDTH_FOR_TIMES = 132;

/** The tablet's month, which fills its container and shows the titles of the items. */
export function MonthGrid(): ReactElement {
  const { items, selectedDate, selectDate } = useScheduleContext();
  const { width, height, onLayout } = useMeasuredSize();
  const weeks = listDates(getMonthGridRange(selectedDate))
    .filter((date) => getWeekdayIndex(date) === 0)
    .map(getWeekRange);
  const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.floor(height / weeks.length));
  const laneCount = Math.floor((rowHeight - DAY_NUMBER_HEIGHT) / LANE_HEIGHT);
  return (
    <ScrollView onLayout={onLayout} style={styles.grid} alwaysBounceVertical={false}>
      <MonthRowHeightContext value={rowHeight}>
        <MonthCalendar dayComponent={GridDay} />
      </MonthRowHeightContext>
      {weeks.map((week, weekIndex) => (
        <View key={week.from} style={[styles.lanes, { top: weekIndex * rowHeight + DAY_NUMBER_HEIGHT }]}>
          <LaneBars
            bars={assignLanes(items, week)}
            row={week}
            laneCount={laneCount}
            showsTimes={width / DAYS_PER_WEEK >= MIN_CELL_WIDTH_FOR_TIMES}
            onShowMore={selectDate}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  lanes: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
