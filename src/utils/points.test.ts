import { calculatePoints } from './points';

test.each([
  [10000, 1.15, 115],
  [9000, 0.7, 63],
  [4590, 1, 45],
  [99, 1, 0],
])('%i sen at rate %d earns %i points', (spendSen, rate, expected) => {
  expect(calculatePoints(spendSen, rate)).toBe(expected);
});
