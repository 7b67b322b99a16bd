import { toWallClock, type WallClock } from '../../utils/calendarDates';
import type { ItemTimes } from '../../utils/scheduleItems';

export function hasEnded(item: ItemTimes, now: WallClock): boolean {
  return !item.allDay && toWallClock(item.start) < now && toWallClock(item.end) <= now;
}

/** Splits one day's items into pages of `rowCount`. To fit one page, items that have ended go first, oldest first. */
export function paginateItems<T extends ItemTimes>(items: T[], rowCount: number, now: WallClock): T[][] {
  const excessCount = Math.max(0, items.length - rowCount);
  const omittedItems = new Set(items.filter((item) => hasEnded(item, now)).slice(0, excessCount));
  const shownItems = items.filter((item) => !omittedItems.has(item));
  return Array.from({ length: Math.ceil(shownItems.length / rowCount) }, (_, index) =>
    shownItems.slice(index * rowCount, (index + 1) * rowCount),
  );
}
