import type { Booking } from '@varda/core/imports/imported-email';
import { MAX_DAY_COUNT } from '@varda/core/trips/date-range';
import { parseTime } from '@varda/core/trips/parse-time';
import { daysBetween, instantOf, shiftDate, wallDateOf } from '@varda/core/wall-time';
import { formatInstant } from './format-instant.ts';
import {
  DATE_ORDERS,
  parseDates,
  parseTimes,
  type DateOrder,
  type WrittenDate,
  type WrittenTime,
} from './parse-date.ts';
import { resolveOnOrAfter, resolveOnOrBefore } from './resolve-year.ts';

/** Dates and times in the words of the mail. */
export interface WrittenPeriod {
  startDate: string | null;
  startTime: string | null;
  endDate: string | null;
  endTime: string | null;
}

export interface DatedText {
  text: string;
  /** When the provider sent the mail, which can be months before it was forwarded. */
  sentAt: Date;
}

/** The dates that result from one `order`. */
interface Interpretation {
  order: DateOrder;
  startDate: string;
  endDate: string | null;
  contradictsWeekday: boolean;
}

type Period = Pick<Booking, 'start' | 'end' | 'isDateAmbiguous'>;

/** A date without a year may precede the mail by this much, as in a change during a stay. */
const MAX_PAST_DAYS = 7;
const MAX_USUAL_DURATION_DAYS = 27;
const DAY_ONLY = /^\D*(\d{1,2})\D*(?:\d{4})?$/;
const DURATION =
  /(?<![\d:.])(?:\d{1,2}(?:[.,]\d)? ?(?:nights?|n[aä]chte?|nætur|nótt|days?|tage?|dagar?|hours?|stunden?|std|klst)|\d ?h)\b/gi;
const SLASHED_DATE = /(?<![\d/-])(\d{1,2})[/-](\d{1,2})[/-](?:20)?\d{2}(?![\d/-])/g;

/** Guards against a model that invents values: drops a day or a year that is not in `text`. */
function verifyDate(written: WrittenDate | undefined, text: string): WrittenDate | undefined {
  const includesNumber = (pattern: string): boolean =>
    new RegExp(`(?<!\\d)${pattern}(?!\\d)`).test(text);
  if (!written || !includesNumber(`0?${written.day}`)) return undefined;
  const hasYear =
    written.year !== null && includesNumber(`(19|20)?${String(written.year).slice(2)}`);
  return hasYear ? written : { ...written, year: null };
}

/** Completes the "3." of "3.–5. Nov", or the "5" of "Nov 3–5", from the range's other date. */
function parseDayOnly(text: string | null, other?: WrittenDate): WrittenDate | undefined {
  const day = DAY_ONLY.exec(text ?? '')?.[1];
  return day && other ? { ...other, day: Number(day), weekday: null } : undefined;
}

function interpretDates(
  period: WrittenPeriod,
  mail: DatedText,
  order: DateOrder
): Interpretation | null {
  const [firstDate, rangeEnd] = parseDates(period.startDate ?? '', order);
  const lastDate = parseDates(period.endDate ?? '', order).at(-1);
  const start = verifyDate(firstDate ?? parseDayOnly(period.startDate, lastDate), mail.text);
  const end = verifyDate(
    lastDate ?? parseDayOnly(period.endDate, firstDate) ?? rangeEnd,
    mail.text
  );
  if (!start) return null;

  const minDate = shiftDate(wallDateOf(mail.sentAt), -MAX_PAST_DAYS);
  const explicitEndDate = end?.year ? resolveOnOrAfter(end, minDate) : undefined;
  const startDate = explicitEndDate
    ? resolveOnOrBefore(start, explicitEndDate)
    : resolveOnOrAfter(start, minDate);
  if (!startDate) return null;
  const endDate = end && resolveOnOrAfter(end, startDate);
  return {
    order,
    startDate,
    endDate: endDate ?? null,
    contradictsWeekday:
      start.weekday !== null && start.weekday !== instantOf(startDate).getUTCDay(),
  };
}

/** False if `text` has a date such as 11/23/2027 whose month would exceed 12 in `order`. */
function allowsOrder(text: string, order: DateOrder): boolean {
  const monthGroup = order === 'day_first' ? 2 : 1;
  return [...text.matchAll(SLASHED_DATE)].every((match) => Number(match[monthGroup]) <= 12);
}

/** Applies each criterion, strongest first, unless it would eliminate every interpretation. */
function selectPlausible(interpretations: Interpretation[], mail: DatedText): Interpretation[] {
  const criteria: ((interpretation: Interpretation) => boolean)[] = [
    ({ contradictsWeekday }) => !contradictsWeekday,
    ({ order }) => allowsOrder(mail.text, order),
    ({ startDate, endDate }) => !endDate || endDate >= startDate,
    ({ startDate, endDate }) =>
      !endDate || daysBetween(startDate, endDate) <= MAX_USUAL_DURATION_DAYS,
    ({ startDate }) => startDate >= wallDateOf(mail.sentAt),
  ];
  let plausible = interpretations;
  for (const criterion of criteria) {
    if (plausible.some(criterion)) plausible = plausible.filter(criterion);
  }
  return plausible;
}

function listTimes(timeText: string | null, dateText: string | null): WrittenTime[] {
  const plainTime = parseTime(timeText ?? '');
  if (plainTime) return [{ time: plainTime, offsetMinutes: 0 }];
  // In `timeText`, "10.05" is not 10 May.
  const times = parseTimes((timeText ?? '').replace(/(?<=\d)\.(?=\d{2})/g, ':'));
  return times.length > 0 ? times : parseTimes(dateText ?? '');
}

function formatBookingTime(date: string, written?: WrittenTime): string {
  return written ? formatInstant(date, written.time, written.offsetMinutes) : date;
}

/** The number in "2 nights" or "3 hours" would be parsed as a day or a time. */
function removeDurations({ startDate, startTime, endDate, endTime }: WrittenPeriod): WrittenPeriod {
  const removeDuration = (text: string | null): string | null => text && text.replace(DURATION, '');
  return {
    startDate: removeDuration(startDate),
    startTime: removeDuration(startTime),
    endDate: removeDuration(endDate),
    endTime: removeDuration(endTime),
  };
}

/** Drops an implausibly late end. Within one date, an earlier `endTime` is after midnight. */
function resolveEndDate(
  { startDate, endDate }: Interpretation,
  startTime?: WrittenTime,
  endTime?: WrittenTime
): string | null {
  if (endDate && daysBetween(startDate, endDate) >= MAX_DAY_COUNT) return null;
  if (!endTime || (endDate && endDate !== startDate)) return endDate;
  return startTime && endTime.time < startTime.time ? shiftDate(startDate, 1) : startDate;
}

/** Determines the day/month order, the year and the zone of `writtenPeriod`. */
export function resolvePeriod(writtenPeriod: WrittenPeriod, mail: DatedText): Period {
  const period = removeDurations(writtenPeriod);
  const interpretations = DATE_ORDERS.flatMap((order) => interpretDates(period, mail, order) ?? []);
  const [best, alternative = best] = selectPlausible(interpretations, mail);
  if (!best) return { start: null, end: null, isDateAmbiguous: false };

  // Of a window such as "07:00–11:00", the start takes the first time and the end takes the last.
  const startTime = listTimes(period.startTime, period.startDate).at(0);
  const endTime = listTimes(period.endTime, period.endDate).at(-1);
  const endDate = resolveEndDate(best, startTime, endTime);
  const hasAlternative =
    alternative.startDate !== best.startDate || alternative.endDate !== best.endDate;
  return {
    start: formatBookingTime(best.startDate, startTime),
    end: endDate && formatBookingTime(endDate, endTime),
    isDateAmbiguous: hasAlternative || best.contradictsWeekday,
  };
}

/** Parses the date line of a forward header. Returns null unless the date is up to `maxDate`. */
export function parseSentAt(text: string, maxDate: string): Date | null {
  const date = DATE_ORDERS.flatMap((order) => parseDates(text, order).slice(0, 1))
    .map((written) => resolveOnOrBefore(written, maxDate))
    .find((candidate) => candidate && candidate <= maxDate);
  return date ? new Date(formatBookingTime(date, parseTimes(text)[0])) : null;
}
