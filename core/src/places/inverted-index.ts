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

/** Every word in `vocabulary` has a space on both sides. `infix` must not be empty. */
function findWordsContaining(vocabulary: string, infix: string): string[] {
  const words: string[] = [];
  let matchIndex = vocabulary.indexOf(infix);
  while (matchIndex !== -1) {
    const wordEnd = vocabulary.indexOf(' ', matchIndex);
    words.push(vocabulary.slice(vocabulary.lastIndexOf(' ', matchIndex) + 1, wordEnd));
    matchIndex = vocabulary.indexOf(infix, wordEnd);
  }
  return words;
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
  // One search through the joined words is faster than one search in each word.
  const vocabulary = ` ${sortedWords.join(' ')} `;

  function collectPostings(words: string[]): number[] {
    const documentIndexes: number[] = [];
    for (const word of words) {
      for (const documentIndex of postingsByWord.get(word) ?? [])
        documentIndexes.push(documentIndex);
    }
    return documentIndexes;
  }

  return {
    findByPrefix(prefix) {
      const start = findLowerBound(sortedWords, prefix);
      let end = start;
      while (sortedWords[end]?.startsWith(prefix)) end++;
      return collectPostings(sortedWords.slice(start, end));
    },
    findByInfix: (infix) => collectPostings(findWordsContaining(vocabulary, infix)),
  };
}
