import { daysBetween } from '../wall-time.ts';

/** Maximum length of a trip, a hotel stay or a rental. */
export const MAX_DAY_COUNT = 120;

/** Inclusive range of `YYYY-MM-DD` dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return daysBetween(startDate, endDate) + 1;
}

export function includesDate({ startDate, endDate }: DateRange, date: string): boolean {
  return date >= startDate && date <= endDate;
}

export function isValidDateRange(range: DateRange): boolean {
  const dayCount = countDays(range);
  return dayCount >= 1 && dayCount <= MAX_DAY_COUNT;
}

/** Returns the 1-based day number of `date`, or null if `date` is outside `range`. */
export function getDayNumber(range: DateRange, date: string): number | null {
  return includesDate(range, date) ? daysBetween(range.startDate, date) + 1 : null;
}
