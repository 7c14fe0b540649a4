import { parsePointsRate } from './pointsRate';

test.each([
  ['1', 1],
  ['0.01', 0.01],
  [' 1,5 ', 1.5],
  ['100', 100],
])('the rate %p is read as %p', (text, expected) => {
  expect(parsePointsRate(text)).toBe(expected);
});

test.each(['', '0', '-1', '100.01', '0.125', '1,000', 'two'])('the rate %p is refused', (text) => {
  expect(parsePointsRate(text)).toBeNull();
});
