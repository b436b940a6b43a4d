import { CONFIDENCE_LEVELS, SUBJECT_TYPES } from '@varda/core/identify/identification';
import { LANGUAGES } from '@varda/core/language';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';
import { media } from '../media/media.tables.ts';

/** A row expires with its `media` row. It is saved to the journal if that row has no expiry. */
export const identifications = pgTable(
  'identifications',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Chosen by the client, so it is unique only per user. */
    id: uuid().notNull(),
    mediaId: uuid()
      .notNull()
      .unique('identifications_media_unique')
      .references(() => media.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    scientificName: text(),
    type: text({ enum: SUBJECT_TYPES }).notNull(),
    confidence: text({ enum: CONFIDENCE_LEVELS }).notNull(),
    explanation: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('identifications_user').on(table.userId, table.createdAt, table.id),
  ]
);
