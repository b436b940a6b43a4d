import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    addresseeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'accepted', 'declined'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('friendships_pair').on(
      sql`least(${table.requesterId}, ${table.addresseeId})`,
      sql`greatest(${table.requesterId}, ${table.addresseeId})`
    ),
    index('friendships_requester').on(table.requesterId),
    index('friendships_addressee').on(table.addresseeId),
  ]
);

export type FriendshipRow = typeof friendships.$inferSelect;

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index('blocks_blocked_user').on(table.blockedUserId),
  ]
);

export const inviteCodes = pgTable('invite_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  code: text().notNull().unique(),
});

/**
 * Every word rotation of `users.search_name`: "anna berg" and "berg anna". Only the trigger in
 * 0005_friends.sql writes it.
 */
export const userSearchKeys = pgTable(
  'user_search_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
  },
  (table) => [
    index('user_search_keys_user').on(table.userId),
    // In the "C" collation, the keys with a common prefix are a contiguous index range.
    index('user_search_keys_key').on(sql`${table.key} collate "C"`, table.userId),
  ]
);
