import { createScheduleItem } from '../../../../dev/testing/apiRecords';
import {
  createItemSchema,
  toItemUpdate,
  getDefaultStart,
  getItemValues,
  getNewItemValues,
  type ItemFormValues,
  toItemFields,
} from './itemForm';

const values = { ...getNewItemValues('2027-01-12T17:00'), title: 'Maths' };

function getInvalidFields(changes: Partial<ItemFormValues>) {
  return (
    createItemSchema()
      .safeParse({ ...values, ...changes })
      .error?.issues.map((issue) => issue.path[0]) ?? []
  );
}

test.each<[Partial<ItemFormValues>, string[]]>([
  [{ end: '2027-01-12T16:59' }, ['end']],
  [{ end: '2027-01-12T17:00' }, []],
  [{ end: '2027-01-12T09:00', allDay: true }, []],
  [{ end: '2027-01-11T18:00', allDay: true }, ['end']],
  [{ title: ' ', end: '2027-01-12T16:59' }, ['title', 'end']],
  [{ start: '1949-12-31T17:00' }, ['start']],
  [{ repeats: true, repeatUntil: '2027-01-11' }, ['repeatUntil']],
  [{ repeats: true, repeatUntil: '2029-01-13' }, ['repeatUntil']],
  [{ repeats: false, repeatUntil: '2027-01-11' }, []],
])('%j has the invalid fields %j', (changes, expected) => {
  expect(getInvalidFields(changes)).toEqual(expected);
});

test('a renamed item sends only its title', () => {
  const before = toItemFields(values);
  expect(toItemUpdate(before, { ...before, title: 'English' })).toEqual({ title: 'English' });
});

test('a changed end is sent with the start and the all-day flag', () => {
  const before = toItemFields(values);
  const expected = { start: '2027-01-12T17:00', end: '2027-01-12T19:00', allDay: false };
  expect(toItemUpdate(before, { ...before, end: expected.end })).toEqual(expected);
});

test('an all-day item keeps its dates through the form', () => {
  const item = createScheduleItem({
    start: '2027-01-12T00:00:00+09:00',
    end: '2027-01-14T00:00:00+09:00',
    allDay: true,
  });
  expect(toItemFields(getItemValues(item))).toMatchObject({
    start: '2027-01-12T00:00',
    end: '2027-01-14T00:00',
  });
});

test.each([
  ['2027-01-12T09:10', '2027-01-12T17:00'],
  ['2027-01-12T18:10', '2027-01-12T19:00'],
  ['2027-01-12T23:10', '2027-01-12T17:00'],
  ['2027-01-20T18:10', '2027-01-12T17:00'],
])('at %s a new item on 12 January starts at %s', (now, expected) => {
  expect(getDefaultStart('2027-01-12', now)).toBe(expected);
});
