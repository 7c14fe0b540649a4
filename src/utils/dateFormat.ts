import { i18n } from '../i18n';
import { addDays, splitDate, toWallClock } from './calendar';

export function getMonthName(month: number, width: 'short' | 'long' = 'short'): string {
  return i18n.t(`dates.${width}Months`).split(',')[month - 1] ?? '';
}

/** `4 Mar` */
export function formatDayMonth({ day, month }: { day: number; month: number }): string {
  return i18n.t('dates.dayMonth', { day, month: getMonthName(month) });
}

/** `Mar 2027` */
export function formatMonthYear(localDate: string): string {
  const { month, year } = splitDate(localDate);
  return i18n.t('dates.monthYear', { month: getMonthName(month), year });
}

/** `4 Mar 2027` */
export function formatDate(localDate: string): string {
  const { day, month, year } = splitDate(localDate);
  return i18n.t('dates.dayMonthYear', { day, month: getMonthName(month), year });
}

/** `Today`, `Yesterday`, `4 Mar` in the current year, and otherwise `4 Mar 2026`. */
export function formatRelativeDate(localDate: string, today: string): string {
  if (localDate === today) return i18n.t('dates.today');
  if (localDate === addDays(today, -1)) return i18n.t('dates.yesterday');
  const parts = splitDate(localDate);
  return parts.year === splitDate(today).year ? formatDayMonth(parts) : formatDate(localDate);
}

/** `2:15 pm` in Kuala Lumpur. */
export function formatTime(instant: string | number): string {
  const clock = toWallClock(instant);
  const hour = clock.getUTCHours();
  const time = `${hour % 12 || 12}:${String(clock.getUTCMinutes()).padStart(2, '0')}`;
  return i18n.t(hour < 12 ? 'dates.timeAm' : 'dates.timePm', { time });
}
