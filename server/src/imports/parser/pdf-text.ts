import { getDocumentProxy } from 'unpdf';
import { cleanText } from '../clean-text.ts';

const MAX_PAGE_COUNT = 10;
const MAX_PDF_TEXT_LENGTH = 50_000;

/** Rejects for a corrupt or password-protected file. A scanned page has no text. */
export async function extractPdfText(content: Uint8Array): Promise<string> {
  const document = await getDocumentProxy(content, { verbosity: 0 });
  try {
    let text = '';
    for (
      let pageNumber = 1;
      pageNumber <= Math.min(document.numPages, MAX_PAGE_COUNT);
      pageNumber++
    ) {
      const page = await document.getPage(pageNumber);
      for (const item of (await page.getTextContent()).items) {
        if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
      }
      text += '\n\n';
    }
    return cleanText(text, MAX_PDF_TEXT_LENGTH);
  } finally {
    await document.loadingTask.destroy();
  }
}
