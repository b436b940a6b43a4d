import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

/** The live `rating` rows of `sync_records`, written by the trigger in 0002_sync.sql. */
export const ratings = pgTable(
  'ratings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    placeId: text().notNull(),
    stars: smallint().notNull(),
    comment: text().notNull(),
    recommend: boolean().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** Set by a curator. A trigger blanks `comment` whenever it equals this text. */
    removedComment: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.placeId] }),
    index('ratings_place')
      .on(table.placeId, table.updatedAt, table.userId)
      .where(sql`${table.recommend} or ${table.comment} <> ''`),
  ]
);

/** Anonymous counts per place, written by the triggers in 0003_ratings.sql. */
export const ratingTotals = pgTable('rating_totals', {
  placeId: text().primaryKey(),
  /** The number of ratings with 1, 2, 3, 4 and 5 stars. */
  starCounts: integer().array().notNull(),
  ratingSum: integer().notNull(),
  ratingCount: integer().notNull(),
  recommendCount: integer().notNull(),
});
