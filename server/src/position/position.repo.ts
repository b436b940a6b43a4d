import type { Fix } from '@varda/core/position/fix';
import { and, eq, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';

/** Does nothing if the stored fix is newer than `fix`. Without `forSharing`, friends never see it. */
export async function updateLastFix(
  db: Db,
  userId: string,
  fix: Fix & { forSharing: boolean }
): Promise<void> {
  const fixAt = new Date(fix.fixAt);
  const sharingSinceAfterFix = sql`case when ${users.sharingSince} is not null
    then greatest(${users.sharingSince}, ${new Date(fixAt.getTime() + 1)}) end`;
  await db
    .update(users)
    .set({
      lastLat: fix.lat,
      lastLng: fix.lng,
      lastAccuracyM: fix.accuracyM,
      lastSeenAt: fixAt,
      ...(!fix.forSharing && { sharingSince: sharingSinceAfterFix }),
    })
    .where(and(eq(users.id, userId), or(isNull(users.lastSeenAt), lte(users.lastSeenAt, fixAt))));
}

export async function clearFixesBefore(db: Db, cutoff: Date): Promise<void> {
  await db
    .update(users)
    .set({ lastLat: null, lastLng: null, lastAccuracyM: null, lastSeenAt: null })
    .where(lt(users.lastSeenAt, cutoff));
}

export async function findLastFix(db: Db, userId: string): Promise<Fix | undefined> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user?.lastSeenAt || user.lastLat === null || user.lastLng === null) return undefined;
  return {
    lat: user.lastLat,
    lng: user.lastLng,
    accuracyM: user.lastAccuracyM ?? 0,
    fixAt: user.lastSeenAt.toISOString(),
  };
}
