import { calculateOverdueAt } from '@varda/core/tracking/deadlines';
import { isOpen, type SafetyStatus, type SafetyTrip } from '@varda/core/tracking/safety-trip';
import { wallTimeOf } from '@varda/core/wall-time';
import type { Translate } from '@/i18n/translate';
import type { TrackingState } from './tracking-store';

export type TripPhase =
  | 'failed'
  | 'unsent'
  | 'unconfirmed'
  | 'noContact'
  | 'alerted'
  | 'alertDue'
  | 'overdue'
  | 'protected';

/** A stored `active` status can be outdated without signal, so the clock overrides it. */
export function getEffectiveStatus(
  { status, expectedArrival }: Pick<SafetyTrip, 'status' | 'expectedArrival'>,
  now: Date
): SafetyStatus {
  const isPastGrace = calculateOverdueAt(new Date(expectedArrival)) <= now;
  return status === 'active' && isPastGrace ? 'overdue' : status;
}

/** Returns the most urgent fact about the user's own tracking, or null if nothing is in progress. */
export function getTripPhase(state: TrackingState, now: Date): TripPhase | null {
  const { trip, failedStart, hasUnsentCheckIn } = state;
  if (failedStart) return 'failed';
  if (hasUnsentCheckIn) return 'unsent';
  if (!trip || !isOpen(trip)) return null;
  if (!trip.isConfirmed) return 'unconfirmed';
  if (!trip.contactUserId) return 'noContact';
  if (trip.status === 'alerted') return 'alerted';
  if (new Date(trip.alertAt) <= now) return 'alertDue';
  return getEffectiveStatus(trip, now) === 'overdue' ? 'overdue' : 'protected';
}

export type TripSummary = Pick<
  SafetyTrip,
  'id' | 'contactName' | 'destName' | 'expectedArrival' | 'alertAt'
>;

/** The title and explanation of `phase`, shared by the status row and the reminders. */
export function describePhase(
  phase: Exclude<TripPhase, 'failed'>,
  trip: TripSummary,
  t: Translate
): { title: string; body: string } {
  const values = {
    contact: trip.contactName ?? t('tracking.yourContact'),
    destination: trip.destName,
    time: wallTimeOf(new Date(trip.alertAt)),
  };
  return { title: t(`tracking.phase.${phase}`), body: t(`tracking.phaseDetail.${phase}`, values) };
}
