import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { AppState } from 'react-native';
import { report } from '@/lib/report';
import { buildSettings } from '@/services/device/build-settings';
import type { MapProvider } from './map-provider';
import { PhoneMapView } from './phone-map-view';
import { phoneTileStore } from './phone-tile-store';

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}

async function configureMapbox(): Promise<void> {
  await setAccessToken(buildSettings.mapboxToken);
  await waitForForeground();
  // On Android this constructs a MapView, which needs the token and would slow a background launch.
  setTelemetryEnabled(false);
}

export function createPhoneMaps(): MapProvider {
  configureMapbox().catch(report);
  return { MapView: PhoneMapView, tileStore: phoneTileStore };
}
