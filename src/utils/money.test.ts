import { formatMoney, parseHundredths } from './money';

test.each([
  ['19.90', 1990],
  ['45,90', 4590],
  ['45.9', 4590],
  ['RM 45.90', 4590],
  ['rm45', 4500],
  ['.5', 50],
  ['45.', 4500],
  ['1,234.50', 123450],
  ['４５．９０', 4590],
])('parses %s as %i sen', (text, hundredths) => {
  expect(parseHundredths(text)).toEqual({ hundredths });
});

test.each([
  ['45.999', 'tooManyDecimals'],
  ['1,234', 'ambiguousComma'],
  ['', 'invalid'],
  ['-5', 'invalid'],
  ['1.2.3', 'invalid'],
  ['1e3', 'invalid'],
])('refuses "%s" as %s', (text, problem) => {
  expect(parseHundredths(text)).toEqual({ problem });
});

test.each([
  [5, 'RM0.05'],
  [123450, 'RM1,234.50'],
])('formats %i sen as %s', (sen, expected) => {
  expect(formatMoney(sen)).toBe(expected);
});
