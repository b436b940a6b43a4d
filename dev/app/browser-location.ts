import type { Clock } from '@varda/core/clock';
import { distanceKm, type Point } from '@varda/core/geo';
import type { Fix } from '@varda/core/position/fix';
import { report } from '@/lib/report';
import type {
  Geofence,
  GeofenceEvent,
  LocationProvider,
} from '@/services/position/location-provider';
import { apiUrl } from './api-url';

type Reading = Omit<Fix, 'fixAt'>;

const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 3000;
const OVERRIDE_ACCURACY_M = 10;

function toReading({ coords }: GeolocationPosition): Reading {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

function requestBrowserReading(): Promise<Reading | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toReading(position)),
      () => resolve(null),
      { maximumAge: Infinity, timeout: REQUEST_TIMEOUT_MS }
    )
  );
}

/** Calls `listener` whenever the position set in the dev console changes. */
function watchOverride(listener: (override: Reading | null) => void): void {
  let previousJson = 'null';
  async function fetchOverride(): Promise<void> {
    if (!navigator.onLine) return;
    const response = await fetch(`${apiUrl}/dev/position`);
    const { point } = (await response.json()) as { point: Point | null };
    if (JSON.stringify(point) === previousJson) return;
    previousJson = JSON.stringify(point);
    listener(point && { ...point, accuracyM: OVERRIDE_ACCURACY_M });
  }
  const pollOverride = (): void =>
    void Promise.allSettled([fetchOverride()]).then(() =>
      setTimeout(pollOverride, POLL_INTERVAL_MS)
    );
  pollOverride();
}

/** The browser's geolocation or the dev console's override, timestamped by the dev clock. */
export function createBrowserLocation(clock: Clock): LocationProvider {
  const listeners = new Set<(fix: Fix) => void>();
  let browserReading: Reading | null = null;
  let override: Reading | null = null;
  let geofence: (Geofence & { wasInside?: boolean }) | null = null;
  let handleGeofenceEvent: ((event: GeofenceEvent) => Promise<void>) | undefined;

  function getFix(): Fix | null {
    const reading = override ?? browserReading;
    return reading && { ...reading, fixAt: clock.now().toISOString() };
  }

  function checkGeofence(): void {
    const fix = getFix();
    if (!fix || !geofence || fix.accuracyM > geofence.radiusM) return;
    const isInside = distanceKm(fix, geofence.center) * 1000 <= geofence.radiusM;
    if (isInside === geofence.wasInside) return;
    geofence.wasInside = isInside;
    handleGeofenceEvent?.({ id: geofence.id, isInside }).catch(report);
  }

  function emitFix(): void {
    const fix = getFix();
    if (fix) listeners.forEach((listener) => listener(fix));
    checkGeofence();
  }

  watchOverride((reading) => {
    override = reading;
    emitFix();
  });

  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      const granted = override !== null || state === 'granted';
      return { granted, background: granted, precise: granted, canRequest: !granted };
    },
    async requestForegroundPermission() {
      if (!override) browserReading = await requestBrowserReading();
    },
    requestBackgroundPermission: async () => true,
    async getCurrentFix() {
      if (!override) browserReading ??= await requestBrowserReading();
      return getFix();
    },
    async watchFixes(listener) {
      listeners.add(listener);
      const watchId = navigator.geolocation.watchPosition((position) => {
        browserReading = toReading(position);
        emitFix();
      });
      if (override) emitFix();
      return () => {
        listeners.delete(listener);
        navigator.geolocation.clearWatch(watchId);
      };
    },
    // A browser has no background location task.
    setBackgroundUpdates: async () => {},
    onBackgroundFixes() {},
    async setGeofence(nextGeofence) {
      geofence = nextGeofence && { ...nextGeofence };
      checkGeofence();
    },
    onGeofenceEvent(handler) {
      handleGeofenceEvent = handler;
    },
  };
}
