import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

/** The random session keys of deleted accounts, so that each phone can erase its local copy. */
export const deletedSessions = pgTable('deleted_sessions', {
  sessionKey: text().primaryKey(),
  expiresAt: instant().notNull(),
});
