import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { report } from '@/lib/report';
import { buildSettings } from '@/services/device/build-settings';
import type { MapProvider } from './map-provider';
import { PhoneMapView } from './phone-map-view';
import { phoneTileStore } from './phone-tile-store';

async function configureMapbox(): Promise<void> {
  await setAccessToken(buildSettings.mapboxToken);
  // On Android this call constructs a MapView, which throws while no access token is set.
  setTelemetryEnabled(false);
}

export function createPhoneMaps(): MapProvider {
  configureMapbox().catch(report);
  return { MapView: PhoneMapView, tileStore: phoneTileStore };
}
