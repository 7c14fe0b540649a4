import { i18n } from '../../../i18n';
import { countDaysUntilBirthday, type DayMonth } from '../../../utils/birthday';
import { formatDayMonth } from '../../../utils/dateFormat';

const MAX_COUNTDOWN_DAYS = 6;

/** `Today`, `Tomorrow`, `In 2 days` within a week, and otherwise `19 Jan`. */
export function describeBirthday(birthday: DayMonth, today: string): string {
  const count = countDaysUntilBirthday(birthday, today);
  if (count < 0 || count > MAX_COUNTDOWN_DAYS) return formatDayMonth(birthday);
  if (count === 0) return i18n.t('dates.today');
  if (count === 1) return i18n.t('activity.birthdays.tomorrow');
  return i18n.t('activity.birthdays.inDays', { count });
}

interface Greeting {
  name: string | null;
  outletName: string;
  isToday: boolean;
}

export function buildGreeting({ name, outletName: outlet, isToday }: Greeting): string {
  const occasion = isToday ? 'today' : 'month';
  return name
    ? i18n.t(`activity.birthdays.greeting.${occasion}Named`, { name, outlet })
    : i18n.t(`activity.birthdays.greeting.${occasion}`, { outlet });
}

export function buildWhatsAppUrl(e164: string, message: string): string {
  return `https://wa.me/${e164.replace('+', '')}?text=${encodeURIComponent(message)}`;
}
