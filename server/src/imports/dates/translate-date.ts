import { fold } from '@varda/core/fold';

// chrono-node has no Icelandic locale, and mails mix languages. Dates are therefore rewritten to
// English, so that one grammar parses all three languages.

/** The folded names of each month. The first is the one that chrono-node receives. */
const MONTH_NAMES = [
  'jan january januar janner',
  'feb february februar',
  'mar march marz maerz mrz mars',
  'apr april',
  'may mai',
  'jun june juni',
  'jul july juli',
  'aug august agu agust',
  'sep sept september',
  'oct october okt oktober',
  'nov november',
  'dec december dez dezember des desember',
].map((names) => names.split(' '));

/** Matches the folded names of each weekday, from Sunday. Icelandic names are inflected. */
const WEEKDAY_PATTERNS = [
  /^(sun|sunday|so|sonntag|sunnud\w*)$/,
  /^(mon|monday|mo|montag|man|manud\w*)$/,
  /^(tues?|tuesday|di|dienstag|thri|thridjud\w*)$/,
  /^(wed|wednesday|mi|mittwoch|mid|midvikud\w*)$/,
  /^(thu|thurs?|thursday|do|donnerstag|fim|fimmtud\w*)$/,
  /^(fri|friday|fr|freitag|fos|fostud\w*)$/,
  /^(sat|saturday|sa|samstag|sonnabend|lau|laugard\w*)$/,
];

const WORD = /(\p{L}+)\.?/gu;
const ICELANDIC_TIME = /\bkl(?:ukkan|\.)? ?(\d{1,2})(?:[.:](\d{2}))?/gi;
const GERMAN_TIME = /(?<![\d:.])(\d{1,2})(?:[.:](\d{2}))? ?(?:uhr|h)\b/gi;
const DOTTED_MERIDIEM_TIME = /(?<![\d.])(\d{1,2})\.(\d{2})(?= ?[ap]\.?m)/gi;
const DOTTED_TIME_AFTER_YEAR = /(?<=\b20\d{2},? (?:at |um )?)(\d{1,2})\.(\d{2})(?![\d.])/g;
const DOTTED_ISO_DATE = /(?<![\d.])(20\d{2})\.(\d{2})\.(\d{2})/g;
const DOTTED_DATE =
  /(?<![\d:])(\d{1,2})\. ?(\d{1,2})(?![\d:])(?:\.(?:( ?\d{4}|\d{2})(?![\d:]))?)?/g;
const DAY_RANGE = /(?<![\d:./-])(\d{1,2})\.? ?(?:-|bis|til|to) ?(?=\d{1,2}\.? ?\p{L}{3})/giu;

function findMonthName(word: string): string | undefined {
  const foldedWord = fold(word);
  return MONTH_NAMES.find((names) => names.includes(foldedWord))?.[0];
}

export function includesMonthName(text: string): boolean {
  const words = fold(text).split(' ');
  return MONTH_NAMES.some((names) => names.some((name) => words.includes(name)));
}

/** Returns the first weekday that `text` names, where 0 is Sunday. */
export function findWeekday(text: string): number | null {
  const weekdays = fold(text)
    .split(' ')
    .map((word) => WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(word)));
  return weekdays.find((weekday) => weekday >= 0) ?? null;
}

function translateWord(match: string, word: string): string {
  if (findWeekday(word) !== null) return '';
  const monthName = findMonthName(word);
  return monthName ? match.replace(word, monthName) : match;
}

function formatTime(_match: string, hour: string, minute = '00'): string {
  return `${hour}:${minute}`;
}

/** A date with dots is day.month in every language. */
function formatDottedDate(match: string, day: string, month: string, year?: string): string {
  const monthName = MONTH_NAMES[Number(month) - 1]?.[0];
  if (!monthName) return match;
  return year ? `${day} ${monthName} ${year.trim().padStart(4, '20')}` : `${day} ${monthName},`;
}

/** Rewrites a German, Icelandic or English date and time for chrono-node's English parser. */
export function translateDate(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/\p{Pd}/gu, '-')
    .replace(ICELANDIC_TIME, formatTime)
    .replace(GERMAN_TIME, formatTime)
    .replace(/\bf\. ?h\./gi, 'am')
    .replace(/\be\. ?h\./gi, 'pm')
    .replace(DOTTED_MERIDIEM_TIME, formatTime)
    .replace(DOTTED_TIME_AFTER_YEAR, formatTime)
    .replace(DOTTED_ISO_DATE, '$1-$2-$3')
    .replace(DOTTED_DATE, formatDottedDate)
    .replace(DAY_RANGE, '$1-')
    .replace(WORD, translateWord);
}
