import type { Fix } from '@varda/core/position/fix';
import {
  NO_LOCATION_PERMISSION,
  type BackgroundUpdateOptions,
  type Geofence,
  type GeofenceEvent,
  type LocationPermission,
  type LocationProvider,
} from '@/services/position/location-provider';

const FULL_PERMISSION = { granted: true, background: true, precise: true, canRequest: false };

/** Starts without permission and grants every request. */
export function createMemoryLocation() {
  const listeners = new Set<(fix: Fix) => void>();
  const system = {
    permission: NO_LOCATION_PERMISSION,
    currentFix: null as Fix | null,
    backgroundUpdates: null as BackgroundUpdateOptions | null,
    geofence: null as Geofence | null,
  };
  let handleBackgroundFixes: (fixes: Fix[]) => Promise<void>;
  let handleGeofenceEvent: (event: GeofenceEvent) => Promise<void>;

  function grantPermission(overrides: Partial<LocationPermission> = {}) {
    system.permission = { ...FULL_PERMISSION, ...overrides };
  }

  const provider: LocationProvider = {
    getPermission: async () => system.permission,
    requestForegroundPermission: async () => grantPermission({ background: false }),
    async requestBackgroundPermission() {
      grantPermission();
      return true;
    },
    getCurrentFix: async () => system.currentFix,
    async watchFixes(listener) {
      listeners.add(listener);
      if (system.currentFix) listener(system.currentFix);
      return () => void listeners.delete(listener);
    },
    setBackgroundUpdates: async (options) => void (system.backgroundUpdates = options),
    setGeofence: async (geofence) => void (system.geofence = geofence),
    onBackgroundFixes: (handler) => void (handleBackgroundFixes = handler),
    onGeofenceEvent: (handler) => void (handleGeofenceEvent = handler),
  };

  return {
    ...provider,
    system,
    grantPermission,
    emitFix(fix: Fix) {
      system.currentFix = fix;
      listeners.forEach((listener) => listener(fix));
    },
    emitBackgroundFixes: (fixes: Fix[]) => handleBackgroundFixes(fixes),
    emitGeofenceEvent: (event: GeofenceEvent) => handleGeofenceEvent(event),
  };
}
