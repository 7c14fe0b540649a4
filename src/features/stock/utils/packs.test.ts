import { convertPacksToUnits } from './packs';

test.each([
  ['2', '', '48'],
  ['2', '5', '53'],
  ['0', '', '0'],
  ['', ' ', ''],
  ['1.5', '2', '1.5'],
  ['1', 'x', 'x'],
])('%j packs of 24 and %j loose units give %j', (packs, looseUnits, expected) => {
  expect(convertPacksToUnits({ packs, looseUnits }, 24)).toBe(expected);
});
