import { fold } from '../fold.ts';
import { CLAIM_PATTERNS, FALSE_POSITIVE_PATTERN } from './claim-patterns.ts';

/** Characters that can split a word without showing, or that PostgreSQL cannot store. */
const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cf}\p{Cs}\p{Default_Ignorable_Code_Point}]/gu;
const MARKUP = /<\/?\w+\/?>|[*_`~#]/g;
const SPACED_LETTERS = /\b(\w )+\w\b/g;
/** A full stop after a single letter, as in "z. B." or "t.d.", does not end a sentence. */
const SENTENCE_BOUNDARY = /(?<=[.!?…])(?<![\s.]\p{L}\.|\bca\.)\s+|\s*\n\s*/u;

/** Returns plain text in NFKC without invisible characters or markup. Line breaks are kept. */
export function normalizeModelText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\t\r]/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(MARKUP, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

/**
 * Matches the topic in English, German and Icelandic, regardless of polarity: "poisonous" matches
 * like "not poisonous", because a missed negation would publish a claim of safety.
 */
export function mentionsEdibilityOrSafety(text: string): boolean {
  const visibleText = normalizeModelText(text);
  const spellings = [
    fold(visibleText),
    fold(visibleText.replace(/[-·]/g, '')),
    fold(visibleText).replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', '')),
  ];
  return spellings
    .map((spelling) => spelling.replace(FALSE_POSITIVE_PATTERN, ''))
    .some((spelling) => CLAIM_PATTERNS.some((pattern) => pattern.test(spelling)));
}

/** Returns `text` without the sentences for which `isClaim` is true. */
export function removeClaims(text: string, isClaim: (sentence: string) => boolean): string {
  return splitSentences(text)
    .filter((sentence) => !isClaim(sentence))
    .join(' ')
    .trim();
}

/** Narrower, for travel tips, which may well speak of lunch or warn of a danger. */
export function promisesSafety(text: string): boolean {
  return /\bsafe(ly|r|st)?\b|harmless|\bedible|risk free|no (danger|risk)|not dangerous|\bsicher(e[mnrs]?)?\b|ungefahrlich|gefahrlos|harmlos|unbedenklich|bedenkenlos|essbar|\borugg|haettulaus|\bohaett/.test(
    fold(text)
  );
}
