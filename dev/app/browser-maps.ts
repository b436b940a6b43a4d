import { addProtocol, prewarm, setWorkerCount } from 'maplibre-gl';
import type { MapProvider } from '@/services/maps/map-provider';
import { TILE_PROTOCOL } from './maps/base-style';
import { BrowserMapView } from './maps/browser-map-view';
import { browserTileStore, loadTile } from './maps/browser-tile-store';

/** One worker lays out the labels while the other clusters the places. */
const WORKER_COUNT = 2;

export function createBrowserMaps(): MapProvider {
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => ({
    data: await loadTile(url.replace(`${TILE_PROTOCOL}://`, ''), signal),
  }));
  setWorkerCount(WORKER_COUNT);
  // Starts the workers while the database opens.
  prewarm();
  return { MapView: BrowserMapView, tileStore: browserTileStore };
}
