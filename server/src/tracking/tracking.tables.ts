import { SAFETY_STATUSES } from '@varda/core/tracking/safety-trip';
import { isNotNull, isNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/account.tables.ts';
import { instant } from '../db/columns.ts';

export const safetyTrips = pgTable(
  'safety_trips',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // The trip must outlive the contact's account.
    contactUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    noticeOpenedAt: instant(),
    destLat: doublePrecision().notNull(),
    destLng: doublePrecision().notNull(),
    destName: text().notNull(),
    status: text({ enum: SAFETY_STATUSES }).notNull(),
    expectedArrival: instant().notNull(),
    alertAt: instant().notNull(),
    /** When the sweep next changes `status`. Null if it has nothing to do. */
    dueAt: instant(),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastAccuracyM: doublePrecision(),
    lastFixAt: instant(),
    departedAt: instant(),
    arrivedAutomatically: boolean().notNull().default(false),
    /** Incremented by every update. */
    revision: integer().notNull().default(1),
    tappedAt: instant().notNull(),
    /** The earlier of `tappedAt` and `createdAt`. */
    startedAt: instant().notNull(),
    createdAt: instant().notNull(),
    /** Null exactly while the trip is open. */
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex('safety_trips_open').on(table.userId).where(isNull(table.endedAt)),
    index('safety_trips_user').on(table.userId, table.createdAt),
    index('safety_trips_contact').on(table.contactUserId),
    index('safety_trips_due').on(table.dueAt).where(isNotNull(table.dueAt)),
  ]
);

export type SafetyTripRow = typeof safetyTrips.$inferSelect;

/** The ids of processed check-ins, which make a retried request a no-op. */
export const safetyActions = pgTable(
  'safety_actions',
  {
    tripId: uuid()
      .notNull()
      .references(() => safetyTrips.id, { onDelete: 'cascade' }),
    actionId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.actionId] })]
);
