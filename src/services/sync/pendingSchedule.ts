import {
  type CalendarDate,
  countDaysBetween,
  countMinutesBetween,
  DAYS_PER_WEEK,
  getClockTime,
  getDatePart,
  MINUTES_PER_DAY,
  shiftByDays,
  shiftByMinutes,
} from '../../utils/calendarDates';
import { hasTimeChange, type ItemTimes } from '../../utils/scheduleItems';
import { queryClient } from '../api/queryClient';
import { parseItemPath, RANGE_QUERY_KEY } from '../api/schedule';
import type {
  ScheduleItemCreate,
  ScheduleItemResponse,
  ScheduleItemUpdate,
  ScheduleResponse,
} from '../api/schema';
import type { QueueRequest } from './queueEntry';

export type ScheduleItem = ScheduleItemResponse & {
  /** The item shows an edit that is still in the queue. */
  isWaiting?: boolean;
  /** A later occurrence of an unsent series. It cannot be edited until the server assigns its id. */
  hasTemporaryId?: boolean;
};

export function countOccurrences(start: string, repeatUntil: CalendarDate): number {
  return Math.floor(countDaysBetween(getDatePart(start), repeatUntil) / DAYS_PER_WEEK) + 1;
}

function createItems({ repeatUntil, ...fields }: ScheduleItemCreate): ScheduleItem[] {
  const occurrenceCount = repeatUntil ? countOccurrences(fields.start, repeatUntil) : 1;
  return Array.from({ length: occurrenceCount }, (_, seriesIndex) => ({
    allDay: false,
    category: '',
    notes: '',
    closed: false,
    ...fields,
    id: seriesIndex === 0 ? fields.id : `${fields.id}/${seriesIndex}`,
    start: shiftByMinutes(fields.start, seriesIndex * DAYS_PER_WEEK * MINUTES_PER_DAY),
    end: shiftByMinutes(fields.end, seriesIndex * DAYS_PER_WEEK * MINUTES_PER_DAY),
    seriesId: occurrenceCount > 1 ? fields.id : null,
    seriesIndex,
    isWaiting: true,
    hasTemporaryId: seriesIndex > 0,
  }));
}

/** Moves `item` by as many days as `anchor` moves, and gives it the anchor's new time and duration. */
function getMovedTimes(item: ItemTimes, anchor: ItemTimes, changes: ScheduleItemUpdate): ItemTimes {
  const { start, end, allDay } = { ...anchor, ...changes };
  const dayShift = countDaysBetween(getDatePart(anchor.start), getDatePart(start));
  const movedStart = `${shiftByDays(getDatePart(item.start), dayShift)}T${getClockTime(start)}`;
  return { start: movedStart, end: shiftByMinutes(movedStart, countMinutesBetween(start, end)), allDay };
}

/** Returns `items` as they are expected to be after the server saves `request`. Applying it twice is harmless. */
export function applyScheduleRequest(items: ScheduleItem[], request: QueueRequest): ScheduleItem[] {
  if (request.method === 'POST') {
    const fields = request.body as ScheduleItemCreate;
    const isSaved = items.some(({ id, seriesId }) => id === fields.id || seriesId === fields.id);
    return isSaved ? items : [...items, ...createItems(fields)];
  }

  const { itemId, scope } = parseItemPath(request.path);
  const anchor = items.find(({ id }) => id === itemId);
  if (!anchor) return items;
  const includesFollowing = scope === 'following' && anchor.seriesId !== null;
  const isInScope = (item: ScheduleItem): boolean =>
    includesFollowing
      ? item.seriesId === anchor.seriesId && item.seriesIndex >= anchor.seriesIndex
      : item === anchor;
  if (request.method === 'DELETE') return items.filter((item) => !isInScope(item));

  const changes = request.body as ScheduleItemUpdate;
  const isMoved = hasTimeChange(changes);
  return items.map((item) =>
    isInScope(item)
      ? { ...item, ...changes, ...(isMoved && getMovedTimes(item, anchor, changes)), isWaiting: true }
      : item,
  );
}

/** Keeps a saved edit visible from the moment that it leaves the queue until a refetch succeeds. */
export function cacheSavedScheduleRequest(request: QueueRequest): void {
  if (request.kind !== 'schedule') return;
  queryClient.setQueriesData<ScheduleResponse>({ queryKey: RANGE_QUERY_KEY }, (data) => {
    if (!data) return data;
    const items = applyScheduleRequest(data.items, request).map((item) => ({ ...item, isWaiting: false }));
    return { ...data, items };
  });
}
