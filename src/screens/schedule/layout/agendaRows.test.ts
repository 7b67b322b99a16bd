import { getUpcomingRows, getWeekRows } from './agendaRows';

const range = { from: '2027-01-10', to: '2027-01-13' };
const camp = { start: '2027-01-09T00:00', end: '2027-01-11T00:00', allDay: true };
const lesson = { start: '2027-01-10T16:00', end: '2027-01-10T17:00', allDay: false };

test('a week lists a multi-day item on each date, and dates without items', () => {
  expect(getWeekRows([camp], range).map((row) => row.item)).toEqual([camp, camp, null, null]);
});

test('the upcoming list shows a multi-day item that has begun once, on its first date', () => {
  expect(getUpcomingRows([camp], range, '2027-01-10T12:00', new Map())).toEqual([
    { date: '2027-01-10', item: camp, isFirstOfDate: true },
  ]);
});

test.each([
  ['2027-01-10T16:30', 1],
  ['2027-01-10T17:01', 0],
])('at %s the upcoming list has %i rows for a lesson that ends at 17:00', (now, expectedCount) => {
  expect(getUpcomingRows([lesson], range, now, new Map())).toHaveLength(expectedCount);
});

test('the upcoming list includes a holiday without items', () => {
  const rows = getUpcomingRows([], range, '2027-01-10T12:00', new Map([['2027-01-11', '成人の日']]));
  expect(rows).toEqual([{ date: '2027-01-11', item: null, isFirstOfDate: true }]);
});
