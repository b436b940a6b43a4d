import { getOverduePushId } from '@varda/core/push/payload';
import { calculateOverdueAt } from '@varda/core/tracking/deadlines';
import { isOpen, type SafetyTrip } from '@varda/core/tracking/safety-trip';
import type { Translate } from '@/i18n/translate';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { LocalNotification } from '@/services/push/alert-provider';
import { reconcileState } from '@/services/reconcile';
import type { TrackingDependencies } from './dependencies';
import type { TrackingState, TrackingStore } from './tracking-store';
import { describePhase, type TripPhase, type TripSummary } from './trip-phase';

interface Reminder {
  notification: LocalNotification;
  fireAt: Date;
}

/** Differs from the overdue push's id, which must still be displayed after a late start. */
function getUnconfirmedReminderId(tripId: string): string {
  return `safety_overdue:${tripId}:unconfirmed`;
}

function getUnconfirmedTrip({ trip }: TrackingState): TripSummary | null {
  return trip && isOpen(trip) && !trip.isConfirmed ? trip : null;
}

function createReminder(
  phase: Exclude<TripPhase, 'failed'>,
  trip: TripSummary,
  t: Translate
): Reminder {
  const id =
    phase === 'unconfirmed'
      ? getUnconfirmedReminderId(trip.id)
      : getOverduePushId(trip.id, trip.expectedArrival);
  return {
    notification: { id, channel: 'alarm', path: '/tracking', ...describePhase(phase, trip, t) },
    fireAt: calculateOverdueAt(new Date(trip.expectedArrival)),
  };
}

/** A reminder follows the server's deadline, so it also fires while a check-in is still queued. */
function listReminders(state: TrackingState, t: Translate): Reminder[] {
  const { ownTrip, hasUnsentCheckIn } = state;
  const unconfirmedTrip = getUnconfirmedTrip(state);
  const reminders: Reminder[] = [];
  if (ownTrip && isOpen(ownTrip)) {
    const phase = ownTrip.contactUserId ? 'overdue' : 'noContact';
    reminders.push(createReminder(hasUnsentCheckIn ? 'unsent' : phase, ownTrip, t));
  }
  if (unconfirmedTrip) reminders.push(createReminder('unconfirmed', unconfirmedTrip, t));
  return reminders;
}

/** Returns the id prefixes of the notifications that the change to `current` makes obsolete. */
function listObsoleteIds(current: SafetyTrip | null, previous: SafetyTrip | null): string[] {
  if (!previous || !isOpen(previous)) return [];
  const { id, expectedArrival, contactUserId } = previous;
  const hasEnded = current?.id !== id || !isOpen(current);
  const ids: string[] = [];
  if (hasEnded || (current.status === 'active' && current.expectedArrival !== expectedArrival)) {
    ids.push(getOverduePushId(id, expectedArrival), `safety_contact_notified:${id}`);
  }
  if (hasEnded || (!contactUserId && current.contactUserId)) ids.push(`safety_contact_lost:${id}`);
  return ids;
}

/** Schedules the overdue reminder on the phone, so that it fires without signal. */
export function runReminders(dependencies: TrackingDependencies, store: TrackingStore): () => void {
  const { clock, conditions, device, preferences, push, wording } = dependencies;
  const { alerts } = device;

  async function scheduleReminders(reminders: Reminder[]): Promise<void> {
    const expectedIds = reminders.map(({ notification }) => notification.id);
    for (const id of await alerts.listScheduledIds()) {
      const isObsolete = id.startsWith('safety_overdue:') && !expectedIds.includes(id);
      if (isObsolete) await alerts.cancelNotification(id);
    }
    for (const { notification, fireAt } of reminders) {
      if (fireAt > clock.now()) await alerts.scheduleNotification(notification, fireAt);
    }
  }

  return combineUnsubscribes([
    reconcileState({
      conditions,
      stores: [store.state, preferences.state],
      getTarget: () => listReminders(store.state.getState(), wording().t),
      applyTarget: scheduleReminders,
    }),
    store.state.subscribe((current, previous) => {
      const ids = listObsoleteIds(current.ownTrip, previous.ownTrip);
      const unconfirmedId = getUnconfirmedTrip(previous)?.id;
      if (unconfirmedId && unconfirmedId !== getUnconfirmedTrip(current)?.id) {
        ids.push(getUnconfirmedReminderId(unconfirmedId));
      }
      push.dismissNotifications(ids).catch(report);
    }),
  ]);
}
