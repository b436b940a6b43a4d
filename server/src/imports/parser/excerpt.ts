import { includesMonthName } from '../dates/translate-date.ts';

/** Sized for a model context of 4,096 tokens, at an estimated 2.5 characters per token. */
export const MAX_EXCERPT_LENGTH = 5000;
const SEGMENT = /\S.{0,199}(?=\s|$)|\S{200}/g;
const OPENING_SEGMENT_COUNT = 8;
/** A label and its value are often on adjacent lines. */
const NEIGHBOUR_COUNT = 2;
const MAX_FIELD_LENGTH = 80;

const NUMERIC_DATE_OR_TIME = /\d{1,2}[./:-]\d{1,2}/;
const BOOKING_TERMS = new RegExp(
  [
    'check.?(in|out)|arriv|depart|pick.?up|drop.?off|return|meeting|address|booking|reserv|confirm|cancelled',
    'anreise|abreise|abhol|rückgabe|treffpunkt|adresse|buchung|storniert',
    'innritun|útritun|koma|brottför|afhending|skil|mæting|heimilisfang|bókun|afbóka',
  ].join('|'),
  'i'
);

export function removeUrls(text: string): string {
  return text.replace(/[<[(]?(?:https?:\/\/|mailto:|tel:\+)\S+/g, '');
}

/** Short lines with a date or a booking term score highest. Terms and conditions are long lines. */
function scoreSegment(segment: string, index: number): number {
  const hasDate =
    NUMERIC_DATE_OR_TIME.test(segment) || (/\d/.test(segment) && includesMonthName(segment));
  const score = (hasDate ? 2 : 0) + (BOOKING_TERMS.test(segment) ? 2 : 0);
  if (index < OPENING_SEGMENT_COUNT) return score + 3;
  return segment.length <= MAX_FIELD_LENGTH ? score : score / 4;
}

/** Reduces `text` to the lines most likely to describe a booking, in their original order. */
export function createExcerpt(text: string): string {
  const plainText = removeUrls(text);
  if (plainText.length <= MAX_EXCERPT_LENGTH) return plainText;

  const segments = plainText.match(SEGMENT) ?? [];
  const scores = segments.map(scoreSegment);
  const ranking = scores
    .map((score, index) => {
      const nearby = scores.slice(
        Math.max(0, index - NEIGHBOUR_COUNT),
        index + NEIGHBOUR_COUNT + 1
      );
      return { index, score: score + 2 * Math.max(...nearby) };
    })
    .sort((first, second) => second.score - first.score);

  const selectedIndexes = new Set<number>();
  let length = 0;
  for (const { index } of ranking) {
    length += segments[index].length + 1;
    if (length > MAX_EXCERPT_LENGTH) break;
    selectedIndexes.add(index);
  }
  return segments.filter((_segment, index) => selectedIndexes.has(index)).join('\n');
}
