import type { Fix } from '@varda/core/position/fix';
import type { SafetyStatus } from '@varda/core/tracking/safety-trip';
import { and, eq, gt, isNull, lt, lte, min, or, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { buildIdCondition } from '../db/batches.ts';
import type { Db } from '../db/connect.ts';
import { safetyActions, safetyTrips, type SafetyTripRow } from './tracking.tables.ts';

const IS_OPEN = isNull(safetyTrips.endedAt);

export function toFixColumns({ lat, lng, accuracyM, fixAt }: Fix): Partial<SafetyTripRow> {
  return { lastLat: lat, lastLng: lng, lastAccuracyM: accuracyM, lastFixAt: new Date(fixAt) };
}

/** Returns undefined if the id exists or the user already has an open trip. */
export async function insertTrip(
  db: Db,
  trip: typeof safetyTrips.$inferInsert
): Promise<SafetyTripRow | undefined> {
  const [row] = await db.insert(safetyTrips).values(trip).onConflictDoNothing().returning();
  return row;
}

export async function findTrip(db: Db, id: string): Promise<SafetyTripRow | undefined> {
  const [row] = await db.select().from(safetyTrips).where(eq(safetyTrips.id, id));
  return row;
}

export async function hasOpenTrip(db: Db, userId: string): Promise<boolean> {
  return (await db.$count(safetyTrips, and(eq(safetyTrips.userId, userId), IS_OPEN))) > 0;
}

/** For each traveller, the latest trip that involves `userId` and is open or ended after `cutoff`. */
export function findRecentTrips(db: Db, userId: string, cutoff: Date): Promise<SafetyTripRow[]> {
  return db
    .selectDistinctOn([safetyTrips.userId])
    .from(safetyTrips)
    .where(
      and(
        or(eq(safetyTrips.userId, userId), eq(safetyTrips.contactUserId, userId)),
        or(IS_OPEN, gt(safetyTrips.endedAt, cutoff))
      )
    )
    .orderBy(safetyTrips.userId, sql`${safetyTrips.endedAt} desc nulls first`);
}

function lockTrips(db: Db, condition: SQL | undefined): Promise<SafetyTripRow[]> {
  return db.select().from(safetyTrips).where(condition).orderBy(safetyTrips.id).for('update');
}

export async function lockTrip(db: Db, id: string): Promise<SafetyTripRow | undefined> {
  const [row] = await lockTrips(db, eq(safetyTrips.id, id));
  return row;
}

export async function lockOpenTrip(db: Db, userId: string): Promise<SafetyTripRow | undefined> {
  const [row] = await lockTrips(db, and(eq(safetyTrips.userId, userId), IS_OPEN));
  return row;
}

/** Locks the open trips in which every one of `userIds` is the traveller or the contact. */
export function lockOpenTripsInvolving(db: Db, userIds: string[]): Promise<SafetyTripRow[]> {
  const conditions = userIds.map((userId) =>
    or(eq(safetyTrips.userId, userId), eq(safetyTrips.contactUserId, userId))
  );
  return lockTrips(db, and(IS_OPEN, ...conditions));
}

function updateTrips(
  db: Db,
  condition: SQL,
  changes: PgUpdateSetSource<typeof safetyTrips>
): Promise<SafetyTripRow[]> {
  return db
    .update(safetyTrips)
    .set({ ...changes, revision: sql`${safetyTrips.revision} + 1` })
    .where(condition)
    .returning();
}

export async function updateTrip(
  db: Db,
  id: string,
  changes: Partial<SafetyTripRow>
): Promise<SafetyTripRow> {
  const [row] = await updateTrips(db, eq(safetyTrips.id, id), changes);
  return row;
}

/** Returns the earliest deadline first. */
export async function findDueTripIds(db: Db, now: Date): Promise<string[]> {
  const rows = await db
    .select({ id: safetyTrips.id })
    .from(safetyTrips)
    .where(lte(safetyTrips.dueAt, now))
    .orderBy(safetyTrips.dueAt);
  return rows.map((row) => row.id);
}

/** Skips locked rows, so that one stuck transaction cannot delay the other alarms. */
function buildDueCondition(db: Db, tripIds: string[], status: SafetyStatus, now: Date): SQL {
  const isDue = and(eq(safetyTrips.status, status), lte(safetyTrips.dueAt, now));
  const dueIds = db
    .select({ id: safetyTrips.id })
    .from(safetyTrips)
    // `is true` rules out the index on due_at, with which each batch would scan all due trips.
    .where(and(buildIdCondition(safetyTrips.id, tripIds), sql`${isDue} is true`))
    .for('update', { skipLocked: true });
  return sql`${safetyTrips.id} = any(array${dueIds})`;
}

export function markDueTripsOverdue(
  db: Db,
  tripIds: string[],
  now: Date
): Promise<SafetyTripRow[]> {
  return updateTrips(db, buildDueCondition(db, tripIds, 'active', now), {
    status: 'overdue',
    dueAt: sql`${safetyTrips.alertAt}`,
  });
}

/** A trip without a contact stays overdue, because nobody is alerted. */
export function markDueTripsAlerted(
  db: Db,
  tripIds: string[],
  now: Date
): Promise<SafetyTripRow[]> {
  return updateTrips(db, buildDueCondition(db, tripIds, 'overdue', now), {
    status: sql`case when ${safetyTrips.contactUserId} is null then 'overdue' else 'alerted' end`,
    dueAt: null,
  });
}

export async function findNextDueAt(db: Db): Promise<Date | null> {
  const [{ dueAt }] = await db.select({ dueAt: min(safetyTrips.dueAt) }).from(safetyTrips);
  return dueAt;
}

/** Returns false if `actionId` was already recorded for the trip. */
export async function recordAction(db: Db, tripId: string, actionId: string): Promise<boolean> {
  const result = await db.insert(safetyActions).values({ tripId, actionId }).onConflictDoNothing();
  return result.rowCount === 1;
}

export async function deleteOldTrips(
  db: Db,
  endedBefore: Date,
  alertedBefore: Date
): Promise<void> {
  const isAbandoned = and(
    IS_OPEN,
    isNull(safetyTrips.dueAt),
    lt(safetyTrips.alertAt, alertedBefore)
  );
  await db.delete(safetyTrips).where(or(lt(safetyTrips.endedAt, endedBefore), isAbandoned));
}
