import { and, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { placeShares, type PlaceShareRow } from './feed.tables.ts';

export async function findShare(db: Db, shareId: string): Promise<PlaceShareRow | undefined> {
  const [row] = await db.select().from(placeShares).where(eq(placeShares.id, shareId));
  return row;
}

/** Returns undefined if `share.id` already exists. */
export async function insertShare(
  db: Db,
  share: typeof placeShares.$inferInsert
): Promise<PlaceShareRow | undefined> {
  const [row] = await db.insert(placeShares).values(share).onConflictDoNothing().returning();
  return row;
}

/** Returns the shares that the user sent or received, oldest first. */
export function findUserShares(db: Db, userId: string): Promise<PlaceShareRow[]> {
  return db
    .select()
    .from(placeShares)
    .where(or(eq(placeShares.fromUserId, userId), eq(placeShares.toUserId, userId)))
    .orderBy(placeShares.createdAt, placeShares.id);
}

/** Deletes the shares in both directions, and returns them. */
export function deleteSharesBetween(db: Db, userIds: [string, string]): Promise<PlaceShareRow[]> {
  return db
    .delete(placeShares)
    .where(and(inArray(placeShares.fromUserId, userIds), inArray(placeShares.toUserId, userIds)))
    .returning();
}
