import type { SafetyTrip } from '@varda/core/tracking/safety-trip';
import type { Participants } from './participants.repo.ts';
import type { SafetyTripRow } from './tracking.tables.ts';

type LastFixFields = Pick<SafetyTrip, 'lastLat' | 'lastLng' | 'lastAccuracyM' | 'lastFixAt'>;

const HIDDEN_FIX: LastFixFields = {
  lastLat: null,
  lastLng: null,
  lastAccuracyM: null,
  lastFixAt: null,
};

export function getLastFixFields(trip: SafetyTripRow): LastFixFields {
  const { lastLat, lastLng, lastAccuracyM, lastFixAt } = trip;
  return { lastLat, lastLng, lastAccuracyM, lastFixAt: lastFixAt?.toISOString() ?? null };
}

export function getParticipantNames(
  trip: SafetyTripRow,
  participants: Participants
): Pick<SafetyTrip, 'travellerName' | 'contactName'> {
  return {
    travellerName: participants.get(trip.userId)?.displayName ?? '',
    contactName: participants.get(trip.contactUserId)?.displayName ?? null,
  };
}

export function toTripResponse(
  trip: SafetyTripRow,
  participants: Participants,
  viewerId: string
): SafetyTrip {
  const isTraveller = viewerId === trip.userId;
  return {
    id: trip.id,
    userId: trip.userId,
    contactUserId: trip.contactUserId,
    ...getParticipantNames(trip, participants),
    noticeOpenedAt: trip.noticeOpenedAt?.toISOString() ?? null,
    destLat: trip.destLat,
    destLng: trip.destLng,
    destName: trip.destName,
    expectedArrival: trip.expectedArrival.toISOString(),
    alertAt: trip.alertAt.toISOString(),
    status: trip.status,
    ...(isTraveller || trip.status === 'alerted' ? getLastFixFields(trip) : HIDDEN_FIX),
    departedAt: isTraveller ? (trip.departedAt?.toISOString() ?? null) : null,
    arrivedAutomatically: trip.arrivedAutomatically,
    tappedAt: trip.tappedAt.toISOString(),
    createdAt: trip.createdAt.toISOString(),
    endedAt: trip.endedAt?.toISOString() ?? null,
  };
}
