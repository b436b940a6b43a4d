import { isNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

export const placeShares = pgTable(
  'place_shares',
  {
    id: uuid().primaryKey(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    toUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    placeId: text().notNull(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index('place_shares_sender').on(table.fromUserId),
    index('place_shares_recipient').on(table.toUserId, table.createdAt),
    index('place_shares_unread').on(table.toUserId).where(isNull(table.readAt)),
  ]
);

export type PlaceShareRow = typeof placeShares.$inferSelect;

/**
 * The recommendations that a user has seen. A single timestamp per user would miss a rating that
 * was written offline and synced later.
 */
export const recommendationReads = pgTable(
  'recommendation_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    placeId: text().notNull(),
    readAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.authorId, table.placeId] }),
    index('recommendation_reads_author').on(table.authorId),
  ]
);
