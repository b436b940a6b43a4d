/** Returns the uppercase first characters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, so a surrogate pair stays intact.
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
