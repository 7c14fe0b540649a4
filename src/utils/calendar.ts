/** Calendar arithmetic in Kuala Lumpur. A local date is a `YYYY-MM-DD` string. */

export const DAY_MS = 24 * 60 * 60 * 1000;

// Malaysia has no daylight saving, so a fixed offset is exact and needs no Intl support.
const UTC_OFFSET_MS = 8 * 60 * 60 * 1000;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Returns a Date whose UTC fields are the Kuala Lumpur wall clock at `instant`. */
export function toWallClock(instant: string | number): Date {
  return new Date(new Date(instant).getTime() + UTC_OFFSET_MS);
}

export function toLocalDate(instant: string | number): string {
  return toWallClock(instant).toISOString().slice(0, 10);
}

export function splitDate(localDate: string): DateParts {
  const date = new Date(localDate);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Parts that are out of range carry over: month 13 is January of the next year. */
export function joinDate({ year, month, day }: DateParts): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function addDays(localDate: string, dayCount: number): string {
  const parts = splitDate(localDate);
  return joinDate({ ...parts, day: parts.day + dayCount });
}
