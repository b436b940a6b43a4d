import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@varda/core/clock';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { sessions } from './auth.tables.ts';

const SESSION_DAYS = 90;

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now().getTime() + SESSION_DAYS * DAY_MS);
  await db.insert(sessions).values({ tokenHash: hash('sha256', token), userId, expiresAt });
  return token;
}

export async function userIdOfToken(
  { db, clock }: Context,
  token: string
): Promise<string | undefined> {
  const [row] = await db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hash('sha256', token)), gt(sessions.expiresAt, clock.now())));
  return row?.userId;
}
