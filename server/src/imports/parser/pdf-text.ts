import { extractText } from 'unpdf';
import { cleanText } from '../clean-text.ts';

const MAX_PAGE_COUNT = 10;
const MAX_PDF_TEXT_LENGTH = 50_000;
const PAGE_NUMBERS = Array.from({ length: MAX_PAGE_COUNT }, (_, index) => index + 1);

/** Rejects for a corrupt or password-protected file. A scanned page has no text. */
export async function extractPdfText(content: Uint8Array): Promise<string> {
  const { text } = await extractText({ data: content, verbosity: 0 }, { pages: PAGE_NUMBERS });
  return cleanText(text.join('\n\n'), MAX_PDF_TEXT_LENGTH);
}
