import { addProtocol, prewarm } from 'maplibre-gl';
import type { MapProvider } from '@/services/maps/map-provider';
import { TILE_PROTOCOL } from './maps/base-style';
import { BrowserMapView } from './maps/browser-map-view';
import { browserTileStore, loadTile } from './maps/browser-tile-store';

export function createBrowserMaps(): MapProvider {
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => ({
    data: await loadTile(url.replace(`${TILE_PROTOCOL}://`, ''), signal),
  }));
  // Starts the worker while the database opens.
  prewarm();
  return { MapView: BrowserMapView, tileStore: browserTileStore };
}
