import { DAY_MS } from '@varda/core/clock';
import { clampFixTime } from '@varda/core/position/fix';
import { classifyFix, isStartFix } from '@varda/core/tracking/arrival';
import {
  calculateAlertAt,
  calculateOverdueAt,
  isValidExpectedArrival,
} from '@varda/core/tracking/deadlines';
import type { SafetyTrip, StartRequest } from '@varda/core/tracking/safety-trip';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { Refusal } from '../http/refusal.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { findLastFix } from '../position/position.repo.ts';
import { createOverdueEvent } from './alarm.service.ts';
import { enforceNoticeLimit, requireFriendship } from './contact.service.ts';
import { sendTripEvents, type TripEvent } from './notifications.ts';
import { findTrip, insertTrip, toFixColumns } from './tracking.repo.ts';
import { loadTripResponse } from './tracking.service.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

const MAX_QUEUE_DELAY_MS = 21 * DAY_MS;
const MAX_CLOCK_LEAD_MS = DAY_MS;

function validateTimes({ expectedArrival, tappedAt }: StartRequest, now: Date): void {
  const delayMs = now.getTime() - Date.parse(tappedAt);
  if (delayMs > MAX_QUEUE_DELAY_MS || delayMs < -MAX_CLOCK_LEAD_MS) {
    const message = `tappedAt ${tappedAt} is too far from the server time ${now.toISOString()}`;
    throw new Refusal(422, 'tapped_at_out_of_range', message);
  }
  if (!isValidExpectedArrival(new Date(expectedArrival), new Date(tappedAt))) {
    const message = `expectedArrival ${expectedArrival} must be 15 minutes to 48 hours after tappedAt ${tappedAt}`;
    throw new Refusal(422, 'expected_arrival_out_of_range', message);
  }
}

/** Derives the initial position and `departedAt` from the request's fix, else the stored one. */
async function findStartPosition(
  db: Db,
  userId: string,
  request: StartRequest,
  startedAt: Date
): Promise<Partial<SafetyTripRow>> {
  const fix = request.fix ? clampFixTime(request.fix, startedAt) : await findLastFix(db, userId);
  const departedAt = request.requiresDeparture ? null : startedAt;
  if (!fix || !isStartFix(fix, startedAt)) return { departedAt };
  // An inaccurate fix does not prove that the traveller is away from the destination.
  const isAway = classifyFix(fix, request) === 'outside';
  return { ...toFixColumns(fix), departedAt: isAway ? departedAt : null };
}

async function createTrip(
  db: Db,
  userId: string,
  request: StartRequest,
  now: Date
): Promise<SafetyTripRow | undefined> {
  const { id, contactUserId, destLat, destLng, destName } = request;
  await requireFriendship(db, userId, contactUserId);

  const expectedArrival = new Date(request.expectedArrival);
  const tappedAt = new Date(request.tappedAt);
  const startedAt = tappedAt < now ? tappedAt : now;
  const overdueAt = calculateOverdueAt(expectedArrival);
  const alertAt = calculateAlertAt(expectedArrival, now);
  const isOverdue = overdueAt <= now;
  const trip = await insertTrip(db, {
    ...(await findStartPosition(db, userId, request, startedAt)),
    id,
    userId,
    contactUserId,
    destLat,
    destLng,
    destName,
    expectedArrival,
    alertAt,
    status: isOverdue ? 'overdue' : 'active',
    dueAt: isOverdue ? alertAt : overdueAt,
    tappedAt,
    startedAt,
    createdAt: now,
  });
  // After a conflict, the row exists if a concurrent copy of this request inserted it.
  if (!trip) return findTrip(db, id);

  const events: TripEvent[] = [{ trip, kind: 'safety_started' }];
  if (isOverdue) events.push(createOverdueEvent(trip));
  await sendTripEvents(db, events, now);
  return trip;
}

/** Idempotent: a repeated `request.id` returns the current state of that trip. */
export async function startTrip(
  context: Context,
  userId: string,
  request: StartRequest
): Promise<SafetyTrip> {
  const { db, clock } = context;
  let trip = await findTrip(db, request.id);
  if (!trip) {
    const now = clock.now();
    validateTimes(request, now);
    await enforceNoticeLimit(context, userId);
    trip = await db.transaction((tx) => createTrip(tx, userId, request, now));
    await wakeOutbox(db);
  }
  if (!trip)
    throw new Refusal(409, 'trip_already_open', 'the user already has an open safety trip');
  if (trip.userId !== userId) throw new Refusal(409, 'id_in_use', `id ${request.id} is in use`);
  return loadTripResponse(db, trip, userId);
}
