import { i18n } from '../i18n';
import type { ReportPeriod } from '../services/api';
import { addDays, joinDate, splitDate } from './calendar';
import { formatDate, formatDayMonth, formatMonthYear, formatRelativeDate } from './dateFormat';

/** The first day of the period that is `offset` periods after the one containing `localDate`. */
export function getPeriodStart(period: ReportPeriod, localDate: string, offset = 0): string {
  const { year, month } = splitDate(localDate);
  switch (period) {
    case 'day':
      return addDays(localDate, offset);
    case 'month':
      return joinDate({ year, month: month + offset, day: 1 });
    case 'year':
      return joinDate({ year: year + offset, month: 1, day: 1 });
  }
}

/** `4 Mar 2027`, `Mar 2027` or `2027`. */
export function formatPeriod(period: ReportPeriod, localDate: string): string {
  switch (period) {
    case 'day':
      return formatDate(localDate);
    case 'month':
      return formatMonthYear(localDate);
    case 'year':
      return String(splitDate(localDate).year);
  }
}

/** As `formatPeriod`, but the last two days are `Today, 4 Mar` and `Yesterday, 3 Mar`. */
export function formatRelativePeriod(
  period: ReportPeriod,
  localDate: string,
  today: string,
): string {
  const isNamedDay = period === 'day' && [today, addDays(today, -1)].includes(localDate);
  if (!isNamedDay) return formatPeriod(period, localDate);
  return i18n.t('dates.namedDay', {
    name: formatRelativeDate(localDate, today),
    date: formatDayMonth(splitDate(localDate)),
  });
}
