import * as fc from 'fast-check';

import { assignColumns } from './columns';

function getPositions(...hourRanges: [number, number][]) {
  const intervals = hourRanges.map(([start, end]) => ({ startMinute: start * 60, endMinute: end * 60 }));
  return assignColumns(intervals).map((block) => [block.columnIndex, block.columnSpan, block.columnCount]);
}

test('consecutive intervals each take the full width', () => {
  expect(getPositions([16, 17], [17, 18])).toEqual([
    [0, 1, 1],
    [0, 1, 1],
  ]);
});

test('a chain of overlaps reuses the first free column', () => {
  expect(getPositions([16, 18], [17, 19], [18, 20])).toEqual([
    [0, 1, 2],
    [1, 1, 2],
    [0, 1, 2],
  ]);
});

test('an interval expands into free columns on its right', () => {
  expect(getPositions([9, 18], [9, 11], [10, 11], [14, 15]).at(-1)).toEqual([1, 2, 3]);
});

test('every interval is positioned and no two blocks cover each other', () => {
  const intervalArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 1400 }), fc.integer({ min: 1, max: 300 }))
    .map(([startMinute, duration]) => ({ startMinute, endMinute: startMinute + duration }));
  fc.assert(
    fc.property(fc.array(intervalArbitrary, { maxLength: 20 }), (intervals) => {
      const blocks = assignColumns(intervals).map((block) => ({
        ...block,
        left: block.columnIndex / block.columnCount,
        right: (block.columnIndex + block.columnSpan) / block.columnCount,
      }));
      const collisions = blocks.filter((a, index) =>
        blocks
          .slice(index + 1)
          .some(
            (b) =>
              a.startMinute < b.endMinute &&
              b.startMinute < a.endMinute &&
              a.left < b.right &&
              b.left < a.right,
          ),
      );
      expect(blocks).toHaveLength(intervals.length);
      expect(collisions).toEqual([]);
    }),
    { seed: 1 },
  );
});
