import { and, eq, isNotNull } from 'drizzle-orm';
import { dailyUses } from '../ai/daily-limit.tables.ts';
import { sessions, socialLinks } from '../auth/auth.tables.ts';
import type { Db } from '../db/connect.ts';
import { syncRecords } from '../sync/sync.tables.ts';
import { safetyTrips, type SafetyTripRow } from '../tracking/tracking.tables.ts';

/** Omits the session keys. */
export function findSessionDates(db: Db, userId: string): Promise<object[]> {
  const { createdAt, expiresAt } = sessions;
  return db.select({ createdAt, expiresAt }).from(sessions).where(eq(sessions.userId, userId));
}

export function findSocialLinks(db: Db, userId: string): Promise<object[]> {
  const { providerId, accountId, createdAt } = socialLinks;
  return db
    .select({ providerId, accountId, createdAt })
    .from(socialLinks)
    .where(eq(socialLinks.userId, userId));
}

export async function findSyncedRecords(
  db: Db,
  userId: string,
  kind: typeof syncRecords.$inferSelect.kind
): Promise<unknown[]> {
  const { record, parentId, id } = syncRecords;
  const rows = await db
    .select({ record })
    .from(syncRecords)
    .where(and(eq(syncRecords.userId, userId), eq(syncRecords.kind, kind), isNotNull(record)))
    .orderBy(parentId, id);
  return rows.map((row) => row.record);
}

/** Omits the trips on which the user is the contact, because they are another user's data. */
export function findOwnSafetyTrips(db: Db, userId: string): Promise<SafetyTripRow[]> {
  return db
    .select()
    .from(safetyTrips)
    .where(eq(safetyTrips.userId, userId))
    .orderBy(safetyTrips.createdAt);
}

export function findDailyUses(db: Db, userId: string): Promise<object[]> {
  const { kind, day, count } = dailyUses;
  return db.select({ kind, day, count }).from(dailyUses).where(eq(dailyUses.userId, userId));
}
