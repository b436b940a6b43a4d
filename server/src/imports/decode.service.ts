import type { Context } from '../context.ts';
import { wakeSweep } from '../jobs/sweeps.ts';
import { cleanText } from './clean-text.ts';
import { extractSweep } from './extract.service.ts';
import { createImportSweep } from './import-sweep.ts';
import { listUndecodedIds } from './imports.repo.ts';
import type { ImportRow } from './imports.tables.ts';
import { MAX_BOOKINGS_PER_MAIL, MAX_TEXT_LENGTH } from './limits.ts';
import { isComplete } from './normalize-booking.ts';
import {
  completeCancellations,
  createFailure,
  storeOutcomes,
  toOutcomes,
  type Outcome,
} from './outcome.service.ts';
import type { DecodedMessage } from './parser/decode-mail.ts';
import { decodeInChildProcess, LIMIT_EXCEEDED } from './parser/parser-client.ts';
import type { ParserResponse } from './parser/parser-process.ts';

/** If the parser exceeds a limit, retries without PDFs so that the mail's body is not lost. */
async function decodeSource(source: Buffer, receivedAt: Date): Promise<ParserResponse> {
  const response = await decodeInChildProcess({ source, receivedAt, includePdfs: true });
  if ('messages' in response || response.errorName !== LIMIT_EXCEEDED) return response;
  return decodeInChildProcess({ source, receivedAt, includePdfs: false });
}

/** A message with a complete booking in its markup is final. Any other is queued for the model. */
async function evaluateMessage(
  { db, clock }: Context,
  userId: string,
  { bookings: markupBookings, ...columns }: DecodedMessage
): Promise<Outcome[]> {
  const bookings = await completeCancellations(db, userId, markupBookings);
  const outcomes: Outcome[] = bookings.some(isComplete)
    ? toOutcomes(bookings, columns.subject)
    : [{ status: 'parsing', parsed: bookings[0] ?? null, modelDueAt: clock.now() }];
  return outcomes.map((outcome) => ({ ...columns, ...outcome }));
}

async function evaluateSource(
  context: Context,
  row: ImportRow,
  source: Buffer
): Promise<Outcome[]> {
  const response = await decodeSource(source, row.receivedAt);
  if ('errorName' in response) {
    context.log.info({ importId: row.id, errorName: response.errorName }, 'mail is not decodable');
    const text = cleanText(source.toString('utf8', 0, MAX_TEXT_LENGTH), MAX_TEXT_LENGTH);
    return [{ ...createFailure('unreadable'), text }];
  }

  const outcomes: Outcome[] = [];
  for (const message of response.messages) {
    outcomes.push(...(await evaluateMessage(context, row.userId, message)));
  }
  return outcomes.length > MAX_BOOKINGS_PER_MAIL
    ? [{ ...createFailure('too_many_bookings'), text: outcomes[0].text }]
    : outcomes;
}

async function decodeImport(context: Context, row: ImportRow): Promise<void> {
  if (!row.source) return;
  const outcomes = await evaluateSource(context, row, row.source);
  await storeOutcomes(context.db, row, outcomes);
  if (outcomes.some(({ modelDueAt }) => modelDueAt)) await wakeSweep(context.db, extractSweep.name);
}

export const decodeSweep = createImportSweep({
  name: 'decode_imports',
  everyMinutes: 1,
  listDueIds: listUndecodedIds,
  processRow: decodeImport,
});
