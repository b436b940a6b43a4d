/** The ASCII sequences that users type for ö, ü, ð and þ, with the folded form of that letter. */
const TRANSLITERATIONS = [
  ['oe', 'o'],
  ['ue', 'u'],
  ['dh', 'd'],
  ['th', 'd'],
  ['p', 'th'],
];

/** Includes the folded forms of þ and æ, which count as one letter each. */
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz', 'th', 'ae'];
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH = 32;

/** Returns the folded `term` unchanged, with each transliteration, and with all of them. */
export function listExactVariants(term: string): Set<string> {
  const variants = new Set([term]);
  let combined = term;
  for (const [typed, folded] of TRANSLITERATIONS) {
    variants.add(term.replaceAll(typed, folded));
    combined = combined.replaceAll(typed, folded);
  }
  return variants.add(combined);
}

/** Lists every deletion, transposition, substitution and insertion before the end of `term`. */
function listSingleEdits(term: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index < term.length; index++) {
    const prefix = term.slice(0, index);
    const current = term[index];
    const suffix = term.slice(index + 1);
    edits.push(prefix + suffix, prefix + suffix.slice(0, 1) + current + suffix.slice(1));
    for (const letter of LETTERS) {
      edits.push(prefix + letter + suffix, prefix + letter + current + suffix);
    }
  }
  return edits;
}

/** Returns the exact variants, plus their single edits unless `term` is too short or too long. */
export function listFuzzyVariants(term: string): Set<string> {
  const variants = listExactVariants(term);
  if (term.length < MIN_FUZZY_LENGTH || term.length > MAX_FUZZY_LENGTH) return variants;
  return new Set([...variants].flatMap((variant) => [variant, ...listSingleEdits(variant)]));
}

/** Returns `words`, and for two words also their concatenation, to tolerate a misplaced space. */
export function listSpacingVariants(words: string[]): string[][] {
  return words.length === 2 ? [words, [words.join('')]] : [words];
}
