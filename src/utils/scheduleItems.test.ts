import { getItemRange, getItemsOnDate, isInProgress } from './scheduleItems';

const lesson = { start: '2027-01-12T16:30:00+09:00', end: '2027-01-12T17:50:00+09:00', allDay: false };
const camp = { start: '2027-01-10T00:00:00+09:00', end: '2027-01-12T00:00:00+09:00', allDay: true };

test('an all-day item includes the date of its end', () => {
  expect(getItemRange(camp)).toEqual({ from: '2027-01-10', to: '2027-01-12' });
});

test('a timed item that ends at midnight excludes the next day', () => {
  expect(getItemsOnDate([{ ...lesson, end: '2027-01-13T00:00:00+09:00' }], '2027-01-13')).toEqual([]);
});

test('an item without duration at midnight occupies its own date', () => {
  const deadline = { start: '2027-01-12T00:00', end: '2027-01-12T00:00', allDay: false };
  expect(getItemsOnDate([deadline], '2027-01-12')).toEqual([deadline]);
});

test('the items of a date are ordered all-day first, then by start', () => {
  const earlyLesson = { ...lesson, start: '2027-01-12T09:00:00+09:00' };
  expect(getItemsOnDate([lesson, earlyLesson, camp], '2027-01-12')).toEqual([camp, earlyLesson, lesson]);
});

test.each([
  ['2027-01-12T16:29', false],
  ['2027-01-12T16:30', true],
  ['2027-01-12T17:50', false],
])('at %s a lesson from 16:30 to 17:50 is in progress: %s', (now, expected) => {
  expect(isInProgress(lesson, now)).toBe(expected);
});
