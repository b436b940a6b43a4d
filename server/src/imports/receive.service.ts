import { wallDateOf } from '@varda/core/wall-time';
import { takeUse } from '../ai/daily-limit.repo.ts';
import type { Context } from '../context.ts';
import { wakeSweep } from '../jobs/sweeps.ts';
import { cleanLine } from './clean-text.ts';
import { decodeSweep } from './decode.service.ts';
import { findRecipient, insertImport, MAIL_USE_KIND } from './imports.repo.ts';
import { MAX_MAILS_PER_DAY, MAX_SUBJECT_LENGTH } from './limits.ts';
import { calculateExpiry } from './retention.ts';

const MAX_HEADER_BYTES = 64 * 1024;
const SUBJECT_HEADER = /^subject:(.{0,1000}(?:\r?\n[ \t].{0,1000}){0,20})/im;

/** An SMTP error reply. The sender retries after a 4xx `responseCode`, and bounces after a 5xx. */
export class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string
  ) {
    super(message);
  }
}

function createDailyLimitError(): SmtpError {
  return new SmtpError(452, `recipient exceeded the limit of ${MAX_MAILS_PER_DAY} mails per day`);
}

/** Returns the id of the user with the import address `address`, in any letter case. */
export async function resolveRecipient(context: Context, address: string): Promise<string> {
  const { db, clock, settings } = context;
  const [, importKey, domain] = /^(.*)@(.*)$/.exec(address.toLowerCase()) ?? [];
  if (domain !== settings.IMPORT_DOMAIN) throw new SmtpError(550, 'relaying is not permitted');
  const recipient = await findRecipient(db, importKey, wallDateOf(clock.now()));
  if (!recipient) throw new SmtpError(550, 'recipient address is unknown');
  if ((recipient.mailCount ?? 0) >= MAX_MAILS_PER_DAY) throw createDailyLimitError();
  return recipient.userId;
}

/** Reads only the Subject header, so that even an undecodable mail is listed by its subject. */
async function readSubject(source: Buffer): Promise<string> {
  const { decodeWords } = await import('postal-mime');
  const [headers] = source.toString('utf8', 0, MAX_HEADER_BYTES).split(/\r?\n\r?\n/, 1);
  const encodedSubject = SUBJECT_HEADER.exec(headers)?.[1] ?? '';
  return cleanLine(decodeWords(encodedSubject), MAX_SUBJECT_LENGTH) ?? '';
}

/** Commits `source` for all of `userIds` or for none. */
export async function storeMail(
  context: Context,
  userIds: string[],
  source: Buffer
): Promise<void> {
  const { db, clock, log } = context;
  const receivedAt = clock.now();
  const subject = await readSubject(source);

  await db.transaction(async (transaction) => {
    // Sorted, so that concurrent transactions lock the counters in the same order.
    for (const userId of [...new Set(userIds)].sort()) {
      const use = { userId, kind: MAIL_USE_KIND, day: wallDateOf(receivedAt) };
      if (!(await takeUse(transaction, use, MAX_MAILS_PER_DAY))) throw createDailyLimitError();
      await insertImport(transaction, {
        userId,
        subject,
        source,
        status: 'received',
        receivedAt,
        sentAt: receivedAt,
        expiresAt: calculateExpiry(receivedAt),
      });
    }
  });
  // The mail is committed, so it must be accepted. The scheduled sweep decodes it in any case.
  await wakeSweep(db, decodeSweep.name).catch((err) =>
    log.warn({ err }, 'waking the decode sweep failed')
  );
}
