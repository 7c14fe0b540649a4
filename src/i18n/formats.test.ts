import { buildGreeting } from '../features/activity/utils/birthdays';
import { formatDateRange } from '../features/reports/utils/metrics';
import { formatQuantity } from '../features/stock/utils/units';
import { formatDate, formatTime } from '../utils/dateFormat';
import { i18n } from './index';

test.each([
  ['ms', '4 Mac 2027'],
  ['zh', '2027年3月4日'],
])('a date in %s reads "%s"', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDate('2027-03-04')).toBe(expected);
});

test.each([
  ['ms', '1 Dis – 10 Dis 2026'],
  ['zh', '2026年12月1日至12月10日'],
])('a date range in %s reads "%s"', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDateRange({ startDate: '2026-12-01', endDate: '2026-12-10' })).toBe(expected);
});

test.each([
  ['ms', '2:15 ptg'],
  ['zh', '下午2:15'],
])('a time in %s reads "%s"', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatTime('2027-03-04T06:15:00Z')).toBe(expected);
});

test.each([
  ['ms', 'bottle', '1,200 botol'],
  ['zh', 'bottle', '1,200 瓶'],
  ['zh', 'pcs', '1,200 件'],
  ['zh', 'keg', '1,200 keg'],
])('a quantity in %s with the unit %s reads "%s"', async (language, unit, expected) => {
  await i18n.changeLanguage(language);

  expect(formatQuantity(1200, unit)).toBe(expected);
});

test.each([
  ['ms', 'Selamat hari lahir, Aisyah, daripada kami semua di Bangsar! Jemput singgah lagi.'],
  ['zh', 'Aisyah，Bangsar 全体同仁祝您生日快乐！期待您再次光临。'],
])('the birthday greeting is in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(buildGreeting({ name: 'Aisyah', outletName: 'Bangsar', isToday: true })).toBe(expected);
});
