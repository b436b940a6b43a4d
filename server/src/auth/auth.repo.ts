import type { SocialMethod } from '@varda/core/account/sign-in';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { sessions, signInCodes, socialLinks } from './auth.tables.ts';

type SessionRow = Pick<typeof sessions.$inferSelect, 'userId' | 'expiresAt'>;

interface SessionQuery {
  execute(parameters: { sessionKey: string }): Promise<SessionRow[]>;
}

const sessionQueries = new WeakMap<Db, SessionQuery>();

function prepareSessionQuery(db: Db): SessionQuery {
  const query = db
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.token, sql.placeholder('sessionKey')))
    .prepare('find_session');
  sessionQueries.set(db, query);
  return query;
}

/** Uses a prepared statement, because it runs on every authenticated request. */
export async function findSession(db: Db, sessionKey: string): Promise<SessionRow | undefined> {
  const query = sessionQueries.get(db) ?? prepareSessionQuery(db);
  const [row] = await query.execute({ sessionKey });
  return row;
}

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
