import { getPresenceExpiry } from './presence';

test.each([
  ['2027-01-11T21:00:00+09:00', '2027-01-12T04:00:00+09:00'],
  ['2027-01-12T03:59:59+09:00', '2027-01-12T04:00:00+09:00'],
  ['2027-01-12T04:00:00+09:00', '2027-01-13T04:00:00+09:00'],
])('an arrival at %s expires at %s', (arrivedAt, expected) => {
  expect(getPresenceExpiry(arrivedAt, 'Asia/Tokyo')).toEqual(new Date(expected));
});
