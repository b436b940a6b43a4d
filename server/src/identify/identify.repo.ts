import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { isBeforeKeyset } from '../db/keyset.ts';
import type { PageRange } from '../http/pagination.ts';
import { media } from '../media/media.tables.ts';
import { identifications } from './identify.tables.ts';

type NewIdentification = typeof identifications.$inferSelect;
export type IdentificationRow = NewIdentification & { isSaved: boolean };

const columns = {
  ...getTableColumns(identifications),
  isSaved: isNull(media.expiresAt).mapWith(Boolean),
};

/** Returns false if the user already has an identification with this id. */
export async function insertIdentification(db: Db, values: NewIdentification): Promise<boolean> {
  const { rowCount } = await db.insert(identifications).values(values).onConflictDoNothing();
  return rowCount === 1;
}

export async function findIdentification(
  db: Db,
  userId: string,
  id: string
): Promise<IdentificationRow | undefined> {
  const [row] = await db
    .select(columns)
    .from(identifications)
    .innerJoin(media, eq(media.id, identifications.mediaId))
    .where(and(eq(identifications.userId, userId), eq(identifications.id, id)));
  return row;
}

export function listIdentifications(
  db: Db,
  userId: string,
  { before, limit }: PageRange
): Promise<IdentificationRow[]> {
  const { createdAt, id } = identifications;
  return db
    .select(columns)
    .from(identifications)
    .innerJoin(media, eq(media.id, identifications.mediaId))
    .where(and(eq(identifications.userId, userId), isBeforeKeyset(createdAt, id, before)))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}
