import { boolean, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

export const quakes = pgTable('quakes', {
  /** The Met Office's event id. */
  id: text().primaryKey(),
  time: instant().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  depthKm: doublePrecision(),
  magnitude: doublePrecision().notNull(),
  isReviewed: boolean().notNull(),
  /** False once withdrawn. The row stays, so that a new id for the same quake is recognised. */
  isListed: boolean().notNull(),
  /** The id under which pushes are deduplicated. All ids of one quake share it. */
  alertId: text().notNull(),
  /** True from an insert or revision until the pushes for it have been queued. */
  isAlertPending: boolean().notNull(),
});

export type QuakeRow = typeof quakes.$inferSelect;
