import type { SocialMethod } from '@varda/core/account/sign-in';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import { createBatchLoader } from '../db/batch-loader.ts';
import type { Db } from '../db/connect.ts';
import { sessions, signInCodes, socialLinks } from './auth.tables.ts';

type SessionRow = Pick<typeof sessions.$inferSelect, 'userId' | 'expiresAt'>;

async function selectSessions(
  pool: Pool,
  sessionKeys: readonly string[]
): Promise<(SessionRow | undefined)[]> {
  // The keys are passed as JSON, because an array parameter is re-planned on every call.
  const { rows } = await pool.query<SessionRow & { token: string }>({
    name: 'select_sessions',
    text: `select token, user_id as "userId", expires_at as "expiresAt"
      from json_array_elements_text($1),
        lateral (select * from sessions where token = value limit 1) as session`,
    values: [JSON.stringify(sessionKeys)],
  });
  const rowsByKey = new Map(rows.map((row) => [row.token, row]));
  return sessionKeys.map((sessionKey) => rowsByKey.get(sessionKey));
}

/** Prepared and batched, because it runs on every authenticated request. */
export const findSession = createBatchLoader(selectSessions);

export async function findUnexpiredSessionKeys(
  db: Db,
  sessionKeys: string[],
  now: Date
): Promise<string[]> {
  const rows = await db
    .select({ sessionKey: sessions.token })
    .from(sessions)
    .where(
      and(sql`${sessions.token} = any(${sql.param(sessionKeys)})`, gt(sessions.expiresAt, now))
    );
  return rows.map((row) => row.sessionKey);
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function updateSessionExpiry(
  db: Db,
  sessionKey: string,
  expiresAt: Date
): Promise<void> {
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.token, sessionKey));
}

export async function deleteSession(db: Db, sessionKey: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token, sessionKey));
}

export async function deleteExpiredSessions(db: Db, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}

export async function deleteExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

export async function findLinkedUserId(
  db: Db,
  method: SocialMethod,
  subject: string
): Promise<string | undefined> {
  const [row] = await db
    .select({ userId: socialLinks.userId })
    .from(socialLinks)
    .where(and(eq(socialLinks.providerId, method), eq(socialLinks.accountId, subject)));
  return row?.userId;
}

export async function insertSocialLink(
  db: Db,
  link: typeof socialLinks.$inferInsert
): Promise<void> {
  await db.insert(socialLinks).values(link).onConflictDoNothing();
}
