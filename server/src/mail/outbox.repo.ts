import { and, desc, eq, getTableColumns, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { mailOutbox } from './outbox.tables.ts';

export type OutgoingMail = Pick<
  typeof mailOutbox.$inferInsert,
  'userId' | 'senderId' | 'threadKey' | 'subject' | 'text' | 'isUrgent'
>;
export type QueuedMail = typeof mailOutbox.$inferSelect & { to: string };

export async function insertMails(db: Db, mails: OutgoingMail[], now: Date): Promise<void> {
  await db.execute(sql`
    insert into ${mailOutbox} (created_at, user_id, sender_id, thread_key, subject, text, is_urgent)
    select ${now}::timestamptz, mail.* from jsonb_to_recordset(${JSON.stringify(mails)}::jsonb)
      as mail("userId" uuid, "senderId" uuid, "threadKey" text, subject text, text text,
        "isUrgent" boolean)`);
}

/** Returns the threads of up to `limit` due mails, urgent mails first. */
export async function findDueThreadKeys(db: Db, now: Date, limit: number): Promise<string[]> {
  const rows = await db
    .select({ threadKey: mailOutbox.threadKey })
    .from(mailOutbox)
    .where(or(isNull(mailOutbox.retryAt), lte(mailOutbox.retryAt, now)))
    .orderBy(desc(mailOutbox.isUrgent), mailOutbox.attemptCount, mailOutbox.sequence)
    .limit(limit);
  return [...new Set(rows.map((row) => row.threadKey))];
}

export async function findSenderThreadKeys(db: Db, senderId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ threadKey: mailOutbox.threadKey })
    .from(mailOutbox)
    .where(eq(mailOutbox.senderId, senderId));
  return rows.map((row) => row.threadKey);
}

export function findThreadMails(db: Db, threadKey: string): Promise<QueuedMail[]> {
  return db
    .select({ ...getTableColumns(mailOutbox), to: users.email })
    .from(mailOutbox)
    .innerJoin(users, eq(users.id, mailOutbox.userId))
    .where(eq(mailOutbox.threadKey, threadKey))
    .orderBy(mailOutbox.sequence);
}

/** Deletes `mail` and the earlier mails of its thread. */
export async function deleteThreadUpTo(db: Db, mail: QueuedMail): Promise<void> {
  await db
    .delete(mailOutbox)
    .where(and(eq(mailOutbox.threadKey, mail.threadKey), lte(mailOutbox.sequence, mail.sequence)));
}

export async function scheduleRetry(db: Db, mail: QueuedMail, retryAt: Date): Promise<void> {
  await db
    .update(mailOutbox)
    .set({ attemptCount: mail.attemptCount + 1, retryAt })
    .where(eq(mailOutbox.sequence, mail.sequence));
}

/** Returns the number of deleted mails. */
export async function deleteMailsCreatedBefore(db: Db, cutoff: Date): Promise<number> {
  const { rowCount } = await db.delete(mailOutbox).where(lt(mailOutbox.createdAt, cutoff));
  return rowCount ?? 0;
}
