import { bigserial, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

/** Mails that the SMTP server has not accepted yet. */
export const mailOutbox = pgTable(
  'mail_outbox',
  {
    sequence: bigserial({ mode: 'number' }).primaryKey(),
    messageId: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The other user whose data is in `text`. */
    senderId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Mails with the same key are never delivered out of order. */
    threadKey: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    isUrgent: boolean().notNull(),
    attemptCount: integer().notNull().default(0),
    /** Null until the first failure. */
    retryAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('mail_outbox_thread').on(table.threadKey),
    index('mail_outbox_user').on(table.userId),
    index('mail_outbox_sender').on(table.senderId),
    index('mail_outbox_priority').on(
      table.isUrgent.desc().nullsFirst(),
      table.attemptCount,
      table.sequence
    ),
  ]
);
