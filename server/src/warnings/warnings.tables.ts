import type { Warning } from '@varda/core/hazards/warning';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** The Met Office's active CAP messages, parsed. */
export const capMessages = pgTable('cap_messages', {
  identifier: text().primaryKey(),
  replacedIdentifiers: text().array().notNull(),
  warnings: jsonb().$type<Warning[]>().notNull(),
});
