import { pointToTile, quadkeyToTile, tileToBBOX, tileToQuadkey, type Tile } from '@mapbox/tilebelt';
import type { Box, Point } from '@varda/core/geo';
import { calculateBounds } from './focus';
import type { TileArea } from './map-provider';

// Mapbox stores tiles in "tile packs". Each covers one tile at the lowest zoom level of a zoom band
// (0–5, 6–10, 11–14). A "street tile" here is a zoom 11 tile, identified by its quadkey.

export const OVERVIEW_ZOOM = { minZoom: 0, maxZoom: 10 };
const STREET_ZOOM = { minZoom: 11, maxZoom: 14 };

/** Keeps an area's edge from touching, and so downloading, the neighbouring tile. */
const EDGE_INSET_DEGREES = 0.001;
/** Unmeasured estimates, shown only until the download reports its size. */
const OVERVIEW_SIZE_MB = 25;
const STREET_TILE_SIZE_MB = 0.8;

/** Returns the tiles at `zoom` that intersect `bounds`. */
export function listTiles([west, south, east, north]: Box, zoom: number): Tile[] {
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push([x, y, zoom]);
  }
  return tiles;
}

function listStreetTiles(bounds: Box): string[] {
  return listTiles(bounds, STREET_ZOOM.minZoom).map(tileToQuadkey);
}

export function listStreetTilesAround(point: Point, radiusKm: number): string[] {
  return listStreetTiles(calculateBounds([point], radiusKm));
}

/** Returns an empty list for an overview area. */
export function listStreetTilesIn({ bounds, maxZoom }: TileArea): string[] {
  return maxZoom < STREET_ZOOM.minZoom ? [] : listStreetTiles(bounds);
}

/** Covers exactly `quadkeys`, with one area per run of horizontally adjacent tiles. */
export function toStreetAreas(quadkeys: readonly string[]): TileArea[] {
  const tiles = [...new Set(quadkeys)]
    .map(quadkeyToTile)
    .sort(([x1, y1], [x2, y2]) => y1 - y2 || x1 - x2);
  const runs: { y: number; minX: number; maxX: number }[] = [];
  for (const [x, y] of tiles) {
    const lastRun = runs.at(-1);
    if (lastRun?.y === y && lastRun.maxX === x - 1) lastRun.maxX = x;
    else runs.push({ y, minX: x, maxX: x });
  }
  return runs.map(({ y, minX, maxX }) => {
    const [west, south, , north] = tileToBBOX([minX, y, STREET_ZOOM.minZoom]);
    const [, , east] = tileToBBOX([maxX, y, STREET_ZOOM.minZoom]);
    const inset = EDGE_INSET_DEGREES;
    return { ...STREET_ZOOM, bounds: [west + inset, south + inset, east - inset, north - inset] };
  });
}

export function estimateSizeMb(areas: readonly TileArea[]): number {
  const overviewCount = areas.filter(({ minZoom }) => minZoom === OVERVIEW_ZOOM.minZoom).length;
  const streetTileCount = areas.flatMap(listStreetTilesIn).length;
  return overviewCount * OVERVIEW_SIZE_MB + streetTileCount * STREET_TILE_SIZE_MB;
}
