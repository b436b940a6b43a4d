import { DAY_MS, MINUTE_MS } from '@varda/core/clock';
import { splitIntoBatches } from '@varda/core/split-into-batches';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { pingDatabase, type Db } from '../db/connect.ts';
import { wakeSweep, type Sweep } from '../jobs/sweeps.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { sendTripEvents, type TripEvent } from './notifications.ts';
import {
  deleteOldTrips,
  findDueTripIds,
  findNextDueAt,
  markDueTripsAlerted,
  markDueTripsOverdue,
} from './tracking.repo.ts';
import type { SafetyTripRow } from './tracking.tables.ts';
import { getLastFixFields } from './trip-response.ts';

const BATCH_SIZE = 500;
/** Node renders one batch's messages while PostgreSQL writes the others. */
const CONCURRENT_BATCHES = 3;
/** A deadline this close gets its own trigger, instead of waiting for the next regular run. */
const WAKE_HORIZON_MS = 2 * MINUTE_MS;
const ENDED_TRIP_RETENTION_MS = 7 * DAY_MS;
const UNANSWERED_TRIP_RETENTION_MS = 30 * DAY_MS;

export function createOverdueEvent(trip: SafetyTripRow): TripEvent {
  return { trip, kind: 'safety_overdue', alertAt: trip.alertAt.toISOString() };
}

function createAlertEvents(trip: SafetyTripRow): TripEvent[] {
  if (trip.status !== 'alerted') return [];
  const { destLat, destLng } = trip;
  return [
    { trip, kind: 'safety_alert', destLat, destLng, ...getLastFixFields(trip) },
    { trip, kind: 'safety_contact_notified' },
  ];
}

/** Status changes and their messages share a transaction. It skips a trip that is no longer due. */
function escalateTrips(db: Db, tripIds: string[], now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const overdueTrips = await markDueTripsOverdue(tx, tripIds, now);
    await sendTripEvents(tx, overdueTrips.map(createOverdueEvent), now);
    const alertedTrips = await markDueTripsAlerted(tx, tripIds, now);
    await sendTripEvents(tx, alertedTrips.flatMap(createAlertEvents), now);
  });
}

/** Bisects a failed batch, so that a failing trip blocks no other. Returns the failed trips' ids. */
async function escalateBatch(context: Context, tripIds: string[], now: Date): Promise<string[]> {
  const { db, log } = context;
  try {
    await escalateTrips(db, tripIds, now);
    return [];
  } catch (err) {
    if (tripIds.length === 1) {
      log.error({ err, tripId: tripIds[0] }, 'safety trip escalation failed');
      return tripIds;
    }
  }
  // Throws during a database outage, in which every half would fail too.
  await pingDatabase(db);
  const failedTripIds: string[] = [];
  for (const half of splitIntoBatches(tripIds, Math.ceil(tripIds.length / 2))) {
    failedTripIds.push(...(await escalateBatch(context, half, now)));
  }
  return failedTripIds;
}

/** Returns the number of trips that failed. They stay due. */
async function escalateDueTrips(context: Context, now: Date): Promise<number> {
  const batches = splitIntoBatches(await findDueTripIds(context.db, now), BATCH_SIZE);
  if (batches.length === 0) return 0;

  const limitConcurrency = pLimit(CONCURRENT_BATCHES);
  // After an error, the batches that have not started are left to the next run.
  const failedTripIdsByBatch = await Promise.all(
    batches.map((tripIds) => limitConcurrency(() => escalateBatch(context, tripIds, now)))
  ).finally(limitConcurrency.clearQueue);
  await wakeOutbox(context.db);
  return failedTripIdsByBatch.flat().length;
}

/** Returns the delay until the next deadline, or undefined if none is within WAKE_HORIZON_MS. */
async function scheduleNextRun({ db, clock }: Context): Promise<number | undefined> {
  const dueAt = await findNextDueAt(db);
  if (!dueAt) return undefined;
  const delayMs = dueAt.getTime() - clock.now().getTime();
  if (delayMs >= WAKE_HORIZON_MS) return undefined;
  // A positive delay is rounded up to the next second, so a locked row causes no busy loop.
  await wakeSweep(db, alarmSweep.name, Math.max(1, delayMs));
  return delayMs;
}

export const alarmSweep: Sweep = {
  name: 'raise_alarms',
  everyMinutes: 1,
  async run(context, now) {
    const failedTripCount = await escalateDueTrips(context, now);
    const nextRunDelayMs = await scheduleNextRun(context);
    // A run that throws is not recorded, so /health reports a trip that keeps failing.
    if (failedTripCount > 0) throw new Error(`escalating ${failedTripCount} safety trips failed`);
    return { nextRunDelayMs };
  },
};

export const oldTripsSweep: Sweep = {
  name: 'delete_old_safety_trips',
  everyMinutes: 30,
  run: ({ db }, now) =>
    deleteOldTrips(
      db,
      new Date(now.getTime() - ENDED_TRIP_RETENTION_MS),
      new Date(now.getTime() - UNANSWERED_TRIP_RETENTION_MS)
    ),
};
