import { loadBundledPlaces } from '@varda/content/catalogue';
import { findNearest } from '@varda/content/find-nearest';
import { isInIceland, isInside, type Point } from '@varda/core/geo';
import { REGIONS, type Region } from '@varda/core/places/place';
import { toPoint, type LngLat } from '@varda/core/roads/section';
import { calculateBounds } from './focus';
import { isTripDownload, listPacks, type MapDownload } from './map-download';
import { getRegionCoverage } from './region-areas';
import { listStreetTilesAround, listStreetTilesIn } from './tiles';

/** The share of Mapbox's 750 tile packs per device that the eight regions leave to all trips. */
export const TRIP_TILE_LIMIT = 250;
const STOP_RADIUS_KM = 1.5;
const REGION_LOOKUP_RADIUS_KM = 10;

const regionByPointKey = new Map<string, Region>();

export interface TripGeometry {
  stops: readonly Point[];
  lines: readonly (readonly LngLat[])[];
}

export interface TripCoverage {
  regions: Region[];
  /** The tiles that `regions` lack. Those that contain a stop come first. */
  streetTiles: string[];
}

/** Regions have no polygons, so a point belongs to the region of its nearest place. */
function findNearestRegion(point: Point): Region {
  const places = loadBundledPlaces();
  const searchBounds = calculateBounds([point], REGION_LOOKUP_RADIUS_KM);
  const nearbyPlaces = places.filter((place) => isInside(place, searchBounds));
  return findNearest(point, nearbyPlaces.length > 0 ? nearbyPlaces : places).region;
}

/** Cached, because coverage is recalculated after every edit of a trip. */
function findRegion(point: Point): Region {
  const pointKey = `${point.lat},${point.lng}`;
  const region = regionByPointKey.get(pointKey) ?? findNearestRegion(point);
  regionByPointKey.set(pointKey, region);
  return region;
}

export function calculateTripCoverage(geometry: TripGeometry): TripCoverage {
  const stops = geometry.stops.filter(isInIceland);
  const regions = [...new Set(stops.map(findRegion))];
  for (const point of geometry.lines.flat().map(toPoint).filter(isInIceland)) {
    if (regions.some((region) => isInside(point, getRegionCoverage(region).bounds))) continue;
    const region = findRegion(point);
    if (!regions.includes(region)) regions.push(region);
  }

  const regionTiles = new Set(regions.flatMap((region) => getRegionCoverage(region).streetTiles));
  const stopTiles = new Set([
    ...stops.flatMap((stop) => listStreetTilesAround(stop, 0)),
    ...stops.flatMap((stop) => listStreetTilesAround(stop, STOP_RADIUS_KM)),
  ]);
  return { regions, streetTiles: [...stopTiles].filter((tile) => !regionTiles.has(tile)) };
}

/** Returns those of `streetTiles` that fit within `TRIP_TILE_LIMIT` next to `downloads`. */
export function applyTripTileLimit(
  streetTiles: readonly string[],
  downloads: readonly MapDownload[]
): string[] {
  const reservedTiles = new Set(REGIONS.flatMap((region) => getRegionCoverage(region).streetTiles));
  const storedTiles = downloads
    .filter(isTripDownload)
    .flatMap(listPacks)
    .flatMap(listStreetTilesIn);
  const allocatedTiles = new Set(storedTiles.filter((tile) => !reservedTiles.has(tile)));
  for (const tile of streetTiles) {
    if (!reservedTiles.has(tile) && allocatedTiles.size < TRIP_TILE_LIMIT) allocatedTiles.add(tile);
  }
  return streetTiles.filter((tile) => reservedTiles.has(tile) || allocatedTiles.has(tile));
}
