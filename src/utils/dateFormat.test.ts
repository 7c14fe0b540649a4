import { formatRelativeDate, formatTime } from './dateFormat';

test.each([
  ['2027-03-06', 'Today'],
  ['2027-03-05', 'Yesterday'],
  ['2027-03-04', '4 Mar'],
  ['2026-03-04', '4 Mar 2026'],
])('on 6 March 2027, %s reads %s', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-03-06')).toBe(expected);
});

test.each([
  ['2027-03-04T06:15:00Z', '2:15 pm'],
  ['2027-03-04T16:05:00Z', '12:05 am'],
])('%s is %s in Kuala Lumpur', (instant, expected) => {
  expect(formatTime(instant)).toBe(expected);
});
