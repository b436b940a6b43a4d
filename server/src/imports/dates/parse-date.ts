import { timeOfMinutes } from '@varda/core/wall-time';
import { casual as monthFirstParser, GB as dayFirstParser } from 'chrono-node/en';
import { findWeekday, translateDate } from './translate-date.ts';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WrittenDate {
  year: number | null;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number | null;
}

export interface WrittenTime {
  /** `HH:MM`. */
  time: string;
  offsetMinutes: number;
}

/** Mid-year in a leap year, so that "29 Feb" parses. The year that chrono infers is not used. */
const REFERENCE = { instant: new Date('2028-07-01T00:00:00Z'), timezone: 0 };

/** In these mails "IST" is Iceland Standard Time or the German verb, not India's zone. */
const ZONE_OVERRIDES = { IST: 0 };

/** Returns the dates in `text`; a range yields two. `order` applies to "03/11" and "03-11". */
export function parseDates(text: string, order: DateOrder): WrittenDate[] {
  const parser = order === 'day_first' ? dayFirstParser : monthFirstParser;
  return parser
    .parse(translateDate(text), REFERENCE)
    .flatMap(({ start, end }) => (end ? [start, end] : [start]))
    .filter((components) => components.isCertain('day') && components.isCertain('month'))
    .map((components, index) => ({
      year: components.isCertain('year') ? components.get('year') : null,
      month: Number(components.get('month')),
      day: Number(components.get('day')),
      weekday: index === 0 ? findWeekday(text) : null,
    }));
}

/** Returns the times in `text`; a range yields two. A time without a zone is Iceland's (UTC). */
export function parseTimes(text: string): WrittenTime[] {
  return dayFirstParser
    .parse(translateDate(text), REFERENCE, { timezones: ZONE_OVERRIDES })
    .flatMap(({ start, end }) => (end ? [start, end] : [start]))
    .filter((components) => components.isCertain('hour'))
    .map((components) => ({
      time: timeOfMinutes(Number(components.get('hour')) * 60 + Number(components.get('minute'))),
      offsetMinutes: components.get('timezoneOffset') ?? 0,
    }));
}
