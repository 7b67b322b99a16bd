import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { ScheduleItemResponse, ScheduleItemUpdate } from '../../../services/api/schema';
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getMidnight,
  MINUTES_PER_HOUR,
  shiftByDays,
  shiftByMinutes,
  toWallClock,
  type WallClock,
} from '../../../utils/calendarDates';
import type { ItemTimes } from '../../../utils/scheduleItems';
import { createTextSchema } from '../../../utils/textSchema';

const MAX_TITLE_LENGTH = 100;
const MAX_CATEGORY_LENGTH = 50;
const MAX_NOTES_LENGTH = 2000;
const MAX_SERIES_DAYS = 731;
const YEAR_RANGE = { min: 1950, max: 2100 };
const DEFAULT_START_TIME = '17:00';
const DEFAULT_SERIES_WEEKS = 12;

/** `start` and `end` keep their times while `allDay` is on, so that switching it off restores them. */
export type ItemFormValues = z.infer<ReturnType<typeof createItemSchema>>;
export type ItemFields = Required<ScheduleItemUpdate>;

function isYearInRange(dateTime: string): boolean {
  const year = Number(dateTime.split('-')[0]);
  return year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
}

export function isValidRepeatUntil(start: WallClock, repeatUntil: CalendarDate): boolean {
  const dayCount = countDaysBetween(getDatePart(start), repeatUntil);
  return dayCount >= 0 && dayCount <= MAX_SERIES_DAYS;
}

function normalizeTimes({ start, end, allDay }: ItemTimes): ItemTimes {
  const normalize = (dateTime: string): WallClock =>
    allDay ? getMidnight(getDatePart(dateTime)) : toWallClock(dateTime);
  return { start: normalize(start), end: normalize(end), allDay };
}

export function hasOrderedTimes(times: ItemTimes): boolean {
  const { start, end } = normalizeTimes(times);
  return end >= start;
}

export function createItemSchema() {
  const timeSchema = z
    .string()
    .refine(isYearInRange, i18n.t('editor.yearOutOfRange', { ns: 'schedule', ...YEAR_RANGE }));
  return z
    .object({
      title: createTextSchema(MAX_TITLE_LENGTH).min(1, i18n.t('validation.required')),
      start: timeSchema,
      end: timeSchema,
      allDay: z.boolean(),
      category: createTextSchema(MAX_CATEGORY_LENGTH),
      notes: createTextSchema(MAX_NOTES_LENGTH),
      closed: z.boolean(),
      repeats: z.boolean(),
      repeatUntil: z.string(),
    })
    .refine(hasOrderedTimes, { path: ['end'], error: i18n.t('end_before_start', { ns: 'errors' }) })
    .refine(({ repeats, start, repeatUntil }) => !repeats || isValidRepeatUntil(start, repeatUntil), {
      path: ['repeatUntil'],
      error: i18n.t('editor.repeatOutOfRange', { ns: 'schedule' }),
    });
}

/** Returns a usual lesson time on `date`, or the next full hour if that has passed today. */
export function getDefaultStart(date: CalendarDate, now: WallClock): WallClock {
  const usualStart = `${date}T${DEFAULT_START_TIME}`;
  const nextHour = shiftByMinutes(`${now.slice(0, 13)}:00`, MINUTES_PER_HOUR);
  return date === getDatePart(now) && date === getDatePart(nextHour) && now >= usualStart
    ? nextHour
    : usualStart;
}

export function getDefaultRepeatUntil(start: WallClock): CalendarDate {
  return shiftByDays(getDatePart(start), (DEFAULT_SERIES_WEEKS - 1) * DAYS_PER_WEEK);
}

export function getNewItemValues(start: WallClock): ItemFormValues {
  const end = shiftByMinutes(start, MINUTES_PER_HOUR);
  const repeatUntil = getDefaultRepeatUntil(start);
  return {
    title: '',
    start,
    end,
    allDay: false,
    category: '',
    notes: '',
    closed: false,
    repeats: false,
    repeatUntil,
  };
}

export function getItemValues(item: ScheduleItemResponse): ItemFormValues {
  const { title, allDay, category, notes, closed } = item;
  const withUsualTime = (dateTime: string): WallClock => `${getDatePart(dateTime)}T${DEFAULT_START_TIME}`;
  const start = allDay ? withUsualTime(item.start) : toWallClock(item.start);
  const end = allDay ? shiftByMinutes(withUsualTime(item.end), MINUTES_PER_HOUR) : toWallClock(item.end);
  return { ...getNewItemValues(start), title, end, allDay, category, notes, closed };
}

export function toItemFields({ title, category, notes, closed, ...times }: ItemFormValues): ItemFields {
  return { title, category, notes, closed, ...normalizeTimes(times) };
}

/** Returns the fields that differ. The times are sent together, since each is valid only with the others. */
export function getChanges(before: ItemFields, after: ItemFields): ScheduleItemUpdate {
  const changes: ScheduleItemUpdate = Object.fromEntries(
    Object.entries(after).filter(([name, value]) => before[name as keyof ItemFields] !== value),
  );
  const isMoved = 'start' in changes || 'end' in changes || 'allDay' in changes;
  return isMoved ? { ...changes, ...normalizeTimes(after) } : changes;
}
