import * as fc from 'fast-check';

import { formatDateKey, formatTime, fromZonedWallClock, toDateKey, toZonedWallClock } from './dates';

test('formats the time in the given zone', () => {
  expect(formatTime('2027-01-11T23:30:00Z', 'Asia/Tokyo')).toBe('08:30');
});

test('formats midnight as 00 on the new date', () => {
  expect(toZonedWallClock('2027-01-11T15:00:00Z', 'Asia/Tokyo')).toBe('2027-01-12T00:00:00');
});

test('takes the calendar date from the given zone', () => {
  expect(toDateKey('2027-01-12T03:00:00Z', 'America/Los_Angeles')).toBe('2027-01-11');
});

test.each([
  ['ja', '1月12日(火)'],
  ['en', 'Tue, Jan 12'],
])('formats a calendar date in %s', (language, expected) => {
  expect(formatDateKey('2027-01-12', language)).toBe(expected);
});

test('resolves a wall-clock time just after a daylight saving transition', () => {
  expect(fromZonedWallClock('2027-03-14T04:00', 'America/New_York').toISOString()).toBe(
    '2027-03-14T08:00:00.000Z',
  );
});

test('every existing wall-clock time survives a round trip', () => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom('Asia/Tokyo', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const wallClock = toZonedWallClock(instant, zone);
      expect(toZonedWallClock(fromZonedWallClock(wallClock, zone), zone)).toBe(wallClock);
    }),
    { seed: 1 },
  );
});
