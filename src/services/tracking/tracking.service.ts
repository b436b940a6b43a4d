import { classifyFix, isStartFix } from '@varda/core/tracking/arrival';
import {
  isOpen,
  safetyTripSchema,
  startRequestSchema,
  type SafetyAction,
  type SafetyTrip,
} from '@varda/core/tracking/safety-trip';
import type { TripPlan } from '@varda/core/tracking/start-form';
import type { StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { Startable } from '@/services/foundation';
import { createArrivalMonitor } from './arrival-monitor';
import type { TrackingDependencies } from './dependencies';
import { toQueuedRequest, TRACKING_TOPIC, type TrackingCommand } from './projection';
import { runReminders } from './reminders';
import { createServerSync, type ServerSync } from './server-sync';
import {
  createTrackingStore,
  getDeviceTrip,
  hasOpenTrip,
  type TrackingState,
} from './tracking-store';

const NOTICE_TOPIC = 'tracking-notice';

export interface Tracking extends Startable, Pick<ServerSync, 'refresh'> {
  state: StoreApi<TrackingState>;
  /** Resolves once the start is queued. `trip.isConfirmed` tells when the server has it. */
  startTrip(plan: TripPlan): Promise<void>;
  /** Queues `action` for the open trip. */
  checkIn(action: SafetyAction): Promise<void>;
  /** Needs a connection. */
  changeContact(tripId: string, contactUserId: string): Promise<void>;
  /** Uses this phone's position for a trip that was started elsewhere. */
  trackOnThisDevice(tripId: string): Promise<void>;
  /** Tells the traveller that the user, as contact, has seen `trip`. */
  markNoticeOpened(trip: SafetyTrip): Promise<void>;
  dismissFailedStart(): Promise<void>;
}

export function createTracking(dependencies: TrackingDependencies): Tracking {
  const { account, api, clock, db, device, position, push, session, sync } = dependencies;
  const store = createTrackingStore(dependencies);
  const { state } = store;
  const serverSync = createServerSync(dependencies, store);
  const arrivalMonitor = createArrivalMonitor(dependencies, store, () => checkIn('arrive', true));

  async function queueCommand(command: TrackingCommand, destName: string): Promise<void> {
    await sync.request(toQueuedRequest(command, destName));
    await store.publishState();
  }

  async function checkIn(action: SafetyAction, automatic = false): Promise<void> {
    const { trip } = state.getState();
    if (!trip || !isOpen(trip)) return;
    const body = { actionId: device.newId(), tappedAt: clock.now().toISOString(), automatic };
    await queueCommand({ action, tripId: trip.id, body }, trip.destName);
  }

  function trackOnThisDevice(tripId: string): Promise<void> {
    return store.updateState({ deviceTripId: tripId, deviceDepartedAt: null, failedStart: null });
  }

  async function startTrip(plan: TripPlan): Promise<void> {
    const { fix, permission } = position.state.getState();
    const startFix = fix && isStartFix(fix, new Date(plan.tappedAt)) ? fix : undefined;
    const isAway = startFix !== undefined && classifyFix(startFix, plan) === 'outside';
    // A receiver with no fix yet may be at the start of a loop, where its first fix is inside.
    const requiresDeparture = permission.granted && !isAway;
    const tripId = device.newId();
    const body = startRequestSchema.parse({
      ...plan,
      id: tripId,
      fix: startFix,
      requiresDeparture,
    });
    await trackOnThisDevice(tripId);
    await queueCommand({ action: 'start', tripId, body }, body.destName);
  }

  state.subscribe((current) => {
    const { hasUnsentCheckIn } = current;
    position.setTrackingStatus({ isTracking: getDeviceTrip(current) !== null, hasUnsentCheckIn });
    push.state.setState({ hasOpenTrip: hasOpenTrip(current) });
  });
  sync.onAnswer(NOTICE_TOPIC, () => {
    void serverSync.refresh();
    return 'handled';
  });
  account.addSignOutWarning(() =>
    hasOpenTrip({ ...state.getState(), watchedTrips: [] }) ? 'tracking.signOut.traveller' : null
  );
  account.addSignOutWarning(() =>
    state.getState().watchedTrips.some(isOpen) ? 'tracking.signOut.contact' : null
  );

  return {
    state,
    refresh: serverSync.refresh,
    startTrip,
    checkIn: (action) => checkIn(action),
    trackOnThisDevice,
    async changeContact(tripId, contactUserId) {
      const options = { body: { contactUserId }, reply: safetyTripSchema };
      const ownTrip = await api.call('PUT', `/safety-trips/${tripId}/contact`, options);
      await store.updateState({ ownTrip });
    },
    async markNoticeOpened({ id, destName }) {
      const path = `/safety-trips/${id}/opened`;
      if ((await sync.unsent(NOTICE_TOPIC)).some((request) => request.path === path)) return;
      const summary = { label: 'tracking.queued.opened', subject: destName } as const;
      await sync.request({ method: 'POST', path, topic: NOTICE_TOPIC, ...summary });
    },
    dismissFailedStart: () => store.updateState({ failedStart: null }),
    load: store.loadState,
    run: () =>
      combineUnsubscribes([
        session.onUserChange(() => void store.loadState().catch(report)),
        db.watch((topics) => {
          if (topics.includes(TRACKING_TOPIC)) store.publishState().catch(report);
        }),
        serverSync.run(),
        arrivalMonitor.run(),
        runReminders(dependencies, store),
      ]),
  };
}
