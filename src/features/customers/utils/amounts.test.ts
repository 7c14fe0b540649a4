import { readSpendSen, spendRule } from './amounts';

test.each([
  ['19.90', 1990],
  ['45,90', 4590],
  ['45.9', 4590],
  ['RM 45.90', 4590],
  ['1,234.50', 123_450],
  ['0.01', 1],
  ['99999.99', 9_999_999],
])('%j is a spend of %i sen', (text, spendSen) => {
  expect(readSpendSen(text)).toBe(spendSen);
});

test.each([
  ['45.999', 'Use at most two decimal places, such as 45.90'],
  ['1,234', 'The comma is unclear. Leave it out, or add the sen, such as 1,234.00'],
  ['', 'Enter an amount, such as 45.90'],
  ['-5', 'Enter an amount, such as 45.90'],
  ['0', 'Enter an amount from RM0.01 to RM99,999.99'],
  ['100000', 'Enter an amount from RM0.01 to RM99,999.99'],
])('%j is refused with a message that names the problem', async (text, message) => {
  await expect(spendRule.validate(text)).rejects.toThrow(message);
});
