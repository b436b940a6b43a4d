/** Control and format characters and unpaired surrogates, except tab, newline and emoji joiners. */
const INVISIBLE_CHARACTERS =
  /(?![\t\n]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]|\u034f/gu;

/** Returns at most `maxLength` characters that PostgreSQL can store, with normalized whitespace. */
export function cleanText(text: string, maxLength: number): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .slice(0, maxLength)
    .replace(/\p{Cs}$/u, '')
    .trim();
}

/** Like `cleanText`, for a single line. Returns null if no text remains. */
export function cleanLine(text: string | null | undefined, maxLength: number): string | null {
  return cleanText((text ?? '').replace(/\s+/g, ' '), maxLength) || null;
}
