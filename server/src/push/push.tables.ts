import type { PushPayload } from '@varda/core/push/payload';
import { isNotNull } from 'drizzle-orm';
import { bigserial, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

export const pushes = pgTable(
  'pushes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    /** The other user whose data is in `payload`. */
    senderId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    payload: jsonb().$type<PushPayload>().notNull(),
    /** Shared by the rows that one NOTIFY announces. */
    batchId: uuid().notNull(),
    /** For ordering only. It is no cursor, because transactions commit out of sequence. */
    sequence: bigserial({ mode: 'number' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('pushes_sender').on(table.senderId).where(isNotNull(table.senderId)),
  ]
);
