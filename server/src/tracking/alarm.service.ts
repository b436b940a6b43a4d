import { DAY_MS, MINUTE_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { wakeSweep, type Sweep } from '../jobs/sweeps.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { sendTripEvents, type TripEvent } from './notifications.ts';
import {
  deleteOldTrips,
  findNextDueAt,
  markDueTripsAlerted,
  markDueTripsOverdue,
} from './tracking.repo.ts';
import type { SafetyTripRow } from './tracking.tables.ts';
import { getLastFixFields } from './trip-response.ts';

const BATCH_SIZE = 1000;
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

/** Status changes and their messages share a transaction. Returns the number of changes. */
async function escalateDueTrips(db: Db, now: Date): Promise<number> {
  const overdueTrips = await markDueTripsOverdue(db, now, BATCH_SIZE);
  await sendTripEvents(db, overdueTrips.map(createOverdueEvent), now);
  const alertedTrips = await markDueTripsAlerted(db, now, BATCH_SIZE);
  await sendTripEvents(db, alertedTrips.flatMap(createAlertEvents), now);
  return overdueTrips.length + alertedTrips.length;
}

async function scheduleNextRun({ db, clock }: Context): Promise<void> {
  const dueAt = await findNextDueAt(db);
  if (!dueAt) return;
  const delayMs = dueAt.getTime() - clock.now().getTime();
  // A positive delay is rounded up to the next second, so a locked row causes no busy loop.
  if (delayMs < WAKE_HORIZON_MS) await wakeSweep(db, alarmSweep.name, Math.max(1, delayMs));
}

export const alarmSweep: Sweep = {
  name: 'raise_alarms',
  everyMinutes: 1,
  async run(context, now) {
    const { db } = context;
    while ((await db.transaction((tx) => escalateDueTrips(tx, now))) > 0) await wakeOutbox(db);
    await scheduleNextRun(context);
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
