/** Arithmetic on values that have no time zone, so results are the same on every device. */

import { MINUTE_MS } from './dates';

/** `YYYY-MM-DD`. Sorts chronologically as a string. */
export type CalendarDate = string;
/** `YYYY-MM-DDTHH:mm`. Sorts chronologically as a string. */
export type WallClock = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Drops the seconds and offset of an ISO date-time without converting it. */
export function toWallClock(dateTime: string): WallClock {
  return dateTime.slice(0, 16);
}

export function getDatePart(dateTime: string): CalendarDate {
  return dateTime.slice(0, 10);
}

/** Returns `HH:mm`. */
export function getClockTime(dateTime: string): string {
  return dateTime.slice(11, 16);
}

export function getMidnight(date: CalendarDate): WallClock {
  return `${date}T00:00`;
}

function parseAsUtc(dateTime: string): Date {
  return new Date(`${toWallClock(dateTime)}:00Z`);
}

export function shiftByMinutes(dateTime: string, minuteCount: number): WallClock {
  return toWallClock(new Date(parseAsUtc(dateTime).getTime() + minuteCount * MINUTE_MS).toISOString());
}

export function countMinutesBetween(start: string, end: string): number {
  return (parseAsUtc(end).getTime() - parseAsUtc(start).getTime()) / MINUTE_MS;
}

export function shiftByDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getDatePart(shiftByMinutes(getMidnight(date), dayCount * MINUTES_PER_DAY));
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return countMinutesBetween(getMidnight(from), getMidnight(to)) / MINUTES_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return parseAsUtc(getMidnight(date)).getUTCDay();
}

/** Returns the first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const monthStart = parseAsUtc(getMidnight(date));
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return getDatePart(monthStart.toISOString());
}

/** Weeks start on Sunday. */
export function getWeekRange(date: CalendarDate): DateRange {
  const from = shiftByDays(date, -getWeekdayIndex(date));
  return { from, to: shiftByDays(from, DAYS_PER_WEEK - 1) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: CalendarDate): DateRange {
  const lastDay = shiftByDays(getMonthStart(date, 1), -1);
  return { from: getWeekRange(getMonthStart(date)).from, to: getWeekRange(lastDay).to };
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => shiftByDays(from, index));
}
