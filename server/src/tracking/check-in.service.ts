import type { Fix } from '@varda/core/position/fix';
import { detectTransition } from '@varda/core/tracking/arrival';
import {
  calculateAlertAt,
  calculateExtendedArrival,
  calculateOverdueAt,
  canExtend,
  isExtensionExpired,
} from '@varda/core/tracking/deadlines';
import {
  isOpen,
  type ActionRequest,
  type SafetyAction,
  type SafetyTrip,
} from '@varda/core/tracking/safety-trip';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { Refusal } from '../http/refusal.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { sendTripEvents, withdrawTripPushes, type TripEvent } from './notifications.ts';
import {
  hasOpenTrip,
  lockOpenTrip,
  recordAction,
  toFixColumns,
  updateTrip,
} from './tracking.repo.ts';
import { loadTripResponse, lockOwnTrip } from './tracking.service.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

interface CheckIn {
  action: SafetyAction | 'auto_arrive';
  checkedInAt: Date;
}

function getCheckInChanges(
  trip: SafetyTripRow,
  action: CheckIn['action'],
  now: Date
): Partial<SafetyTripRow> {
  if (action !== 'extend') {
    return {
      status: action === 'cancel' ? 'cancelled' : 'arrived',
      arrivedAutomatically: action === 'auto_arrive',
      dueAt: null,
      endedAt: now,
    };
  }
  const expectedArrival = calculateExtendedArrival(trip.expectedArrival, now);
  if (!canExtend(trip.expectedArrival, now)) {
    const message = `expectedArrival ${expectedArrival.toISOString()} is more than 48 hours ahead`;
    throw new Refusal(422, 'expected_arrival_out_of_range', message);
  }
  return {
    status: 'active',
    expectedArrival,
    dueAt: calculateOverdueAt(expectedArrival),
    alertAt: calculateAlertAt(expectedArrival, now),
  };
}

/** `openTrip` must be locked. */
async function applyCheckIn(
  db: Db,
  openTrip: SafetyTripRow,
  { action, checkedInAt }: CheckIn,
  now: Date
): Promise<SafetyTripRow> {
  const trip = await updateTrip(db, openTrip.id, getCheckInChanges(openTrip, action, now));
  const events: TripEvent[] = [];

  if (openTrip.status === 'alerted') {
    await withdrawTripPushes(db, trip, ['safety_alert', 'safety_contact_notified'], now);
    events.push({ trip, kind: 'safety_all_clear', action, checkedInAt: checkedInAt.toISOString() });
  } else if (!isOpen(trip)) {
    events.push({ trip, kind: 'safety_ended', hasArrived: trip.status === 'arrived' });
  }
  if (action === 'auto_arrive') events.push({ trip, kind: 'safety_arrived' });
  if (openTrip.status !== 'active') await withdrawTripPushes(db, trip, ['safety_overdue'], now);
  if (!isOpen(trip) && !trip.contactUserId) {
    await withdrawTripPushes(db, trip, ['safety_contact_lost'], now);
  }

  await sendTripEvents(db, events, now);
  return trip;
}

/** Applies each `actionId` once. On an ended trip it changes nothing and returns the trip. */
export async function checkIn(
  { db, clock }: Context,
  userId: string,
  tripId: string,
  action: SafetyAction,
  { actionId, tappedAt, automatic }: ActionRequest
): Promise<SafetyTrip> {
  const updatedTrip = await db.transaction(async (tx) => {
    const trip = await lockOwnTrip(tx, userId, tripId);
    if (!isOpen(trip) || !(await recordAction(tx, tripId, actionId))) return trip;

    const now = clock.now();
    const tappedAtMs = Math.max(Date.parse(tappedAt), trip.startedAt.getTime());
    const checkedInAt = new Date(Math.min(tappedAtMs, now.getTime()));
    // An extension that ran out while queued offline is no evidence that the traveller is safe.
    // It keeps the status, and only moves the time that further queued extensions add to.
    if (action === 'extend' && isExtensionExpired(trip.expectedArrival, checkedInAt, now)) {
      const expectedArrival = calculateExtendedArrival(trip.expectedArrival, checkedInAt);
      return updateTrip(tx, tripId, { expectedArrival });
    }

    const appliedAction = action === 'arrive' && automatic ? 'auto_arrive' : action;
    return applyCheckIn(tx, trip, { action: appliedAction, checkedInAt }, now);
  });
  await wakeOutbox(db);
  return loadTripResponse(db, updatedTrip, userId);
}

export async function applyFixToOpenTrip(
  context: Context,
  userId: string,
  fix: Fix
): Promise<void> {
  const { db, clock } = context;
  if (!(await hasOpenTrip(db, userId))) return;

  const hasArrived = await db.transaction(async (tx) => {
    const openTrip = await lockOpenTrip(tx, userId);
    if (!openTrip) return false;
    const fixAt = new Date(fix.fixAt);
    const transition = detectTransition(fix, openTrip);
    const isLatest = openTrip.lastFixAt === null || openTrip.lastFixAt <= fixAt;
    const trip = await updateTrip(tx, openTrip.id, {
      ...(isLatest && toFixColumns(fix)),
      ...(transition === 'departure' && { departedAt: fixAt }),
    });
    if (transition !== 'arrival') return false;
    await applyCheckIn(tx, trip, { action: 'auto_arrive', checkedInAt: fixAt }, clock.now());
    return true;
  });
  if (hasArrived) await wakeOutbox(db);
}
