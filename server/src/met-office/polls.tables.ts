import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

/** The last successful poll of each feed. It is written in the same transaction as the data. */
export const metOfficePolls = pgTable('met_office_polls', {
  feed: text({ enum: ['quakes', 'warnings'] }).primaryKey(),
  fetchedAt: instant().notNull(),
  /** False if part of the reply could not be read. */
  isComplete: boolean().notNull(),
});

export type PollRow = typeof metOfficePolls.$inferSelect;
