import { calculateAlertAt } from '@varda/core/tracking/deadlines';
import { isOpen, type SafetyTrip } from '@varda/core/tracking/safety-trip';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { lockFriendship } from '../friends/friendships.repo.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { enforceNotificationLimit } from '../limits/limits.service.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { sendDeletionNotices } from './deletion-notices.ts';
import { sendTripEvents, withdrawTripPushes } from './notifications.ts';
import { lockOpenTripsInvolving, lockTrip, updateTrip } from './tracking.repo.ts';
import { loadTripResponse, lockOwnTrip } from './tracking.service.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

export function enforceNoticeLimit(context: Context, userId: string): Promise<void> {
  return enforceNotificationLimit(context, 'safety_notices', userId);
}

export async function requireFriendship(
  db: Db,
  userId: string,
  contactUserId: string
): Promise<void> {
  if (await lockFriendship(db, userId, contactUserId)) return;
  const message = `contactUserId ${contactUserId} is not an accepted friend`;
  throw new Refusal(403, 'contact_not_friend', message);
}

/** Tells the contact of the locked `trip` that no further alarm or all-clear will come. */
async function releaseContact(db: Db, trip: SafetyTripRow, now: Date): Promise<void> {
  await withdrawTripPushes(db, trip, ['safety_started', 'safety_alert'], now);
  const hadAlarm = trip.status === 'alerted';
  await sendTripEvents(db, [{ trip, kind: 'safety_released', hadAlarm }], now);
}

async function removeContacts(db: Db, userIds: string[], now: Date): Promise<void> {
  for (const openTrip of await lockOpenTripsInvolving(db, userIds)) {
    await releaseContact(db, openTrip, now);
    const trip = await updateTrip(db, openTrip.id, {
      contactUserId: null,
      noticeOpenedAt: null,
      status: openTrip.status === 'alerted' ? 'overdue' : openTrip.status,
    });
    await sendTripEvents(db, [{ trip, kind: 'safety_contact_lost' }], now);
  }
}

/** Call it in the transaction that ends a friendship, after deleting or updating its row. */
export function handleFriendshipEnd(
  db: Db,
  userId: string,
  formerFriendId: string,
  now: Date
): Promise<void> {
  return removeContacts(db, [userId, formerFriendId], now);
}

/** Call it in the transaction that deletes an account, between `lockUserFriendships` and the delete. */
export async function handleAccountDeletion(db: Db, userId: string, now: Date): Promise<void> {
  await removeContacts(db, [userId], now);
  await sendDeletionNotices(db, userId, now);
}

export async function changeContact(
  context: Context,
  userId: string,
  tripId: string,
  contactUserId: string
): Promise<SafetyTrip> {
  const { db, clock } = context;
  await enforceNoticeLimit(context, userId);
  const updatedTrip = await db.transaction(async (tx) => {
    // Friendship before trip: the same lock order as in handleFriendshipEnd.
    await requireFriendship(tx, userId, contactUserId);
    const openTrip = await lockOwnTrip(tx, userId, tripId);
    if (openTrip.contactUserId === contactUserId) return openTrip;
    if (!isOpen(openTrip) || openTrip.status === 'alerted') {
      const message = `the contact cannot change while status is ${openTrip.status}`;
      throw new Refusal(409, 'contact_locked', message);
    }

    const now = clock.now();
    const alertAt = calculateAlertAt(openTrip.expectedArrival, now);
    await releaseContact(tx, openTrip, now);
    await withdrawTripPushes(tx, openTrip, ['safety_contact_lost'], now);
    const trip = await updateTrip(tx, tripId, {
      contactUserId,
      noticeOpenedAt: null,
      alertAt,
      dueAt: openTrip.status === 'overdue' ? alertAt : openTrip.dueAt,
    });
    await sendTripEvents(tx, [{ trip, kind: 'safety_started' }], now);
    return trip;
  });
  await wakeOutbox(db);
  return loadTripResponse(db, updatedTrip, userId);
}

/** Records that the contact has opened the trip, and tells the traveller the first time. */
export async function markNoticeOpened(
  { db, clock }: Context,
  userId: string,
  tripId: string
): Promise<SafetyTrip> {
  const updatedTrip = await db.transaction(async (tx) => {
    const watchedTrip = await lockTrip(tx, tripId);
    if (watchedTrip?.contactUserId !== userId) throw notFound('safety trip');
    if (watchedTrip.noticeOpenedAt || !isOpen(watchedTrip)) return watchedTrip;

    const now = clock.now();
    const trip = await updateTrip(tx, tripId, { noticeOpenedAt: now });
    await sendTripEvents(tx, [{ trip, kind: 'safety_notice_opened' }], now);
    return trip;
  });
  return loadTripResponse(db, updatedTrip, userId);
}
