import { formatPhone, normalizePhone } from './phone';

test.each(['012-3456789', '+60 12-345 6789', '60123456789'])('normalises %s', (text) => {
  expect(normalizePhone(text)).toBe('+60123456789');
});

test('refuses a number that is one digit short', () => {
  expect(normalizePhone('011-234 5678')).toBeNull();
});

test.each([
  ['+60123456789', '012-345 6789'],
  ['+6591234567', '+65 9123 4567'],
])('formats %s as %s', (e164, expected) => {
  expect(formatPhone(e164)).toBe(expected);
});
