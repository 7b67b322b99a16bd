import { shiftByDays } from '../utils/calendarDates';
import { useDates } from './useDates';

const REFERENCE_SUNDAY = '2023-12-31';

/** Returns a function that gives the short name of an ISO weekday (1 is Monday). */
export function useWeekdayNames(): (weekday: number) => string {
  const { formatDateKey } = useDates();
  return (weekday) => formatDateKey(shiftByDays(REFERENCE_SUNDAY, weekday), 'weekday');
}
