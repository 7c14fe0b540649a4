import { DAY_MS, joinDate, splitDate } from './calendar';

export interface DayMonth {
  day: number;
  month: number;
}

/** Negative once this year's birthday has passed. 29 February is the 28th in a common year. */
export function countDaysUntilBirthday({ day, month }: DayMonth, today: string): number {
  const { year } = splitDate(today);
  const lastDay = splitDate(joinDate({ year, month: month + 1, day: 0 })).day;
  const date = joinDate({ year, month, day: Math.min(day, lastDay) });
  return (Date.parse(date) - Date.parse(today)) / DAY_MS;
}
