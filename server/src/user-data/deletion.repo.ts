import { eq, lte, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import { sessions } from '../auth/auth.tables.ts';
import type { Db } from '../db/connect.ts';
import { syncHeads } from '../sync/sync.tables.ts';
import { deletedSessions } from './user-data.tables.ts';

/** Serializes deletions until commit. Two that queue pushes for each other would deadlock. */
export async function lockDeletions(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('delete_account'))`);
}

export async function lockSyncHead(db: Db, userId: string): Promise<void> {
  await db.select().from(syncHeads).where(eq(syncHeads.userId, userId)).for('update');
}

export async function recordDeletedSessions(db: Db, userId: string): Promise<void> {
  const userSessions = db
    .select({ sessionKey: sessions.token, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await db.insert(deletedSessions).select(userSessions).onConflictDoNothing();
}

/** Foreign keys cascade the deletion to every table with the user's data. */
export async function deleteUser(db: Db, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}

export async function isDeletedSession(db: Db, sessionKey: string): Promise<boolean> {
  return (await db.$count(deletedSessions, eq(deletedSessions.sessionKey, sessionKey))) > 0;
}

export async function pruneDeletedSessions(db: Db, now: Date): Promise<void> {
  await db.delete(deletedSessions).where(lte(deletedSessions.expiresAt, now));
}
