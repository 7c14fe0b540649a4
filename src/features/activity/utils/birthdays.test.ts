import { buildGreeting, buildWhatsAppUrl, describeBirthday } from './birthdays';

test.each([
  [9, '9 Jan'],
  [10, 'Today'],
  [11, 'Tomorrow'],
  [16, 'In 6 days'],
  [17, '17 Jan'],
])('on 10 January a birthday on day %i reads "%s"', (day, expected) => {
  expect(describeBirthday({ day, month: 1 }, '2027-01-10')).toBe(expected);
});

test.each([
  ['2027-02-28', 'Today'],
  ['2028-02-28', 'Tomorrow'],
  ['2028-02-29', 'Today'],
])('on %s a birthday on 29 February reads "%s"', (today, expected) => {
  expect(describeBirthday({ day: 29, month: 2 }, today)).toBe(expected);
});

test('the greeting for a customer without a name has no empty salutation', () => {
  expect(buildGreeting({ name: null, outletName: 'Bangsar', isToday: false })).toBe(
    'Happy birthday month from all of us at Bangsar! We hope to see you soon.',
  );
});

test('the WhatsApp URL encodes the message and drops the plus sign', () => {
  expect(buildWhatsAppUrl('+60123456789', 'Kopi & Teh #1')).toBe(
    'https://wa.me/60123456789?text=Kopi%20%26%20Teh%20%231',
  );
});
