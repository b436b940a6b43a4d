import { HOUR_MS } from '@varda/core/clock';
import type { SafetyOverview, SafetyTrip } from '@varda/core/tracking/safety-trip';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { findFriends } from '../friends/friendships.repo.ts';
import { notFound } from '../http/refusal.ts';
import { findParticipants } from './participants.repo.ts';
import { findRecentTrips, findTrip, lockTrip } from './tracking.repo.ts';
import type { SafetyTripRow } from './tracking.tables.ts';
import { toTripResponse } from './trip-response.ts';

const ENDED_TRIP_VISIBILITY_MS = 12 * HOUR_MS;

export async function loadTripResponse(
  db: Db,
  trip: SafetyTripRow,
  viewerId: string
): Promise<SafetyTrip> {
  return toTripResponse(trip, await findParticipants(db, [trip]), viewerId);
}

/** Throws 404 unless `userId` is the traveller. */
export async function lockOwnTrip(db: Db, userId: string, tripId: string): Promise<SafetyTripRow> {
  const trip = await lockTrip(db, tripId);
  if (trip?.userId !== userId) throw notFound('safety trip');
  return trip;
}

export async function getTrip(
  { db }: Context,
  userId: string,
  tripId: string
): Promise<SafetyTrip> {
  const trip = await findTrip(db, tripId);
  if (!trip || (trip.userId !== userId && trip.contactUserId !== userId)) {
    throw notFound('safety trip');
  }
  return loadTripResponse(db, trip, userId);
}

export async function getOverview({ db, clock }: Context, userId: string): Promise<SafetyOverview> {
  const cutoff = new Date(clock.now().getTime() - ENDED_TRIP_VISIBILITY_MS);
  const [rows, contacts] = await Promise.all([
    findRecentTrips(db, userId, cutoff),
    findFriends(db, userId),
  ]);
  const participants = await findParticipants(db, rows);
  const trips = rows.map((row) => toTripResponse(row, participants, userId));
  return {
    ownTrip: trips.find((trip) => trip.userId === userId) ?? null,
    watchedTrips: trips.filter((trip) => trip.userId !== userId),
    contacts,
  };
}
