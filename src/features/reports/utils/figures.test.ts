import { formatShare } from './figures';

test.each([
  [0, '0%'],
  [4, 'Under 1%'],
  [420, '42%'],
  [996, 'Over 99%'],
  [1000, '100%'],
])('%i of 1,000 reads "%s"', (part, expected) => {
  expect(formatShare(part, 1000)).toBe(expected);
});
