import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

/** One row per stored image. It is inserted before its files are written. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** If true, `/media/…` does not serve it. */
    isPrivate: boolean().notNull(),
    /** The total size of all variants. */
    byteCount: integer().notNull(),
    createdAt: instant().notNull(),
    /** Null once it belongs to a place photo or a saved identification. */
    expiresAt: instant(),
  },
  (table) => [
    index('media_user').on(table.userId),
    index('media_expiry').on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ]
);

/** Deleted `media` rows whose files are still to be unlinked. Written by a trigger. */
export const mediaDeletions = pgTable('media_deletions', { mediaId: uuid().primaryKey() });
