import { boolean, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

/** The live `rating` rows of `sync_records`. Only the trigger in 0002_sync.sql writes it. */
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
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.placeId] }),
    index('ratings_place').on(table.placeId, table.updatedAt, table.userId),
  ]
);
