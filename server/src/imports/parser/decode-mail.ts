import type { Booking } from '@varda/core/imports/imported-email';
import { shiftDate, wallDateOf } from '@varda/core/wall-time';
import PostalMime, { type Attachment, type Email } from 'postal-mime';
import { cleanLine, cleanText } from '../clean-text.ts';
import { parseSentAt } from '../dates/resolve-period.ts';
import { MAX_BOOKINGS_PER_MAIL, MAX_SUBJECT_LENGTH, MAX_TEXT_LENGTH } from '../limits.ts';
import { isComplete } from '../normalize-booking.ts';
import { extractBodyText } from './body-text.ts';
import { combineCalendarEvents, readCalendarEvents } from './calendar.ts';
import { createExcerpt } from './excerpt.ts';
import { unwrapForward } from './forward-headers.ts';
import { extractPdfText } from './pdf-text.ts';
import { readSchemaOrgBookings } from './schema-org.ts';

export interface DecodeRequest {
  source: Uint8Array;
  receivedAt: Date;
  includePdfs: boolean;
}

export interface DecodedMessage {
  subject: string;
  sender: string | null;
  sentAt: Date;
  /** The plain text for display. */
  text: string;
  /** The input for the model. */
  excerpt: string;
  /** The bookings in schema.org markup or calendar files. */
  bookings: Booking[];
  hasUnreadableAttachment: boolean;
}

const MIME_LIMITS = { maxNestingDepth: 20, maxPartCount: 200, maxHeadersSize: 256 * 1024 };
const MAX_ATTACHED_MAIL_DEPTH = 3;
const MAX_PDF_COUNT = 5;
const MAX_ADDRESS_LENGTH = 254;
const MIN_SENT_AT = new Date('2000-01-01T00:00:00Z');

const ATTACHMENT_TYPES = {
  mail: { mimeType: /^message\/(rfc822|global)$/, filename: /\.eml$/i },
  calendar: { mimeType: /^(text\/calendar|application\/ics)$/, filename: /\.ics$/i },
  pdf: { mimeType: /^application\/pdf$/, filename: /\.pdf$/i },
  html: { mimeType: /^text\/html$/, filename: /\.html?$/i },
};

/** Matches the file name too, because mail clients often send application/octet-stream. */
function listAttachments(
  emails: readonly Email[],
  type: keyof typeof ATTACHMENT_TYPES
): Uint8Array[] {
  const patterns = ATTACHMENT_TYPES[type];
  const hasType = ({ mimeType, filename }: Attachment): boolean =>
    patterns.mimeType.test(mimeType) || patterns.filename.test(filename ?? '');
  return emails
    .flatMap((email) => email.attachments.filter(hasType))
    .map(({ content }) => new Uint8Array(content as ArrayBuffer));
}

/** Returns one chain per innermost mail: that mail, preceded by the mails that enclose it. */
async function listMailChains(source: Uint8Array, depth = 0): Promise<Email[][]> {
  if (depth > MAX_ATTACHED_MAIL_DEPTH) {
    throw new RangeError(`attached mail depth ${depth} exceeds ${MAX_ATTACHED_MAIL_DEPTH}`);
  }
  const email = await PostalMime.parse(source, { ...MIME_LIMITS, forceRfc822Attachments: true });
  const chains: Email[][] = [];
  for (const attachedMail of listAttachments([email], 'mail')) {
    // One chain above the limit is enough for the caller to reject the mail.
    if (chains.length > MAX_BOOKINGS_PER_MAIL) break;
    chains.push(...(await listMailChains(attachedMail, depth + 1)));
  }
  // Only the first chain includes the enclosing mail, so its content is imported once.
  const [firstChain = [], ...otherChains] = chains;
  return [[email, ...firstChain], ...otherChains];
}

/** Prefers the date in the forward header to the Date header. Never later than `receivedAt`. */
function resolveSentAt(email: Email, forwardDate: string | undefined, receivedAt: Date): Date {
  const headerDate = new Date(email.date ?? receivedAt);
  const sentAt = parseSentAt(forwardDate ?? '', shiftDate(wallDateOf(receivedAt), 1)) ?? headerDate;
  return sentAt >= MIN_SENT_AT && sentAt <= receivedAt ? sentAt : receivedAt;
}

function listFulfilled<T>(results: readonly PromiseSettledResult<T>[]): T[] {
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

async function decodeChain(emails: Email[], request: DecodeRequest): Promise<DecodedMessage> {
  const innermost = emails[emails.length - 1];
  const decoder = new TextDecoder();
  const htmlFiles = listAttachments(emails, 'html').map((file) => ({ html: decoder.decode(file) }));
  const bodies = [...emails, ...htmlFiles];
  const bodyText = bodies.map(extractBodyText).join('\n\n');
  const { body, original } = unwrapForward(bodyText);
  const subject = cleanLine(original.subject ?? innermost.subject, MAX_SUBJECT_LENGTH) ?? '';

  const pdfFiles = listAttachments(emails, 'pdf');
  const pdfTexts = listFulfilled(
    await Promise.allSettled(
      pdfFiles.slice(0, request.includePdfs ? MAX_PDF_COUNT : 0).map(extractPdfText)
    )
  );
  const calendarFiles = listAttachments(emails, 'calendar');
  const calendars = listFulfilled(
    await Promise.allSettled(
      calendarFiles.map(async (file) => readCalendarEvents(decoder.decode(file), subject))
    )
  );

  const reservations = bodies.flatMap(({ html }) => readSchemaOrgBookings(html ?? ''));
  const events = combineCalendarEvents(calendars.flat(), { subject, text: body });
  return {
    subject,
    sender: cleanLine(original.from ?? innermost.from?.address, MAX_ADDRESS_LENGTH),
    sentAt: resolveSentAt(innermost, original.date, request.receivedAt),
    text: cleanText([bodyText, ...pdfTexts].join('\n\n'), MAX_TEXT_LENGTH),
    excerpt: createExcerpt([subject, body, ...pdfTexts].join('\n\n')),
    // A calendar file next to markup describes the same booking with fewer fields.
    bookings: reservations.some(isComplete) || events.length === 0 ? reservations : events,
    hasUnreadableAttachment:
      pdfTexts.length < pdfFiles.length || calendars.length < calendarFiles.length,
  };
}

/**
 * Decodes a MIME message into one message per attached mail, or a single one if it has none. Its
 * cost depends on untrusted input, so the server calls it only through `parser-client.ts`.
 */
export async function decodeMail(request: DecodeRequest): Promise<DecodedMessage[]> {
  const chains = await listMailChains(request.source);
  return Promise.all(chains.map((chain) => decodeChain(chain, request)));
}
