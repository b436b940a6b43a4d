import { and, desc, eq } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import type { Db } from '../db/connect.ts';
import { isBeforeKeyset } from '../db/keyset.ts';
import { buildNotBlockedCondition } from '../friends/blocks.repo.ts';
import type { PageRange } from '../http/pagination.ts';
import { media } from '../media/media.tables.ts';
import { userPhotos } from './photos.tables.ts';

export type PhotoRow = typeof userPhotos.$inferSelect;

export interface AuthoredPhoto {
  photo: PhotoRow;
  displayName: string;
}

/** Lists photos newest first. `viewerId` is '' for a guest. */
export function listPhotos(
  db: Db,
  viewerId: string,
  placeId: string,
  { before, limit }: PageRange
): Promise<AuthoredPhoto[]> {
  return db
    .select({ photo: userPhotos, displayName: users.displayName })
    .from(userPhotos)
    .innerJoin(users, eq(users.id, userPhotos.userId))
    .where(
      and(
        eq(userPhotos.placeId, placeId),
        viewerId ? buildNotBlockedCondition(viewerId, userPhotos.userId) : undefined,
        isBeforeKeyset(userPhotos.createdAt, userPhotos.id, before)
      )
    )
    .orderBy(desc(userPhotos.createdAt), desc(userPhotos.id))
    .limit(limit);
}

/** Serializes the user's photo inserts until the transaction ends, and returns the display name. */
export async function lockAuthor(db: Db, userId: string): Promise<string | undefined> {
  const [row] = await db
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return row?.displayName;
}

export function listOwnPhotos(db: Db, userId: string, placeId: string): Promise<PhotoRow[]> {
  return db
    .select()
    .from(userPhotos)
    .where(and(eq(userPhotos.userId, userId), eq(userPhotos.placeId, placeId)));
}

/** Resolves with undefined if `mediaId` already belongs to a photo. */
export async function insertPhoto(
  db: Db,
  values: Omit<PhotoRow, 'id'>
): Promise<PhotoRow | undefined> {
  const [row] = await db.insert(userPhotos).values(values).onConflictDoNothing().returning();
  return row;
}

export async function findPhoto(db: Db, id: string): Promise<PhotoRow | undefined> {
  const [row] = await db.select().from(userPhotos).where(eq(userPhotos.id, id));
  return row;
}

/** `placeId` is null for an upload that was never added to a place. */
export function listPublicUploads(
  db: Db,
  userId: string
): Promise<{ mediaId: string; placeId: string | null; createdAt: Date }[]> {
  return db
    .select({ mediaId: media.id, placeId: userPhotos.placeId, createdAt: media.createdAt })
    .from(media)
    .leftJoin(userPhotos, eq(userPhotos.mediaId, media.id))
    .where(and(eq(media.userId, userId), eq(media.isPrivate, false)))
    .orderBy(media.createdAt);
}
