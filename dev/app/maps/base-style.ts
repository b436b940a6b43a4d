import type { StyleSpecification } from 'maplibre-gl';
import type { MapTheme } from '@/services/maps/style/theme';

export const TILE_PROTOCOL = 'varda-tiles';
export const BASE_SOURCE_ID = 'base';
/** The coastline has no more detail above this zoom level. */
export const MAX_TILE_ZOOM = 11;

/** As in the Mapbox style, land is the background and water comes from tiles. */
export function buildBaseStyle(theme: MapTheme): StyleSpecification {
  const water = { source: BASE_SOURCE_ID, 'source-layer': 'water' };
  return {
    version: 8,
    sources: {
      [BASE_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${TILE_PROTOCOL}://{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      { id: 'base-land', type: 'background', paint: { 'background-color': theme.land } },
      {
        id: 'base-lowland',
        type: 'line',
        source: BASE_SOURCE_ID,
        'source-layer': 'lowland',
        maxzoom: 11,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': theme.vegetation, 'line-width': 44, 'line-blur': 22 },
      },
      { id: 'base-water', type: 'fill', ...water, paint: { 'fill-color': theme.water } },
      {
        id: 'base-shore',
        type: 'line',
        ...water,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': theme.shore, 'line-width': 0.8 },
      },
    ],
  };
}
