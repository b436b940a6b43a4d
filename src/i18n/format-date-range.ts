import type { DateRange } from '@varda/core/trips/date-range';
import type { Formats } from './formats';

/** Formats "3 – 12 Dec 2027". `startDate` omits the month and year that `endDate` repeats. */
export function formatDateRange({ startDate, endDate }: DateRange, format: Formats): string {
  const endText = format.date(endDate);
  if (startDate === endDate) return endText;
  const [day, month, year] = format.date(startDate).split(' ');
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${day} – ${endText}`;
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) return `${day} ${month} – ${endText}`;
  return `${day} ${month} ${year} – ${endText}`;
}
