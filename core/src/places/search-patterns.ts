// Every `term` is an output of `fold`, so it contains no regular expression metacharacter.

/** Patterns for the ASCII sequences that users type for ö, ü, þ and ð. */
const TRANSLITERATIONS: Record<string, string> = {
  oe: 'oe?',
  ue: 'ue?',
  p: '(?:p|th)',
  th: '(?:th|d)',
  dh: 'dh?',
};

const WILDCARD = '*';
/** `fold` expands þ and æ to two characters, but each is one letter of the name. */
const ANY_LETTER = /th|ae|./g;
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH = 32;

/** Returns a pattern that matches `term` and its transliterations. */
export function buildExactPattern(term: string): string {
  return term.replace(/oe|ue|p|th|dh/g, (sequence) => TRANSLITERATIONS[sequence]);
}

function listSingleEdits(letters: readonly string[]): string[] {
  return letters.flatMap((letter, index) => {
    const prefix = letters.slice(0, index).join('');
    const nextLetter = letters[index + 1] ?? '';
    const suffix = letters.slice(index + 2).join('');
    const deletion = prefix + nextLetter + suffix;
    const substitution = prefix + WILDCARD + nextLetter + suffix;
    const insertion = prefix + WILDCARD + letter + nextLetter + suffix;
    const transposition = prefix + nextLetter + letter + suffix;
    return [deletion, substitution, insertion, transposition];
  });
}

/** Returns a pattern for edit distance 1, or the exact pattern if `term` is too short or long. */
export function buildFuzzyPattern(term: string): string {
  if (term.length < MIN_FUZZY_LENGTH || term.length > MAX_FUZZY_LENGTH) {
    return buildExactPattern(term);
  }
  const variants = new Set([
    ...listSingleEdits(term.split('')),
    ...listSingleEdits(term.match(ANY_LETTER) ?? []),
  ]);
  const alternatives = [...variants].map(buildExactPattern).join('|');
  return `(?:${alternatives.replaceAll(WILDCARD, `(?:${ANY_LETTER.source})`)})`;
}
