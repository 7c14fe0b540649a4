import { formatRelativePeriod, getPeriodStart } from './period';

test.each([
  ['day', '2027-03-01', -1, '2027-02-28'],
  ['month', '2027-03-31', 0, '2027-03-01'],
  ['month', '2027-03-31', -1, '2027-02-01'],
  ['month', '2026-12-31', 1, '2027-01-01'],
  ['year', '2028-02-29', -1, '2027-01-01'],
] as const)('the %s of %s, offset by %i, starts on %s', (period, date, offset, expected) => {
  expect(getPeriodStart(period, date, offset)).toBe(expected);
});

test.each([
  ['day', '2027-01-10', 'Today, 10 Jan'],
  ['day', '2027-01-09', 'Yesterday, 9 Jan'],
  ['day', '2027-01-08', '8 Jan 2027'],
  ['month', '2027-01-10', 'Jan 2027'],
  ['year', '2027-01-10', '2027'],
] as const)('on 10 January the %s of %s reads "%s"', (period, date, expected) => {
  expect(formatRelativePeriod(period, date, '2027-01-10')).toBe(expected);
});
