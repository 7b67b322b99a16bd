import * as fc from 'fast-check';

import { shiftByDays } from '../../../utils/calendarDates';
import { assignLanes, coversDay, limitLanes } from './lanes';

const week = { from: '2027-01-10', to: '2027-01-16' };

function createItem(firstDayIndex: number, lastDayIndex: number) {
  const getDayStart = (dayIndex: number) => `${shiftByDays(week.from, dayIndex)}T00:00`;
  return { start: getDayStart(firstDayIndex), end: getDayStart(lastDayIndex), allDay: true };
}

test('an item that extends past both ends of the row is clipped and marked as continuing', () => {
  expect(assignLanes([createItem(-3, 9)], week)).toMatchObject([
    { firstDayIndex: 0, lastDayIndex: 6, continuesBefore: true, continuesAfter: true },
  ]);
});

test('an item outside the row has no bar', () => {
  expect(assignLanes([createItem(7, 8)], week)).toEqual([]);
});

test('a multi-day item takes the top lane, which is reused after its last day', () => {
  const bars = assignLanes([createItem(1, 1), createItem(1, 3), createItem(4, 4)], week);
  expect(bars.map((bar) => [bar.firstDayIndex, bar.lastDayIndex, bar.laneIndex])).toEqual([
    [1, 3, 0],
    [1, 1, 1],
    [4, 4, 0],
  ]);
});

test('bars that fill the lanes exactly are all visible', () => {
  const bars = assignLanes([createItem(1, 1), createItem(1, 1)], week);
  expect(limitLanes(bars, 2).hiddenBars).toEqual([]);
});

test('a day with hidden bars has its last lane free, and visible bars never collide', () => {
  const itemArbitrary = fc
    .tuple(fc.integer({ min: -2, max: 7 }), fc.integer({ min: 0, max: 4 }))
    .map(([dayIndex, extraDayCount]) => createItem(dayIndex, dayIndex + extraDayCount));
  fc.assert(
    fc.property(
      fc.array(itemArbitrary),
      fc.integer({ min: 1, max: 5 }),
      fc.nat(6),
      (items, laneCount, dayIndex) => {
        const { visibleBars, hiddenBars } = limitLanes(assignLanes(items, week), laneCount);
        const laneIndexes = visibleBars.filter((bar) => coversDay(bar, dayIndex)).map((bar) => bar.laneIndex);
        const reservedLaneCount = Number(hiddenBars.some((bar) => coversDay(bar, dayIndex)));
        expect(new Set(laneIndexes).size).toBe(laneIndexes.length);
        expect(Math.max(-1, ...laneIndexes)).toBeLessThan(laneCount - reservedLaneCount);
      },
    ),
    { seed: 1 },
  );
});
