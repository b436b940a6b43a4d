import { eq, inArray, lte, sum } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { media, mediaDeletions } from './media.tables.ts';

export type MediaRow = typeof media.$inferSelect;

export async function insertMedia(db: Db, values: Omit<MediaRow, 'id'>): Promise<string> {
  const [{ id }] = await db.insert(media).values(values).returning({ id: media.id });
  return id;
}

export async function findMedia(db: Db, id: string): Promise<MediaRow | undefined> {
  const [row] = await db.select().from(media).where(eq(media.id, id));
  return row;
}

export async function sumStoredBytes(db: Db, userId: string): Promise<number> {
  const [{ total }] = await db
    .select({ total: sum(media.byteCount) })
    .from(media)
    .where(eq(media.userId, userId));
  return Number(total);
}

export async function clearMediaExpiry(db: Db, id: string): Promise<MediaRow | undefined> {
  const [row] = await db.update(media).set({ expiresAt: null }).where(eq(media.id, id)).returning();
  return row;
}

export async function deleteMediaRow(db: Db, id: string): Promise<void> {
  await db.delete(media).where(eq(media.id, id));
}

export async function deleteExpiredMediaRows(db: Db, now: Date): Promise<void> {
  await db.delete(media).where(lte(media.expiresAt, now));
}

export async function listPendingDeletions(db: Db, limit: number): Promise<string[]> {
  const rows = await db.select().from(mediaDeletions).limit(limit);
  return rows.map(({ mediaId }) => mediaId);
}

export async function completeDeletions(db: Db, mediaIds: string[]): Promise<void> {
  await db.delete(mediaDeletions).where(inArray(mediaDeletions.mediaId, mediaIds));
}
