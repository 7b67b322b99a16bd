import { createScheduleItem } from '../../../dev/testing/apiRecords';
import { queryClient } from '../api/queryClient';
import {
  RANGE_QUERY_KEY,
  buildCreateItemRequest,
  buildDeleteItemRequest,
  buildUpdateItemRequest,
} from '../api/schedule';
import { applyScheduleRequest, cacheSavedScheduleRequest } from './pendingSchedule';

const createSeriesRequest = buildCreateItemRequest({
  title: 'Maths',
  start: '2027-01-12T17:00',
  end: '2027-01-12T18:00',
  repeatUntil: '2027-01-27',
});

function createOccurrence(seriesIndex: number) {
  const date = `2027-01-${12 + 7 * seriesIndex}`;
  const times = { start: `${date}T17:00`, end: `${date}T18:00` };
  return createScheduleItem({ id: `item-${seriesIndex}`, seriesId: 'series', seriesIndex, ...times });
}

const [first, second, third] = [createOccurrence(0), createOccurrence(1), createOccurrence(2)];
const series = [first, second, third];

test('a waiting series is shown on each week, and only its first occurrence has a real id', () => {
  expect(applyScheduleRequest([], createSeriesRequest)).toMatchObject([
    { start: '2027-01-12T17:00', isWaiting: true, hasTemporaryId: false },
    { start: '2027-01-19T17:00', isWaiting: true, hasTemporaryId: true },
    { start: '2027-01-26T17:00', isWaiting: true, hasTemporaryId: true },
  ]);
});

test('a series that the server already has is not shown twice', () => {
  const savedItems = applyScheduleRequest([], createSeriesRequest).slice(1);
  expect(applyScheduleRequest(savedItems, createSeriesRequest)).toEqual(savedItems);
});

test('a waiting edit of one occurrence leaves the others', () => {
  const request = buildUpdateItemRequest(second, { title: 'Review' }, 'this');
  expect(applyScheduleRequest(series, request)).toEqual([
    first,
    { ...second, title: 'Review', isWaiting: true },
    third,
  ]);
});

test('a waiting move of the following occurrences shifts each by the same number of days', () => {
  const request = buildUpdateItemRequest(
    second,
    { start: '2027-01-21T19:00', end: '2027-01-21T20:30' },
    'following',
  );
  expect(applyScheduleRequest(series, request)).toMatchObject([
    first,
    { start: '2027-01-21T19:00', end: '2027-01-21T20:30' },
    { start: '2027-01-28T19:00', end: '2027-01-28T20:30' },
  ]);
});

test.each([
  ['this', [first, third]],
  ['following', [first]],
] as const)('a waiting delete with the scope %s hides its occurrences', (scope, expected) => {
  expect(applyScheduleRequest(series, buildDeleteItemRequest(second, scope))).toEqual(expected);
});

test('the following scope of a single item does not reach other single items', () => {
  const [item, otherItem] = [createScheduleItem({ id: 'a' }), createScheduleItem({ id: 'b' })];
  expect(applyScheduleRequest([item, otherItem], buildDeleteItemRequest(item, 'following'))).toEqual([
    otherItem,
  ]);
});

test('a saved edit is in the cache before any refetch, and is no longer waiting', () => {
  const queryKey = [...RANGE_QUERY_KEY, { from: '2027-01-01', to: '2027-01-31' }];
  queryClient.setQueryData(queryKey, { items: [first], holidays: [] });
  cacheSavedScheduleRequest(buildUpdateItemRequest(first, { title: 'Review' }, 'this'));
  expect(queryClient.getQueryData(queryKey)).toMatchObject({
    items: [{ title: 'Review', isWaiting: false }],
  });
  queryClient.clear();
});
