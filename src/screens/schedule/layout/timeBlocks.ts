import {
  type CalendarDate,
  countMinutesBetween,
  getMidnight,
  MINUTES_PER_DAY,
} from '../../../utils/calendarDates';
import { getItemsOnDate, type ItemTimes } from '../../../utils/scheduleItems';
import { assignColumns, type ColumnPosition, type MinuteInterval } from './columns';

/** Shorter items are drawn this long, so that their title is legible and they can be tapped. */
const MIN_BLOCK_MINUTES = 30;
const SCROLL_MARGIN_MINUTES = 30;
const DEFAULT_FIRST_MINUTE = 12 * 60;

export type TimeBlock<T> = MinuteInterval & ColumnPosition & { item: T };

/** An item of 24 hours or more is drawn above the time grid, where it does not fill whole columns. */
export function isDayLong(item: ItemTimes): boolean {
  return item.allDay || countMinutesBetween(item.start, item.end) >= MINUTES_PER_DAY;
}

/** Positions the timed items of one date. An item that crosses midnight has a block on each date. */
export function getTimeBlocks<T extends ItemTimes>(items: readonly T[], date: CalendarDate): TimeBlock<T>[] {
  const midnight = getMidnight(date);
  const intervals = getItemsOnDate(items, date)
    .filter((item) => !isDayLong(item))
    .map((item) => {
      const itemStartMinute = Math.max(countMinutesBetween(midnight, item.start), 0);
      const itemEndMinute = Math.min(countMinutesBetween(midnight, item.end), MINUTES_PER_DAY);
      const startMinute = Math.min(itemStartMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
      return { item, startMinute, endMinute: Math.max(itemEndMinute, startMinute + MIN_BLOCK_MINUTES) };
    });
  return assignColumns(intervals);
}

/** Returns the minute to scroll to: just before the first block, or later if most blocks would be out of view. */
export function getFirstVisibleMinute(blocks: readonly MinuteInterval[], visibleMinuteCount: number): number {
  const startMinutes = blocks.map((block) => block.startMinute).sort((a, b) => a - b);
  const firstMinute = startMinutes[0] ?? DEFAULT_FIRST_MINUTE;
  const medianMinute = startMinutes[Math.floor(startMinutes.length / 2)] ?? firstMinute;
  const lastMinute = Math.max(firstMinute, ...blocks.map((block) => block.endMinute));
  // Scrolling further than the end of the last block would only hide earlier ones.
  const centeredMinute = Math.min(medianMinute - visibleMinuteCount / 2, lastMinute - visibleMinuteCount);
  return Math.max(firstMinute - SCROLL_MARGIN_MINUTES, centeredMinute, 0);
}
