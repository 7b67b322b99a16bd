import { paginateItems } from './schedulePages';

const items = [13, 14, 15, 16, 17].map((hour) => ({
  hour,
  start: `2027-01-12T${hour}:00:00+09:00`,
  end: `2027-01-12T${hour}:50:00+09:00`,
  allDay: false,
}));

function getPageHours(rowCount: number, time: string) {
  return paginateItems(items, rowCount, `2027-01-12T${time}`).map((page) => page.map((item) => item.hour));
}

test('items that have ended stay while every item fits', () => {
  expect(getPageHours(5, '20:00')).toEqual([[13, 14, 15, 16, 17]]);
});

test('only as many ended items are omitted as are needed to fit one page', () => {
  expect(getPageHours(4, '16:10')).toEqual([[14, 15, 16, 17]]);
});

test('items that have not ended are never omitted', () => {
  expect(getPageHours(3, '14:10')).toEqual([[14, 15, 16], [17]]);
});
