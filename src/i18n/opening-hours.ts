import { shiftDate } from '@varda/core/wall-time';
import { formatMonth } from './place-labels';
import type { TextKey } from './translate';
import type { Wording } from './wording';

export interface OpeningHoursRow {
  /** The weekdays, months or dates that the rule applies to. */
  period: string;
  hours: string;
}

const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const REFERENCE_MONDAY = '2024-01-01';

const KEYWORDS = new Map<string, TextKey>([
  ['24/7', 'places.hours.always'],
  ['off', 'places.hours.closed'],
  ['closed', 'places.hours.closed'],
  ['open', 'places.hours.open'],
  ['unknown', 'places.hours.unknown'],
  ['easter', 'places.hours.easter'],
  ['easter -2 days', 'places.hours.goodFriday'],
  ['easter +1 day', 'places.hours.easterMonday'],
  ['easter +39 days', 'places.hours.ascension'],
  ['easter +49 days', 'places.hours.whitSunday'],
  ['easter +50 days', 'places.hours.whitMonday'],
  ['ph', 'places.hours.holidays'],
  ['sh', 'places.hours.schoolHolidays'],
  ['sunrise', 'places.hours.sunrise'],
  ['sunset', 'places.hours.sunset'],
]);

/** `;`, `||`, or a comma between hours and the weekday or month of another rule. */
const RULE_SEPARATOR = /;|\|\||(\d:\d\d\+?|\boff|\bclosed)\s*,\s*(?=[a-z]{2,3}\b)/gi;
const HOURS_START = /\d{1,2}:\d\d|24\/7|"|\b(?:off|closed|open|unknown|sunrise)\b/i;
const OPEN_ENDED_TIME = /(\d{1,2}:\d\d)\+/g;
/** Trailing punctuation, and a final `Mo-Su`, which excludes no day. */
const REDUNDANT_PERIOD_SUFFIX = /((^|[\s:]+)Mo-Su)?[\s:,]*$/;
/** Hours 25 to 47 denote the following day. */
const EXTENDED_HOUR = /\b(2[5-9]|3\d|4[0-7])(?=:\d\d)/g;
/** A keyword, weekday or month, with an optional day of the month. */
const TOKEN =
  /\b(24\/7|easter [+-]\d+ days?|[a-z\u00c0-\u00ff]+)(?: (\d{1,2}(?:-\d{1,2})?)\b(?!:\d))?/gi;

function translateWord(word: string, day: string | undefined, wording: Wording): string {
  const key = word.toLowerCase();
  if (MONTHS.includes(key)) {
    const month = formatMonth(MONTHS.indexOf(key) + 1, 'MMM', wording);
    if (!day) return month;
    const ordinalSuffix = wording.language === 'en' ? '' : '.';
    return `${day.replace(/\d+/g, (digits) => Number(digits) + ordinalSuffix)}\u00a0${month}`;
  }

  const suffix = day ? ` ${day}` : '';
  if (WEEKDAYS.includes(key)) {
    const date = shiftDate(REFERENCE_MONDAY, WEEKDAYS.indexOf(key));
    return wording.format.pattern(date, 'ccc') + suffix;
  }
  const textKey = KEYWORDS.get(key);
  return (textKey ? wording.t(textKey) : word) + suffix;
}

function translateTokens(text: string, wording: Wording): string {
  return text
    .replace(/\s*,\s*/g, ', ')
    .replace(EXTENDED_HOUR, (hour) => String(Number(hour) - 24).padStart(2, '0'))
    .replace(TOKEN, (_token, word, day) => translateWord(word, day, wording))
    .replace(/\s*-\s*/g, '–')
    .replace(OPEN_ENDED_TIME, (_match, time) => wording.t('places.hours.openEnd', { time }));
}

/** Applies `transform` to the parts of `text` outside quoted comments. */
function mapUnquoted(text: string, transform: (segment: string) => string): string {
  return text
    .split('"')
    .map((segment, index) => (index % 2 === 0 ? transform(segment) : segment))
    .join('"');
}

/** Shows a comment in parentheses, unless it is the entire `text`. */
function translateText(text: string, wording: Wording): string {
  return mapUnquoted(text, (segment) => translateTokens(segment, wording))
    .replace(/^"([^"]*)"$/, '$1')
    .replace(/"([^"]*)"/g, '($1)');
}

function formatRule(rule: string, wording: Wording): OpeningHoursRow {
  const hoursIndex = rule.search(HOURS_START);
  if (hoursIndex === -1 || rule.startsWith('"')) {
    return { period: translateText(rule, wording), hours: '' };
  }
  const period = rule.slice(0, hoursIndex).replace(REDUNDANT_PERIOD_SUFFIX, '');
  return {
    period: period === '' ? wording.t('places.hours.daily') : translateText(period, wording),
    hours: translateText(rule.slice(hoursIndex), wording),
  };
}

/**
 * Translates an OpenStreetMap `opening_hours` value into one row per rule. It does not evaluate
 * the rules, and it preserves comments and unknown words.
 */
export function formatOpeningHours(openingHours: string, wording: Wording): OpeningHoursRow[] {
  return mapUnquoted(openingHours, (segment) => segment.replace(RULE_SEPARATOR, '$1\n'))
    .split('\n')
    .map((rule) => rule.trim())
    .filter((rule) => rule !== '')
    .map((rule) => formatRule(rule, wording));
}
