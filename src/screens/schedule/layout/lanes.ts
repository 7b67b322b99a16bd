import { countDaysBetween, type DateRange } from '../../../utils/calendarDates';
import { compareItems, getItemRange, intersectsRange, type ItemTimes } from '../../../utils/scheduleItems';

/** The part of an item that lies in one row of days. */
export interface LaneBar<T> {
  item: T;
  laneIndex: number;
  /** Inclusive indexes into the row's days. */
  firstDayIndex: number;
  lastDayIndex: number;
  continuesBefore: boolean;
  continuesAfter: boolean;
}

export function coversDay(bar: LaneBar<unknown>, dayIndex: number): boolean {
  return bar.firstDayIndex <= dayIndex && dayIndex <= bar.lastDayIndex;
}

function clipToRow<T extends ItemTimes>(item: T, row: DateRange): Omit<LaneBar<T>, 'laneIndex'> {
  const { from, to } = getItemRange(item);
  const continuesBefore = from < row.from;
  const continuesAfter = to > row.to;
  return {
    item,
    firstDayIndex: continuesBefore ? 0 : countDaysBetween(row.from, from),
    lastDayIndex: countDaysBetween(row.from, continuesAfter ? row.to : to),
    continuesBefore,
    continuesAfter,
  };
}

/** Stacks the items of a row of days so that a multi-day item keeps one lane on all of its days. */
export function assignLanes<T extends ItemTimes>(items: readonly T[], row: DateRange): LaneBar<T>[] {
  const bars = items
    .filter((item) => intersectsRange(item, row))
    .map((item) => clipToRow(item, row))
    .sort(
      (a, b) =>
        a.firstDayIndex - b.firstDayIndex || b.lastDayIndex - a.lastDayIndex || compareItems(a.item, b.item),
    );
  const lastDayIndexByLane: number[] = [];
  return bars.map((bar) => {
    const freeLaneIndex = lastDayIndexByLane.findIndex((lastDayIndex) => lastDayIndex < bar.firstDayIndex);
    const laneIndex = freeLaneIndex === -1 ? lastDayIndexByLane.length : freeLaneIndex;
    lastDayIndexByLane[laneIndex] = bar.lastDayIndex;
    return { ...bar, laneIndex };
  });
}

interface LimitedLanes<T> {
  visibleBars: LaneBar<T>[];
  hiddenBars: LaneBar<T>[];
}

/** Fits bars into `laneCount` lanes. A day with hidden bars keeps its last lane free for their count. */
export function limitLanes<T>(bars: readonly LaneBar<T>[], laneCount: number): LimitedLanes<T> {
  const overflowingBars = bars.filter((bar) => bar.laneIndex >= laneCount);
  const sharesDayWithOverflow = (bar: LaneBar<T>): boolean =>
    overflowingBars.some(
      (other) => other.firstDayIndex <= bar.lastDayIndex && bar.firstDayIndex <= other.lastDayIndex,
    );
  // A multi-day bar that is hidden from the last lane leaves that lane free on its other days too.
  const isHidden = (bar: LaneBar<T>): boolean => bar.laneIndex >= laneCount - 1 && sharesDayWithOverflow(bar);
  return { visibleBars: bars.filter((bar) => !isHidden(bar)), hiddenBars: bars.filter(isHidden) };
}
