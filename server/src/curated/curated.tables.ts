import { json, pgTable, text } from 'drizzle-orm/pg-core';
import type { BundledRow } from './merge.ts';

/** The last loaded bundle of each curated table: the base of the next three-way merge. */
export const bundles = pgTable('bundles', {
  tableName: text().primaryKey(),
  version: text().notNull(),
  rows: json().$type<BundledRow[]>().notNull(),
});
