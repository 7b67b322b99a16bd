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
import { pickChangedFields } from '../../../utils/changedFields';
import { hasTimeChange, type ItemTimes } from '../../../utils/scheduleItems';
import { createRequiredTextSchema, createTextSchema } from '../../../utils/textSchema';

const MAX_TITLE_LENGTH = 100;
const MAX_CATEGORY_LENGTH = 50;
const MAX_NOTES_LENGTH = 2000;
const MAX_SERIES_DAYS = 731;
const YEAR_RANGE = { min: 1950, max: 2100 };
const DEFAULT_START_TIME = '17:00';
const DEFAULT_SERIES_WEEKS = 12;

/** `start` and `end` keep their times while `allDay` is on, so that switching it off restores them. */
export type ItemFormValues = z.infer<ReturnType<typeof createItemSchema>>;
type ItemFields = Required<ScheduleItemUpdate>;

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

// The return type is inferred, because the form's value type derives from it.
export function createItemSchema() {
  const timeSchema = z
    .string()
    .refine(isYearInRange, i18n.t('editor.yearOutOfRange', { ns: 'schedule', ...YEAR_RANGE }));
  return z
    .object({
      title: createRequiredTextSchema(MAX_TITLE_LENGTH),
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
  const defaultStart = `${date}T${DEFAULT_START_TIME}`;
  const nextHour = shiftByMinutes(`${now.slice(0, 13)}:00`, MINUTES_PER_HOUR);
  return date === getDatePart(now) && date === getDatePart(nextHour) && now >= defaultStart
    ? nextHour
    : defaultStart;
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
  const withDefaultTime = (dateTime: string): WallClock => `${getDatePart(dateTime)}T${DEFAULT_START_TIME}`;
  const start = allDay ? withDefaultTime(item.start) : toWallClock(item.start);
  const end = allDay ? shiftByMinutes(withDefaultTime(item.end), MINUTES_PER_HOUR) : toWallClock(item.end);
  return { ...getNewItemValues(start), title, end, allDay, category, notes, closed };
}

export function toItemFields({ title, category, notes, closed, ...times }: ItemFormValues): ItemFields {
  return { title, category, notes, closed, ...normalizeTimes(times) };
}

/** Returns the fields that differ. The times are sent together, since each is valid only with the others. */
export function toItemUpdate(before: ItemFields, after: ItemFields): ScheduleItemUpdate {
  const changes = pickChangedFields(before, after);
  return hasTimeChange(changes) ? { ...changes, ...normalizeTimes(after) } : changes;
}
