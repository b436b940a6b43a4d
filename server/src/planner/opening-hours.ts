import type { Place } from '@varda/core/places/place';
import { MINUTES_PER_DAY } from '@varda/core/trips/daylight';
import { instantOf, shiftDate } from '@varda/core/wall-time';
import OpeningHours from 'opening_hours';

/** Minutes since midnight. */
export interface TimeWindow {
  start: number;
  end: number;
}

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const PUBLIC_HOLIDAYS = [
  'Jan 01,May 01,Jun 17,Dec 25,Dec 26',
  ...['-3', '-2', '+1', '+39', '+49', '+50'].map((offset) => `easter ${offset} days`),
  'easter',
  'Apr 19-25 Th', // First Day of Summer
  'Aug Mo[1]', // Commerce Day
].join('; ');

const rulesByValue = new Map<string, OpeningHours>();

function listOpenWindows(value: string, date: string): TimeWindow[] {
  const rules = rulesByValue.get(value) ?? new OpeningHours(value);
  rulesByValue.set(value, rules);
  // The library evaluates rules in the process's time zone, so wall times are passed as local time.
  const dayStart = new Date(`${date}T00:00`);
  const dayEnd = new Date(`${shiftDate(date, 1)}T00:00`);
  const toMinutes = (time: Date): number =>
    time >= dayEnd ? MINUTES_PER_DAY : time.getHours() * 60 + time.getMinutes();
  return rules
    .getOpenIntervals(dayStart, dayEnd)
    .filter(([, , isUnknown]) => !isUnknown)
    .map(([start, end]) => ({ start: toMinutes(start), end: toMinutes(end) }));
}

/**
 * The library has no holidays for Iceland. This replaces the `PH` selector with the weekday of
 * `date` if it is a holiday, and otherwise with the next weekday, which cannot match.
 */
function resolveHolidaySelector(value: string, date: string): string {
  if (!value.includes('PH')) return value;
  const isHoliday = listOpenWindows(PUBLIC_HOLIDAYS, date).length > 0;
  const weekdayIndex = instantOf(isHoliday ? date : shiftDate(date, 1)).getUTCDay();
  return value.replaceAll('PH', WEEKDAYS[weekdayIndex]);
}

/**
 * Returns when `place` is open on `date`, or null if it has no `openingHours`. A value that cannot
 * be evaluated may describe a closure, so it yields no windows.
 */
export function findOpenWindows({ openingHours }: Place, date: string): TimeWindow[] | null {
  if (!openingHours) return null;
  try {
    return listOpenWindows(resolveHolidaySelector(openingHours, date), date);
  } catch (error) {
    // The library reports an invalid value by throwing a string.
    if (typeof error === 'string') return [];
    throw error;
  }
}
