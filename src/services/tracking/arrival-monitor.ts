import { MINUTE_MS } from '@varda/core/clock';
import type { Fix } from '@varda/core/position/fix';
import { getArrivalPushId } from '@varda/core/push/payload';
import {
  ARRIVAL_RADIUS_M,
  classifyFix,
  detectTransition,
  getDestinationPoint,
} from '@varda/core/tracking/arrival';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Geofence, GeofenceEvent } from '@/services/position/location-provider';
import { reconcileState } from '@/services/reconcile';
import type { TrackingDependencies } from './dependencies';
import type { LocalTrip } from './projection';
import { getDeviceTrip, type TrackingStore } from './tracking-store';

/** A fix this recent can contradict a geofence event. */
const MAX_VERIFICATION_FIX_AGE_MS = MINUTE_MS;

/** Detects the arrival from every fix and from the geofence, and calls `queueArrival` once. */
export function createArrivalMonitor(
  dependencies: TrackingDependencies,
  store: TrackingStore,
  queueArrival: () => Promise<void>
): { run(): () => void } {
  const { clock, conditions, device, position, push, started, sync, wording } = dependencies;
  const enqueue = createSerialQueue();

  function getDepartedAt(trip: LocalTrip): Date | null {
    const departedAt = store.state.getState().deviceDepartedAt ?? trip.departedAt;
    return departedAt === null ? null : new Date(departedAt);
  }

  async function recordArrival({ id, destName }: LocalTrip): Promise<void> {
    const { t } = wording();
    await queueArrival();
    await push.displayLocally({
      id: getArrivalPushId(id),
      kind: 'safety_arrived',
      channel: 'tracking',
      title: t('tracking.notification.arrivedTitle', { destination: destName }),
      body: t('tracking.notification.arrivedBody'),
      path: '/tracking',
    });
  }

  async function handleFix(fix: Fix): Promise<void> {
    const trip = getDeviceTrip(store.state.getState());
    if (!trip) return;
    const progress = { startedAt: new Date(trip.tappedAt), departedAt: getDepartedAt(trip) };
    const transition = detectTransition(fix, { ...trip, ...progress });
    if (transition === 'departure') await store.updateState({ deviceDepartedAt: fix.fixAt });
    if (transition === 'arrival') await recordArrival(trip);
  }

  /** The system can fire a geofence from a cell position that is kilometres off. */
  function contradictsEntry(fix: Fix | null, trip: LocalTrip): boolean {
    if (!fix || clock.now().getTime() - Date.parse(fix.fixAt) > MAX_VERIFICATION_FIX_AGE_MS) {
      return false;
    }
    return ['outside', 'inaccurate'].includes(classifyFix(fix, trip));
  }

  /** Only a fix proves a departure. An exit event is just the occasion to take one. */
  async function handleGeofenceEvent({ id, isInside }: GeofenceEvent): Promise<void> {
    await started;
    const fix = await position.refreshFix();
    await enqueue(async () => {
      const trip = getDeviceTrip(store.state.getState());
      if (!isInside || trip?.id !== id || !getDepartedAt(trip)) return;
      if (!contradictsEntry(fix, trip)) await recordArrival(trip);
    });
    if (sync.state.getState().waiting > 0) await sync.flush();
  }

  function getGeofence(): Geofence | null {
    const trip = getDeviceTrip(store.state.getState());
    const { background, precise } = position.state.getState().permission;
    if (!trip || !background || !precise) return null;
    return { id: trip.id, center: getDestinationPoint(trip), radiusM: ARRIVAL_RADIUS_M };
  }

  position.onFix((fix) => enqueue(() => handleFix(fix)));
  device.location.onGeofenceEvent(handleGeofenceEvent);

  return {
    run: () =>
      reconcileState({
        conditions,
        stores: [store.state, position.state],
        getTarget: getGeofence,
        applyTarget: device.location.setGeofence,
      }),
  };
}
