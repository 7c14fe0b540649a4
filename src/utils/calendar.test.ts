import { addDays, toLocalDate } from './calendar';

test.each([
  ['2027-01-31T15:59:59Z', '2027-01-31'],
  ['2027-01-31T16:00:00Z', '2027-02-01'],
])('%s is on %s in Kuala Lumpur', (instant, expected) => {
  expect(toLocalDate(instant)).toBe(expected);
});

test('adding days crosses the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});
