import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

export const sweepRuns = pgTable('sweep_runs', {
  name: text().primaryKey(),
  succeededAt: instant().notNull(),
});
