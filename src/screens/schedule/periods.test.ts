import { getAdjacentDate, getUpcomingRange } from './periods';

const today = '2027-01-12';

test('the upcoming range ends 90 days after today', () => {
  expect(getUpcomingRange(today)).toEqual({ from: today, to: '2027-04-12' });
});

test.each([
  ['month', '2027-01-31', 1, '2027-02-01'],
  ['month', '2027-02-01', -1, today],
  ['week', '2027-01-01', -1, '2026-12-25'],
  ['hour', '2027-02-28', 1, '2027-03-01'],
] as const)('paging the %s view from %s by %i selects %s', (view, selectedDate, direction, expected) => {
  expect(getAdjacentDate(view, selectedDate, direction, today)).toBe(expected);
});
