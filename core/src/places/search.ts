import { fold } from '../fold.ts';
import { createInvertedIndex, type InvertedIndex } from './inverted-index.ts';
import { listExactVariants, listFuzzyVariants, listSpacingVariants } from './search-variants.ts';

export interface SearchFields<T> {
  getNames(item: T): readonly string[];
  /** Text that many items share, such as the town. It scores lower than a name. */
  getKeywords?(item: T): string;
  /** Ranking boost from 0 to 5. */
  getBoost?(item: T): number;
}

interface SearchOptions<T> {
  /** Restricts the search to the items for which it returns true. */
  isIncluded?(item: T): boolean;
  /** Orders matches with equal scores, ascending. */
  getTieBreaker?(item: T): number;
}

/** Returns the matches by descending score. */
export type Search<T> = (query: string, options?: SearchOptions<T>) => T[];

interface Entry<T> {
  item: T;
  /** The document index in both inverted indexes. */
  index: number;
  /** The folded words of each name. */
  names: string[][];
  boost: number;
}

interface SearchIndex<T> {
  entries: Entry<T>[];
  names: InvertedIndex;
  keywords: InvertedIndex;
}

interface Match<T> {
  entry: Entry<T>;
  score: number;
}

const MAX_QUERY_LENGTH = 80;
const MIN_INFIX_LENGTH = 3;

/** Added to an item's boost. The scores of a query's terms are averaged. */
const SCORES = { fullName: 2.5, prefix: 0, infix: -2, fuzzy: -5, keyword: -3.5, none: -Infinity };

/** A control character, which `fold` preserves. */
const TEXT_DELIMITER = '\u0000';

/** Maps each text to its folded words. One `fold` call is several times faster than one per text. */
function tokenizeTexts(texts: readonly string[]): Map<string, string[]> {
  const distinctTexts = [...new Set(texts)];
  const foldedTexts = fold(distinctTexts.join(TEXT_DELIMITER)).split(TEXT_DELIMITER);
  return new Map(distinctTexts.map((text, index) => [text, foldedTexts[index].trim().split(' ')]));
}

function buildIndex<T>(items: readonly T[], fields: SearchFields<T>): SearchIndex<T> {
  const namesByItem = items.map((item) => [...new Set(fields.getNames(item))]);
  const keywordsByItem = items.map((item) => fields.getKeywords?.(item) ?? '');
  const wordsByText = tokenizeTexts([...namesByItem.flat(), ...keywordsByItem]);
  const getWords = (text: string): string[] => wordsByText.get(text) ?? [];

  const entries = items.map((item, index) => ({
    item,
    index,
    names: namesByItem[index].map(getWords).flatMap(listSpacingVariants),
    boost: fields.getBoost?.(item) ?? 0,
  }));
  return {
    entries,
    names: createInvertedIndex(entries.map(({ names }) => names.flat())),
    keywords: createInvertedIndex(keywordsByItem.map(getWords)),
  };
}

/** Returns the best score of `term` for each entry, by entry index. */
function scoreTerm(
  { entries, names, keywords }: SearchIndex<unknown>,
  term: string,
  variants: ReadonlySet<string>
): Float32Array {
  const scores = new Float32Array(entries.length).fill(SCORES.none);
  function raiseScores(indexes: number[], score: number): void {
    for (const index of indexes) scores[index] = Math.max(scores[index], score);
  }

  for (const variant of variants) {
    raiseScores(names.findByPrefix(variant), SCORES.prefix);
    raiseScores(keywords.findByPrefix(variant), SCORES.keyword);
  }
  // Icelandic names are compounds, so "foss" must match "Gullfoss".
  for (const variant of listExactVariants(term)) {
    if (variant.length >= MIN_INFIX_LENGTH) raiseScores(names.findByInfix(variant), SCORES.infix);
  }
  return scores;
}

function findMatches<T>(
  searchIndex: SearchIndex<T>,
  candidates: readonly Entry<T>[],
  terms: readonly string[],
  mode: 'exact' | 'fuzzy'
): Match<T>[] {
  if (candidates.length === 0) return [];
  const variantsByTerm = terms.map(mode === 'exact' ? listExactVariants : listFuzzyVariants);
  const scoresByTerm = terms.map((term, index) =>
    scoreTerm(searchIndex, term, variantsByTerm[index])
  );
  const baseScore = mode === 'exact' ? 0 : SCORES.fuzzy;

  function isFullMatch(words: string[]): boolean {
    return (
      words.length === terms.length && words.every((word, index) => variantsByTerm[index].has(word))
    );
  }

  let entries = candidates;
  for (const scores of scoresByTerm) {
    entries = entries.filter(({ index }) => scores[index] !== SCORES.none);
  }
  return entries.map((entry) => {
    const termScore =
      scoresByTerm.reduce((sum, scores) => sum + scores[entry.index], 0) / terms.length;
    const nameScore = entry.names.some(isFullMatch) ? SCORES.fullName : 0;
    return { entry, score: baseScore + entry.boost + termScore + nameScore };
  });
}

/**
 * Indexes `items`. Every term of a query must match, in any order. A fuzzy match is returned only
 * if its boost exceeds that of every exact match.
 */
export function createSearch<T>(items: readonly T[], fields: SearchFields<T>): Search<T> {
  const searchIndex = buildIndex(items, fields);

  return (query, { isIncluded, getTieBreaker } = {}) => {
    const terms = fold(query.trim().slice(0, MAX_QUERY_LENGTH)).match(/\S+/g);
    if (!terms) return [];
    const candidates = searchIndex.entries.filter(({ item }) => isIncluded?.(item) ?? true);

    const exactMatches = listSpacingVariants(terms).flatMap((variant) =>
      findMatches(searchIndex, candidates, variant, 'exact')
    );
    const maxBoost = exactMatches.reduce((max, { entry }) => Math.max(max, entry.boost), -1);
    const fuzzyCandidates = candidates.filter(({ boost }) => boost > maxBoost);

    const rankedItems = exactMatches
      .concat(findMatches(searchIndex, fuzzyCandidates, terms, 'fuzzy'))
      .map(({ entry: { item }, score }) => ({
        item,
        score,
        tieBreaker: getTieBreaker?.(item) ?? 0,
      }))
      .sort((left, right) => right.score - left.score || left.tieBreaker - right.tieBreaker)
      .map(({ item }) => item);
    return [...new Set(rankedItems)];
  };
}
