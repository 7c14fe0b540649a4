import { formatQuantity } from './units';

test.each([
  [1, 'can', '1 can'],
  [1200, 'Box', '1,200 boxes'],
  [3, 'botol', '3 botol'],
])('%d of unit %s reads %s', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});
