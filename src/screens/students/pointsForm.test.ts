import { parseAmount } from './pointsForm';

test.each([
  ['award', '5', 5],
  ['award', '１０００', 1000],
  ['spend', ' 30 ', -30],
] as const)('%s %j is %d', (direction, amount, expected) => {
  expect(parseAmount({ direction, amount })).toBe(expected);
});

test.each(['', '0', '1001', '-5', '1.5', '1e2', '五'])('%j is not an amount', (amount) => {
  expect(parseAmount({ direction: 'award', amount })).toBeNull();
});
