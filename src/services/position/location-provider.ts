import type { Point } from '@varda/core/geo';
import type { Fix } from '@varda/core/position/fix';

export interface LocationPermission {
  /** Foreground access is granted and the system's location services are enabled. */
  granted: boolean;
  background: boolean;
  /** False for an approximate grant (`reduced` on iOS, `coarse` on Android). */
  precise: boolean;
  /** False when only the system settings can grant foreground access. */
  canRequest: boolean;
}

export const NO_LOCATION_PERMISSION: LocationPermission = {
  granted: false,
  background: false,
  precise: false,
  canRequest: true,
};

export interface BackgroundUpdateOptions {
  highAccuracy: boolean;
  intervalMs: number;
  /** Text of the Android foreground service notification. */
  notification: { title: string; body: string };
}

export interface Geofence {
  id: string;
  center: Point;
  radiusM: number;
}

/** The first event after registration reports the current state, not a boundary crossing. */
export interface GeofenceEvent {
  id: string;
  isInside: boolean;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<void>;
  /** Resolves with false when the system no longer shows a prompt. */
  requestBackgroundPermission(): Promise<boolean>;
  /** Resolves with null when the receiver gets no fix. */
  getCurrentFix(): Promise<Fix | null>;
  /** Emits fixes while the app is in the foreground. Resolves with the unsubscribe function. */
  watchFixes(listener: (fix: Fix) => void): Promise<() => void>;
  /** Starts, reconfigures or (with null) stops the background location task. */
  setBackgroundUpdates(options: BackgroundUpdateOptions | null): Promise<void>;
  /** Replaces or (with null) removes the single geofence. */
  setGeofence(geofence: Geofence | null): Promise<void>;
  /** Task handlers must be set while the entry module runs: a background launch mounts nothing. */
  onBackgroundFixes(handler: (fixes: Fix[]) => Promise<void>): void;
  onGeofenceEvent(handler: (event: GeofenceEvent) => Promise<void>): void;
}
