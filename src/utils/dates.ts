/**
 * Dates and times in the school's time zone. Components use `useDates`, which supplies the zone and language.
 *
 * Offsets are derived from the numeric fields of `Intl.DateTimeFormat`. Hermes follows the 2020 edition of
 * ECMA-402, which lacks the `timeZoneName: 'longOffset'` option that time zone libraries rely on.
 */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

/** A `Date`, epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

const DATE_STYLES = {
  /** 1/12 */
  numeric: { month: 'numeric', day: 'numeric' },
  /** 1月12日, Jan 12 */
  monthDay: { month: 'short', day: 'numeric' },
  /** 1月12日(火), Tue, Jan 12 */
  monthDayWeekday: { month: 'short', day: 'numeric', weekday: 'short' },
  /** 2027年1月12日(火), Tue, Jan 12, 2027 */
  full: { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' },
  /** 2027年1月, January 2027 */
  yearMonth: { year: 'numeric', month: 'long' },
  /** 火, Tue */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hour12: false,
};

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter;
}

/** Returns the wall-clock time of `instant` in `timeZone` as `YYYY-MM-DDTHH:mm:ss`. */
export function toZonedWallClock(instant: Instant, timeZone: string): string {
  const text = getFormatter('en-US', { ...WALL_CLOCK_OPTIONS, timeZone }).format(new Date(instant));
  const [month, day, year = '', hour, minute, second] = text.match(/\d+/g) ?? [];
  // With hour12: false, some engines print midnight as 24.
  return `${year.padStart(4, '0')}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:${second}`;
}

/** Returns the instant at which clocks in `timeZone` show `wallClock` (`YYYY-MM-DDTHH:mm`, seconds optional). */
export function fromZonedWallClock(wallClock: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${wallClock}Z`);
  const getOffsetMs = (epochMs: number): number =>
    Date.parse(`${toZonedWallClock(epochMs, timeZone)}Z`) - epochMs;
  // The second lookup corrects the offset next to a daylight saving transition.
  return new Date(wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs)));
}

/** Returns the calendar date of `instant` in `timeZone` as `YYYY-MM-DD`. */
export function toDateKey(instant: Instant, timeZone: string): string {
  return toZonedWallClock(instant, timeZone).slice(0, 10);
}

/** Returns the 24-hour time, `HH:mm`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return toZonedWallClock(instant, timeZone).slice(11, 16);
}

/** Formats a calendar date (`YYYY-MM-DD`), which has no time zone. */
export function formatDateKey(
  dateKey: string,
  language: string,
  style: DateStyle = 'monthDayWeekday',
): string {
  // The explicit calendar overrides a device that is set to Japanese era years.
  const formatter = getFormatter(`${language}-u-ca-gregory`, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return formatter.format(new Date(dateKey));
}
