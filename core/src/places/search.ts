import { fold } from '../fold.ts';
import { buildExactPattern, buildFuzzyPattern } from './search-patterns.ts';

export interface SearchFields<T> {
  getNames(item: T): readonly string[];
  /** Text that many items share, such as the town. It ranks below every name match. */
  getKeywords?(item: T): string;
  /** Ranking boost from 0 to 5. */
  getBoost?(item: T): number;
}

export interface SearchOptions<T> {
  /** Restricts the search to the items for which it returns true. */
  isIncluded?(item: T): boolean;
  /** Orders matches with equal scores, ascending. */
  getTieBreaker?(item: T): number;
}

/** Returns the matches by descending score. */
export type Search<T> = (query: string, options?: SearchOptions<T>) => T[];

interface IndexEntry<T> {
  item: T;
  /** The folded names, each enclosed in `NAME_DELIMITER`. */
  names: string;
  keywords: string;
  boost: number;
}

interface Match<T> {
  entry: IndexEntry<T>;
  score: number;
}

const MAX_QUERY_LENGTH = 80;
const MIN_INFIX_LENGTH = 3;

/** Added to an item's boost. */
const SCORES = { fullName: 2.5, prefix: 0, infix: -2, fuzzy: -5, keyword: -8, none: -Infinity };

// `fold` preserves these control characters.
const NAME_DELIMITER = ' \u0001 ';
const ITEM_DELIMITER = '\u0000';

/** One `fold` call on the joined text is several times faster than one call per text. */
function foldTexts(texts: readonly string[]): string[] {
  return fold(texts.join(ITEM_DELIMITER)).split(ITEM_DELIMITER);
}

function buildIndex<T>(items: readonly T[], fields: SearchFields<T>): IndexEntry<T>[] {
  const names = foldTexts(
    items.map((item) => ['', ...new Set(fields.getNames(item)), ''].join(NAME_DELIMITER))
  );
  const keywords = items.map((item) => fields.getKeywords?.(item) ?? '');
  const distinctKeywords = [...new Set(keywords)];
  const foldedKeywords = new Map(
    foldTexts(distinctKeywords).map((folded, index) => [distinctKeywords[index], ` ${folded}`])
  );

  return items.map((item, index) => ({
    item,
    names: names[index],
    keywords: foldedKeywords.get(keywords[index]) ?? '',
    boost: fields.getBoost?.(item) ?? 0,
  }));
}

function createTermScorer(term: string, pattern: string): (entry: IndexEntry<unknown>) => number {
  const prefixRegex = new RegExp(` ${pattern}`);
  // Icelandic names are compounds, so "foss" must match "Gullfoss".
  const infixRegex = term.length >= MIN_INFIX_LENGTH ? new RegExp(buildExactPattern(term)) : null;
  return ({ names, keywords }) => {
    if (prefixRegex.test(names)) return SCORES.prefix;
    if (infixRegex?.test(names)) return SCORES.infix;
    return prefixRegex.test(keywords) ? SCORES.keyword : SCORES.none;
  };
}

function findMatches<T>(
  entries: readonly IndexEntry<T>[],
  terms: readonly string[],
  mode: 'exact' | 'fuzzy'
): Match<T>[] {
  const patterns = terms.map(mode === 'exact' ? buildExactPattern : buildFuzzyPattern);
  const scorers = terms.map((term, index) => createTermScorer(term, patterns[index]));
  const fullNameRegex = new RegExp((NAME_DELIMITER + patterns.join(' ') + NAME_DELIMITER).trim());
  const baseScore = mode === 'exact' ? 0 : SCORES.fuzzy;

  const matches: Match<T>[] = [];
  for (const entry of entries) {
    let score = baseScore + entry.boost;
    for (let index = 0; index < scorers.length && score !== SCORES.none; index++) {
      score += scorers[index](entry);
    }
    if (score === SCORES.none) continue;
    if (fullNameRegex.test(entry.names)) score += SCORES.fullName;
    matches.push({ entry, score });
  }
  return matches;
}

/**
 * Every term of a query must match, in any order. A fuzzy match is returned only if its boost
 * exceeds that of every exact match. The index is built by the first non-empty query.
 */
export function createSearch<T>(items: readonly T[], fields: SearchFields<T>): Search<T> {
  let searchIndex: IndexEntry<T>[] | undefined;

  return (query, { isIncluded, getTieBreaker } = {}) => {
    const terms = fold(query.trim().slice(0, MAX_QUERY_LENGTH)).match(/\S+/g);
    if (!terms) return [];
    searchIndex ??= buildIndex(items, fields);
    const entries = isIncluded ? searchIndex.filter(({ item }) => isIncluded(item)) : searchIndex;

    const exactMatches = findMatches(entries, terms, 'exact');
    const maxBoost = exactMatches.reduce((max, { entry }) => Math.max(max, entry.boost), -1);
    const fuzzyCandidates = entries.filter(({ boost }) => boost > maxBoost);

    return exactMatches
      .concat(findMatches(fuzzyCandidates, terms, 'fuzzy'))
      .map(({ entry: { item }, score }) => ({
        item,
        score,
        tieBreaker: getTieBreaker?.(item) ?? 0,
      }))
      .sort((left, right) => right.score - left.score || left.tieBreaker - right.tieBreaker)
      .map(({ item }) => item);
  };
}
