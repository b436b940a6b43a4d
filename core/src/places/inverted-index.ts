/** Maps words to the indexes of the documents that contain them. Results may hold duplicates. */
export interface InvertedIndex {
  findByPrefix(prefix: string): number[];
  findByInfix(infix: string): number[];
}

/** Binary search for the index of the first word that is not less than `target`. */
function findLowerBound(sortedWords: readonly string[], target: string): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedWords[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Each document is an array of words. */
export function createInvertedIndex(documents: readonly (readonly string[])[]): InvertedIndex {
  const postingsByWord = new Map<string, number[]>();
  documents.forEach((words, documentIndex) => {
    for (const word of words) {
      const postings = postingsByWord.get(word);
      if (postings) postings.push(documentIndex);
      else postingsByWord.set(word, [documentIndex]);
    }
  });
  const sortedWords = [...postingsByWord.keys()].sort();

  function getPostings(word: string): number[] {
    return postingsByWord.get(word) ?? [];
  }

  return {
    findByPrefix(prefix) {
      const start = findLowerBound(sortedWords, prefix);
      let end = start;
      while (sortedWords[end]?.startsWith(prefix)) end++;
      return end === start ? [] : sortedWords.slice(start, end).flatMap(getPostings);
    },
    findByInfix: (infix) => sortedWords.filter((word) => word.includes(infix)).flatMap(getPostings),
  };
}
