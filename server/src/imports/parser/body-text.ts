import { fold } from '@varda/core/fold';
import { compile } from 'html-to-text';
import { cleanText } from '../clean-text.ts';
import { removeUrls } from './excerpt.ts';

const MAX_BODY_LENGTH = 300_000;
/** The plain part counts as a copy of the HTML part up to this share of additional words. */
const MAX_NEW_WORD_SHARE = 0.2;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    ...['tr', 'dt', 'dd', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '', suffix: ' ' },
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

function addsContent(plainText: string, htmlText: string): boolean {
  const htmlWords = new Set(fold(htmlText).split(' '));
  const plainWords = fold(removeUrls(plainText)).split(' ');
  const newWords = plainWords.filter((word) => !htmlWords.has(word));
  return (
    newWords.some((word) => /\d/.test(word)) ||
    newWords.length > plainWords.length * MAX_NEW_WORD_SHARE
  );
}

/** Returns the text of `html`, followed by `text` unless that only repeats it. */
export function extractBodyText({
  html = '',
  text = '',
}: {
  html?: string;
  text?: string;
}): string {
  const htmlText = cleanText(convertHtml(html), MAX_BODY_LENGTH);
  const plainText = cleanText(text, MAX_BODY_LENGTH);
  if (!htmlText) return plainText;
  return addsContent(plainText, htmlText) ? `${htmlText}\n\n${plainText}`.trim() : htmlText;
}
