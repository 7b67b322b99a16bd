import {
  type CalendarDate,
  type DateRange,
  getDatePart,
  listDates,
  toWallClock,
  type WallClock,
} from '../../../utils/calendarDates';
import { getItemsOnDate, type ItemTimes } from '../../../utils/scheduleItems';

export interface AgendaRow<T> {
  date: CalendarDate;
  /** Null for a date that is listed without items. */
  item: T | null;
  isFirstOfDate: boolean;
}

function getDateRows<T>(date: CalendarDate, items: readonly T[]): AgendaRow<T>[] {
  if (items.length === 0) return [{ date, item: null, isFirstOfDate: true }];
  return items.map((item, index) => ({ date, item, isFirstOfDate: index === 0 }));
}

/** Lists every date of `range`, with a multi-day item on each of its dates. */
export function getWeekRows<T extends ItemTimes>(items: readonly T[], range: DateRange): AgendaRow<T>[] {
  return listDates(range).flatMap((date) => getDateRows(date, getItemsOnDate(items, date)));
}

/** Lists each item that has not ended once, on its first date in `range`, and the holidays between them. */
export function getUpcomingRows<T extends ItemTimes>(
  items: readonly T[],
  range: DateRange,
  now: WallClock,
  holidayNames: ReadonlyMap<CalendarDate, string>,
): AgendaRow<T>[] {
  const remainingItems = items.filter((item) => item.allDay || toWallClock(item.end) >= now);
  return listDates(range).flatMap((date) => {
    const dateItems = getItemsOnDate(remainingItems, date).filter(
      (item) => date === range.from || getDatePart(item.start) === date,
    );
    return dateItems.length > 0 || holidayNames.has(date) ? getDateRows(date, dateItems) : [];
  });
}
