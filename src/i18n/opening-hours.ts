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
  ['ph', 'places.hours.holidays'],
  ['sh', 'places.hours.schoolHolidays'],
  ['sunrise', 'places.hours.sunrise'],
  ['sunset', 'places.hours.sunset'],
]);

/** The text between `;` or `||` separators. A quoted comment may contain a separator. */
const RULE = /(?:"[^"]*"|[^;|])+/g;
/** A comma after the hours starts another rule if a weekday or month follows it. */
const ADDITIONAL_RULE_SEPARATOR = /(\d:\d\d\+?|\boff|\bclosed)\s*,\s*(?=[a-z]{2,3}\b)/gi;
const HOURS_START = /\d{1,2}:\d\d|24\/7|"|\b(?:off|closed|open|sunrise)\b/i;
/** Trailing punctuation, and a final `Mo-Su`, which excludes no day. */
const REDUNDANT_PERIOD_SUFFIX = /((^|[\s:]+)Mo-Su)?[\s:,]*$/;
/** Hours 25 to 47 denote the following day. */
const EXTENDED_HOUR = /\b(2[5-9]|3\d|4[0-7])(?=:\d\d)/g;
/** `24/7` or a word, with an optional day of the month. */
const TOKEN = /(24\/7|[a-z\u00c0-\u00ff]+)(?: (\d{1,2}(?:–\d{1,2})?)\b(?!:\d))?/gi;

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
    .replace(/\s*-\s*/g, '–')
    .replace(/\s*,\s*/g, ', ')
    .replace(EXTENDED_HOUR, (hour) => String(Number(hour) - 24).padStart(2, '0'))
    .replace(TOKEN, (_token, word, day) => translateWord(word, day, wording));
}

/** Segments at odd indexes are quoted comments, which stay untranslated. */
function translateText(text: string, wording: Wording): string {
  return text
    .split('"')
    .map((segment, index) => (index % 2 === 0 ? translateTokens(segment, wording) : segment))
    .join('');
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
  const rules = openingHours.replace(ADDITIONAL_RULE_SEPARATOR, '$1;').match(RULE) ?? [];
  return rules
    .map((rule) => rule.trim())
    .filter((rule) => rule !== '')
    .map((rule) => formatRule(rule, wording));
}
