import { IMPORT_ERRORS, IMPORT_STATUSES, type Booking } from '@varda/core/imports/imported-email';
import { isNotNull } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** One row per received mail, plus one for each further booking or attached mail in it. */
export const importedEmails = pgTable(
  'imported_emails',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigserial({ mode: 'number' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    receivedAt: instant().notNull(),
    /** When the provider sent the mail. It orders the mails about one booking. */
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
    subject: text().notNull(),
    sender: text(),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    parsed: jsonb().$type<Booking>(),
    error: text({ enum: IMPORT_ERRORS }),
    itemId: uuid(),
    /** The MIME message. Null once it is decoded. */
    source: bytea(),
    text: text().notNull().default(''),
    /** The input for the model. */
    excerpt: text().notNull().default(''),
    hasUnreadableAttachment: boolean().notNull().default(false),
    /** When the next model request is due. Null if none is needed. */
    modelDueAt: instant(),
    modelAttemptCount: integer().notNull().default(0),
  },
  (table) => [
    index('imported_emails_user').on(table.userId, table.sequence),
    index('imported_emails_expiry').on(table.expiresAt),
    index('imported_emails_undecoded')
      .on(table.userId, table.sequence)
      .where(isNotNull(table.source)),
    index('imported_emails_model_due').on(table.modelDueAt).where(isNotNull(table.modelDueAt)),
  ]
);

export type ImportRow = typeof importedEmails.$inferSelect;
export type NewImportRow = typeof importedEmails.$inferInsert;
