import type { TileArea } from '@/services/maps/map-provider';
import { listTiles } from '@/services/maps/tiles';

export const MAPBOX_TILE_PACK_LIMIT = 750;
const ZOOM_BANDS = [
  [0, 5],
  [6, 10],
  [11, 14],
  [15, 16],
];

/** Counts as Mapbox does: one pack per distinct tile at the lowest zoom of each touched band. */
export function countTilePacks(areas: TileArea[]) {
  const tiles = areas.flatMap(({ bounds, minZoom, maxZoom }) =>
    ZOOM_BANDS.filter(([bandMin, bandMax]) => minZoom <= bandMax && maxZoom >= bandMin).flatMap(
      ([bandMin]) => listTiles(bounds, bandMin)
    )
  );
  return new Set(tiles.map(String)).size;
}
