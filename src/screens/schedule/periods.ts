import {
  type CalendarDate,
  type DateRange,
  DAYS_PER_WEEK,
  getMonthGridRange,
  getMonthStart,
  shiftByDays,
} from '../../utils/calendarDates';

export const SCHEDULE_VIEWS = ['month', 'week', 'hour', 'upcoming'] as const;
export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];
export type PagedView = Exclude<ScheduleView, 'upcoming'>;
export type Direction = -1 | 1;

const UPCOMING_DAY_COUNT = 90;

export function getUpcomingRange(today: CalendarDate): DateRange {
  return { from: today, to: shiftByDays(today, UPCOMING_DAY_COUNT) };
}

/** The month grid contains the week and the day of `selectedDate`, so three views share one request. */
export function getLoadedRange(
  view: ScheduleView,
  selectedDate: CalendarDate,
  today: CalendarDate,
): DateRange {
  return view === 'upcoming' ? getUpcomingRange(today) : getMonthGridRange(selectedDate);
}

/** Returns the date to select on the previous or next page. A month selects today or its first day. */
export function getAdjacentDate(
  view: PagedView,
  selectedDate: CalendarDate,
  direction: Direction,
  today: CalendarDate,
): CalendarDate {
  if (view === 'hour') return shiftByDays(selectedDate, direction);
  if (view === 'week') return shiftByDays(selectedDate, direction * DAYS_PER_WEEK);
  const monthStart = getMonthStart(selectedDate, direction);
  return monthStart === getMonthStart(today) ? today : monthStart;
}
