import { SECOND_MS } from '@varda/core/clock';
import type { Fix } from '@varda/core/position/fix';
import { applyTimeout } from '@varda/core/timeout';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { report } from '@/lib/report';
import type { LocationProvider } from './location-provider';

export const LOCATION_TASK = 'varda-location';
export const GEOFENCE_TASK = 'varda-geofence';

/** Assumed for a reading without an accuracy, so that it never counts as an arrival. */
const UNKNOWN_ACCURACY_M = 10_000;
/** iOS gives an app about ten seconds after a geofence event. */
const FIX_TIMEOUT_MS = 6 * SECOND_MS;

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  distanceInterval: 20,
  // Android's "improve accuracy" dialog would otherwise reappear at every resume.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    // iOS marks an invalid reading with a negative accuracy, and Android a missing one with 0.
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_M,
    fixAt: new Date(timestamp).toISOString(),
  };
}

/** Unlike `stopGeofencingAsync` on Android, this works after the permission has been revoked. */
async function unregisterTask(taskName: string): Promise<void> {
  if (await isTaskRegisteredAsync(taskName)) await unregisterTaskAsync(taskName);
}

export function createPhoneLocation(): LocationProvider {
  return {
    async getPermission() {
      const [foreground, background, servicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      const granted = foreground.granted && servicesEnabled;
      const isApproximate =
        foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
      return {
        granted,
        background: granted && background.granted,
        precise: granted && !isApproximate,
        canRequest: !foreground.granted && foreground.canAskAgain,
      };
    },

    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },

    async requestBackgroundPermission() {
      const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
      if (canAskAgain) await Location.requestBackgroundPermissionsAsync();
      return canAskAgain;
    },

    async getCurrentFix() {
      try {
        const request = Location.getCurrentPositionAsync(FOREGROUND_OPTIONS);
        return toFix(await applyTimeout(request, FIX_TIMEOUT_MS));
      } catch (error) {
        report(error);
        return null;
      }
    },

    async watchFixes(listener) {
      const cachedLocation = await Location.getLastKnownPositionAsync();
      if (cachedLocation) listener(toFix(cachedLocation));
      const subscription = await Location.watchPositionAsync(FOREGROUND_OPTIONS, (location) =>
        listener(toFix(location))
      );
      return () => subscription.remove();
    },

    async setBackgroundUpdates(options) {
      if (!options) return unregisterTask(LOCATION_TASK);
      await Location.startLocationUpdatesAsync(LOCATION_TASK, {
        accuracy: options.highAccuracy ? Location.Accuracy.High : Location.Accuracy.Balanced,
        timeInterval: options.intervalMs,
        // iOS ignores timeInterval, so its fixes are batched instead.
        deferredUpdatesInterval: options.intervalMs / 2,
        // With a distance filter, a stationary phone reports nothing.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: options.highAccuracy,
        foregroundService: {
          notificationTitle: options.notification.title,
          notificationBody: options.notification.body,
          killServiceOnDestroy: false,
        },
      });
    },

    async setGeofence(geofence) {
      if (!geofence) return unregisterTask(GEOFENCE_TASK);
      const { id, center, radiusM } = geofence;
      await Location.startGeofencingAsync(GEOFENCE_TASK, [
        { identifier: id, latitude: center.lat, longitude: center.lng, radius: radiusM },
      ]);
    },

    onBackgroundFixes(handler) {
      defineTask<{ locations: Location.LocationObject[] }>(
        LOCATION_TASK,
        async ({ data, error }) => {
          if (error) return report(error);
          await handler(data.locations.map(toFix)).catch(report);
        }
      );
    },

    onGeofenceEvent(handler) {
      defineTask<{ eventType: Location.GeofencingEventType; region: Location.LocationRegion }>(
        GEOFENCE_TASK,
        async ({ data, error }) => {
          if (error) return report(error);
          const { eventType, region } = data;
          const isInside = eventType === Location.GeofencingEventType.Enter;
          await handler({ id: String(region.identifier), isInside }).catch(report);
        }
      );
    },
  };
}
