import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
