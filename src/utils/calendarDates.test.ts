import { getMonthGridRange, getMonthStart, getWeekRange, listDates, shiftByMinutes } from './calendarDates';

test('shifting by minutes ignores the offset and crosses the year end', () => {
  expect(shiftByMinutes('2026-12-31T23:30:00+09:00', 45)).toBe('2027-01-01T00:15');
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('a week runs from Sunday to Saturday', () => {
  expect(getWeekRange('2027-01-01')).toEqual({ from: '2026-12-27', to: '2027-01-02' });
});

test.each([
  ['2027-01-12', { from: '2026-12-27', to: '2027-02-06' }],
  ['2026-02-10', { from: '2026-02-01', to: '2026-02-28' }],
])('the month grid of %s consists of whole weeks', (date, expected) => {
  expect(getMonthGridRange(date)).toEqual(expected);
});

test('a range lists both bounds and the leap day', () => {
  expect(listDates({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
