import { randomBytes } from 'node:crypto';
import { LANGUAGES } from '@varda/core/language';
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** False if `email` comes only from a Google account that is not authoritative for it. */
  emailVerified: boolean().notNull().default(true),
  displayName: text().notNull().default(''),
  /** The display name, folded for search. */
  searchName: text().notNull().default(''),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  homeCountry: text(),
  /** When location sharing was last turned on; null while it is off. */
  sharingSince: instant(),
  lastLat: doublePrecision(),
  lastLng: doublePrecision(),
  lastAccuracyM: doublePrecision(),
  lastSeenAt: instant(),
  /** The part of the import address before the @. */
  importKey: text()
    .notNull()
    .unique('users_import_key_unique')
    .$defaultFn(() => randomBytes(8).toString('hex')),
  quakeMinMag: doublePrecision().notNull().default(3),
  quakeRadiusKm: integer(),
  quakeAlerts: boolean().notNull().default(true),
  communityAlerts: boolean().notNull().default(true),
  createdAt: instant().notNull(),
  updatedAt: instant(),
  /** Always null. better-auth's schema requires the column. */
  image: text(),
});

export type UserRow = typeof users.$inferSelect;
