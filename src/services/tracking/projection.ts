import type { PublicUser } from '@varda/core/community/friendship';
import { calculateAlertAt, calculateExtendedArrival } from '@varda/core/tracking/deadlines';
import {
  isOpen,
  type ActionRequest,
  type SafetyAction,
  type SafetyTrip,
  type StartRequest,
} from '@varda/core/tracking/safety-trip';
import type { NewRequest } from '@/services/sync/requests';

/** One queue topic for starts and check-ins, so that a check-in never overtakes its start. */
export const TRACKING_TOPIC = 'tracking';

export type TrackingCommand =
  | { action: 'start'; tripId: string; body: StartRequest }
  | { action: SafetyAction; tripId: string; body: ActionRequest };

/** The server's trip with the unsent commands applied. */
export interface LocalTrip extends Omit<SafetyTrip, 'userId' | 'travellerName'> {
  /** The server has acknowledged the start. */
  isConfirmed: boolean;
}

export function toQueuedRequest(command: TrackingCommand, destName: string): NewRequest {
  const { action, tripId, body } = command;
  return {
    method: 'POST',
    path: action === 'start' ? '/safety-trips' : `/safety-trips/${tripId}/${action}`,
    body,
    topic: TRACKING_TOPIC,
    urgent: true,
    label: `tracking.queued.${action}`,
    subject: destName,
  };
}

export function toCommand({ path, body }: NewRequest): TrackingCommand {
  const [tripId, action] = path.split('/').slice(2);
  if (action) return { action: action as SafetyAction, tripId, body: body as ActionRequest };
  return { action: 'start', tripId: (body as StartRequest).id, body: body as StartRequest };
}

function createUnconfirmedTrip(request: StartRequest, contacts: PublicUser[]): LocalTrip {
  const { id, contactUserId, destLat, destLng, destName, expectedArrival, tappedAt } = request;
  return {
    id,
    isConfirmed: false,
    status: 'active',
    contactUserId,
    contactName: contacts.find((contact) => contact.id === contactUserId)?.displayName ?? null,
    noticeOpenedAt: null,
    destLat,
    destLng,
    destName,
    expectedArrival,
    alertAt: calculateAlertAt(new Date(expectedArrival), new Date(tappedAt)).toISOString(),
    lastLat: null,
    lastLng: null,
    lastAccuracyM: null,
    lastFixAt: null,
    departedAt: request.requiresDeparture ? null : tappedAt,
    arrivedAutomatically: false,
    tappedAt,
    createdAt: tappedAt,
    endedAt: null,
  };
}

/** An unsent extension leaves `status` and `alertAt` unchanged, because the server still uses them. */
function applyCheckIn(trip: LocalTrip, action: SafetyAction, request: ActionRequest): LocalTrip {
  const { tappedAt, automatic = false } = request;
  if (action === 'extend') {
    const extended = calculateExtendedArrival(new Date(trip.expectedArrival), new Date(tappedAt));
    return { ...trip, expectedArrival: extended.toISOString() };
  }
  const status = action === 'arrive' ? 'arrived' : 'cancelled';
  return { ...trip, status, arrivedAutomatically: automatic, endedAt: tappedAt };
}

export function projectTrip(
  serverTrip: SafetyTrip | null,
  commands: TrackingCommand[],
  contacts: PublicUser[]
): LocalTrip | null {
  let trip: LocalTrip | null = serverTrip && { ...serverTrip, isConfirmed: true };
  for (const command of commands) {
    if (command.action === 'start') {
      if (trip?.id !== command.tripId) trip = createUnconfirmedTrip(command.body, contacts);
    } else if (trip?.id === command.tripId && isOpen(trip)) {
      trip = applyCheckIn(trip, command.action, command.body);
    }
  }
  return trip;
}
