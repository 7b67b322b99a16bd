import * as fc from 'fast-check';

import { getBalanceSteps, getValueTicks } from './chartScales';

test.each([
  [[], [0, 2, 4]],
  [[5], [0, 2, 4, 6]],
  [[128], [0, 50, 100, 150]],
  [[-30], [-30, -20, -10, 0]],
])('the ticks for %j are %j', (values, expected) => {
  expect(getValueTicks(values)).toEqual(expected);
});

test('ticks are 2 to 5 integers that include 0 and enclose the values', () => {
  const property = fc.property(fc.array(fc.integer({ min: -2_000_000, max: 2_000_000 })), (values) => {
    const ticks = getValueTicks(values);
    expect([2, 3, 4, 5]).toContain(ticks.length);
    expect(ticks.every(Number.isInteger)).toBe(true);
    expect(ticks).toContain(0);
    expect(values.every((value) => value >= Math.min(...ticks) && value <= Math.max(...ticks))).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

test('a single entry made just now is a step with a level part on each side', () => {
  const at = '2027-01-12T08:00:00Z';
  const steps = getBalanceSteps([{ at, balance: 5 }], Date.parse(at));
  expect(steps.map(({ x, y }) => [Math.sign(x - Date.parse(at)), y])).toEqual([
    [-1, 0],
    [0, 5],
    [1, 5],
  ]);
});
