const SPELLED_OUT: Record<string, string> = { þ: 'th', ð: 'd', æ: 'ae', ß: 'ss', ø: 'o' };

/**
 * A name as search compares it: lower case, no accents, Icelandic letters spelled out, and single
 * spaces between words. "Þingvellir" becomes "thingvellir".
 */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’´`]/g, '')
    .replace(/[þðæßø]/g, (letter) => SPELLED_OUT[letter])
    .replace(/[\s!-/:-@[-_{-~\u00a1-\u00bf\u2000-\u206f]+/g, ' ')
    .trim();
}
