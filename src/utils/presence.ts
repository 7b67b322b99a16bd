import type { StudentResponse } from '../services/api/schema';
import { shiftByDays } from './calendarDates';
import { formatTime, fromZonedWallClock, type Instant, MINUTE_MS, toDateKey } from './dates';

const EXPIRY_TIME = '04:00';

export const ABSENT = { presence: 'out', presenceSince: null, presenceExpiresAt: null } as const;

/** Returns the first 04:00 after an arrival. The server supplies this value once it has the event. */
export function getPresenceExpiry(arrivedAt: Instant, timeZone: string): Date {
  const dayCount = formatTime(arrivedAt, timeZone) < EXPIRY_TIME ? 0 : 1;
  return fromZonedWallClock(
    `${shiftByDays(toDateKey(arrivedAt, timeZone), dayCount)}T${EXPIRY_TIME}`,
    timeZone,
  );
}

export function isPresent(student: StudentResponse, now: number): boolean {
  return (
    student.presence === 'in' && (!student.presenceExpiresAt || now < Date.parse(student.presenceExpiresAt))
  );
}

export function isDuplicateTap(student: StudentResponse, now: number, windowMinutes: number): boolean {
  return !!student.lastEventAt && Math.abs(now - Date.parse(student.lastEventAt)) < windowMinutes * MINUTE_MS;
}
