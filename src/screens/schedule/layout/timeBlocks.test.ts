import { getFirstVisibleMinute, getTimeBlocks } from './timeBlocks';

function getMinuteRanges(start: string, end: string, date: string) {
  return getTimeBlocks([{ start, end, allDay: false }], date).map((block) => [
    block.startMinute,
    block.endMinute,
  ]);
}

test.each([
  ['2027-01-12', [[1320, 1440]]],
  ['2027-01-13', [[0, 60]]],
])('an overnight item has a block on %s', (date, expected) => {
  expect(getMinuteRanges('2027-01-12T22:00', '2027-01-13T01:00', date)).toEqual(expected);
});

test('an item without duration at the end of the day gets a minimum block inside the grid', () => {
  expect(getMinuteRanges('2027-01-12T23:59', '2027-01-12T23:59', '2027-01-12')).toEqual([[1410, 1440]]);
});

test('an item of 24 hours has no block', () => {
  expect(getMinuteRanges('2027-01-12T09:00', '2027-01-13T09:00', '2027-01-12')).toEqual([]);
});

test.each([
  ['half an hour before the first block', [16, 18, 19], 15.5],
  ['past one morning block, to the evening lessons', [8, 17, 18, 20], 15.5],
  ['the first block when all of them fit', [14, 18, 18], 14],
])('the grid scrolls to %s', (_, startHours, expectedHour) => {
  const blocks = startHours.map((hour) => ({ startMinute: hour * 60, endMinute: hour * 60 + 60 }));
  expect(getFirstVisibleMinute(blocks, 5 * 60)).toBe(expectedHour * 60);
});
