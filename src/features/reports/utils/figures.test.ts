import { formatShare, weighColumns } from './figures';

test.each([
  [0, '0%'],
  [4, 'Under 1%'],
  [420, '42%'],
  [996, 'Over 99%'],
  [1000, '100%'],
])('%i of 1,000 reads "%s"', (part, expected) => {
  expect(formatShare(part, 1000)).toBe(expected);
});

test('a column is weighted by the wider of its heading and its largest figure', () => {
  const records = [{ openingQuantity: 0, inQuantity: 1_000_000 }];

  expect(weighColumns(['openingQuantity', 'inQuantity'], records)).toEqual([
    { name: 'openingQuantity', weight: expect.closeTo(4.64) },
    { name: 'inQuantity', weight: expect.closeTo(5.42) },
  ]);
});
