import { and, eq, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { appleGrants, type AppleGrant } from './apple-grants.tables.ts';

const NO_RETRY = { attemptCount: 0, retryAt: null };

/** Matches `grant` unless a sign-in has stored a new code since it was read. */
function buildUnchangedCondition(grant: AppleGrant): SQL | undefined {
  return and(
    eq(appleGrants.id, grant.id),
    sql`${appleGrants.encryptedCode} is not distinct from ${grant.encryptedCode}`
  );
}

/** Keeps an existing refresh token, and cancels its pending revocation. */
export async function upsertGrant(
  db: Db,
  grant: Pick<AppleGrant, 'id' | 'userId' | 'clientId' | 'encryptedCode'>
): Promise<void> {
  await db
    .insert(appleGrants)
    .values(grant)
    .onConflictDoUpdate({ target: appleGrants.id, set: { ...grant, ...NO_RETRY } });
}

/** Returns up to `limit` grants that are due for a code exchange or a revocation. */
export function findDueGrants(db: Db, now: Date, limit: number): Promise<AppleGrant[]> {
  const isPending = or(isNotNull(appleGrants.encryptedCode), isNull(appleGrants.userId));
  const isDue = or(isNull(appleGrants.retryAt), lte(appleGrants.retryAt, now));
  return db
    .select()
    .from(appleGrants)
    .where(and(isPending, isDue))
    .orderBy(appleGrants.attemptCount)
    .limit(limit);
}

export async function completeExchange(
  db: Db,
  grant: AppleGrant,
  encryptedRefreshToken: string | null
): Promise<void> {
  await db
    .update(appleGrants)
    .set({ encryptedCode: null, encryptedRefreshToken, ...NO_RETRY })
    .where(buildUnchangedCondition(grant));
}

export async function scheduleGrantRetry(db: Db, grant: AppleGrant, retryAt: Date): Promise<void> {
  await db
    .update(appleGrants)
    .set({ attemptCount: grant.attemptCount + 1, retryAt })
    .where(buildUnchangedCondition(grant));
}

export async function deleteGrant(db: Db, grant: AppleGrant): Promise<void> {
  await db.delete(appleGrants).where(buildUnchangedCondition(grant));
}
