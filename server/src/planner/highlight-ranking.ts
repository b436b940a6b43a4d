// An insertion sort. The route search ranks thousands of short, partly sorted lists, for which
// `Array.prototype.sort` with a comparator is slower.

/** Parallel arrays, by descending score. Equal scores keep their order of insertion. */
interface HighlightRanking {
  sightIndexes: number[];
  scores: number[];
}

export function createRanking(): HighlightRanking {
  return { sightIndexes: [], scores: [] };
}

export function insertByScore(
  { sightIndexes, scores }: HighlightRanking,
  sightIndex: number,
  score: number
): void {
  let index = scores.length;
  while (index > 0 && scores[index - 1] < score) {
    scores[index] = scores[index - 1];
    sightIndexes[index] = sightIndexes[index - 1];
    index--;
  }
  scores[index] = score;
  sightIndexes[index] = sightIndex;
}
