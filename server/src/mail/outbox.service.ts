import { calculateBackoffMs } from '@varda/core/backoff';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { wakeSweep, type Sweep } from '../jobs/sweeps.ts';
import {
  deleteMailsCreatedBefore,
  deleteThreadUpTo,
  findDueThreadKeys,
  findThreadMails,
  insertMails,
  scheduleRetry,
  type OutgoingMail,
  type QueuedMail,
} from './outbox.repo.ts';

const CONCURRENT_THREADS = 8;
const BACKOFF = { firstDelayMs: 5 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };
const RETENTION_MS = 7 * DAY_MS;

/** Queues mails in the caller's transaction. They are retried until accepted, for seven days. */
export async function queueMails(db: Db, mails: OutgoingMail[], now: Date): Promise<void> {
  if (mails.length === 0) return;
  await insertMails(db, mails, now);
}

/** Call it after the commit: the job row is shared, so a transaction must not hold its lock. */
export function wakeOutbox(db: Db): Promise<void> {
  return wakeSweep(db, outboxSweep.name);
}

async function sendMail(context: Context, mail: QueuedMail): Promise<void> {
  const { db, mailer, settings, clock, log } = context;
  const { to, subject, text, attemptCount } = mail;
  const messageId = `<${mail.messageId}@${new URL(settings.PUBLIC_URL).hostname}>`;
  try {
    await mailer.send({ to, subject, text, messageId });
  } catch (err) {
    log.warn({ err, messageId, attemptCount }, 'mail delivery failed');
    const delayMs = calculateBackoffMs(attemptCount, BACKOFF);
    await scheduleRetry(db, mail, new Date(clock.now().getTime() + delayMs));
    return wakeSweep(db, outboxSweep.name, delayMs);
  }
  // An earlier mail that still fails is obsolete now, and must not arrive after this one.
  await deleteThreadUpTo(db, mail);
}

async function sendThread(context: Context, threadKey: string): Promise<void> {
  for (const mail of await findThreadMails(context.db, threadKey)) await sendMail(context, mail);
}

export const outboxSweep: Sweep = {
  name: 'send_mails',
  everyMinutes: 1,
  async run(context, now) {
    const { db, log } = context;
    for (;;) {
      const threadKeys = await findDueThreadKeys(db, now, CONCURRENT_THREADS);
      if (threadKeys.length === 0) break;
      // allSettled keeps the sweep's lock until every send has finished.
      const sends = threadKeys.map((threadKey) => sendThread(context, threadKey));
      await Promise.allSettled(sends);
      await Promise.all(sends);
    }
    const mailCount = await deleteMailsCreatedBefore(db, new Date(now.getTime() - RETENTION_MS));
    if (mailCount > 0) log.error({ mailCount }, 'undeliverable mails expired');
  },
};
