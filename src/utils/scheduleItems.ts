import {
  type CalendarDate,
  type DateRange,
  getDatePart,
  shiftByMinutes,
  toWallClock,
  type WallClock,
} from './calendarDates';
import { compareText } from './text';

/** `start` and `end` are in the school's zone. The `end` of an all-day item is on its last day. */
export interface ItemTimes {
  start: string;
  end: string;
  allDay: boolean;
}

/** Returns the dates that an item occupies. A timed item that ends at midnight excludes the next day. */
export function getItemRange({ start, end, allDay }: ItemTimes): DateRange {
  const isEndInclusive = allDay || toWallClock(end) === toWallClock(start);
  return { from: getDatePart(start), to: getDatePart(isEndInclusive ? end : shiftByMinutes(end, -1)) };
}

export function intersectsRange(item: ItemTimes, range: DateRange): boolean {
  const { from, to } = getItemRange(item);
  return from <= range.to && to >= range.from;
}

/** Orders all-day items first, then by start, then the longer item first. */
export function compareItems(first: ItemTimes, second: ItemTimes): number {
  return (
    Number(second.allDay) - Number(first.allDay) ||
    compareText(toWallClock(first.start), toWallClock(second.start)) ||
    compareText(toWallClock(second.end), toWallClock(first.end))
  );
}

export function getItemsOnDate<T extends ItemTimes>(items: readonly T[], date: CalendarDate): T[] {
  // The string comparison discards most items before `getItemRange` has to parse a date.
  return items
    .filter((item) => getDatePart(item.start) <= date && getDatePart(item.end) >= date)
    .filter((item) => intersectsRange(item, { from: date, to: date }))
    .sort(compareItems);
}

export function isInProgress(item: ItemTimes, now: WallClock): boolean {
  return !item.allDay && toWallClock(item.start) <= now && now < toWallClock(item.end);
}

export function hasTimeChange(changes: Partial<ItemTimes>): boolean {
  return 'start' in changes || 'end' in changes || 'allDay' in changes;
}
