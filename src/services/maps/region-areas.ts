import { loadBundledPlaces } from '@varda/content/catalogue';
import { TOWNS } from '@varda/content/towns';
import type { Box, Point } from '@varda/core/geo';
import type { Region } from '@varda/core/places/place';
import { calculateBounds } from './focus';
import type { TileArea } from './map-provider';
import { listStreetTilesAround, OVERVIEW_ZOOM, toStreetAreas } from './tiles';

export interface RegionCoverage {
  bounds: Box;
  streetTiles: string[];
  /** The overview area, then the street-level areas. */
  areas: TileArea[];
}

interface Site {
  region: Region;
  center: Point;
  radiusKm: number;
}

interface TileAllocation {
  region: Region;
  streetTiles: string[];
}

/** Of the regions' 500 tile packs, the rest is for overviews and for tiles that an update moves. */
const REGION_TILE_LIMIT = 460;
const REGION_MARGIN_KM = 15;
const MIN_SIGHT_NOTABILITY = 2;
const SIGHT_RADIUS_KM = 0.5;
const TOWN_RADIUS_KM = 1;
const CITY_RADIUS_KM = 4;
const MIN_CITY_POPULATION = 10_000;

const coverageByRegion = new Map<Region, RegionCoverage>();
let cachedAllocations: TileAllocation[] | undefined;

/** Returns the candidates for street level: all towns, then sights by descending notability. */
function listSites(): Site[] {
  const towns = TOWNS.map((town) => ({
    region: town.region,
    center: town,
    radiusKm: (town.population ?? 0) >= MIN_CITY_POPULATION ? CITY_RADIUS_KM : TOWN_RADIUS_KM,
  }));
  const sights = loadBundledPlaces()
    .filter(({ notability }) => notability >= MIN_SIGHT_NOTABILITY)
    .sort((a, b) => b.notability - a.notability)
    .map((sight) => ({ region: sight.region, center: sight, radiusKm: SIGHT_RADIUS_KM }));
  return [...towns, ...sights];
}

/** Allocates the tiles of each site in order, up to `REGION_TILE_LIMIT` distinct tiles in total. */
function allocateStreetTiles(): TileAllocation[] {
  const allocatedTiles = new Set<string>();
  const allocations: TileAllocation[] = [];
  for (const { region, center, radiusKm } of listSites()) {
    const streetTiles = listStreetTilesAround(center, radiusKm);
    const newTiles = streetTiles.filter((tile) => !allocatedTiles.has(tile));
    if (allocatedTiles.size + newTiles.length > REGION_TILE_LIMIT) continue;
    for (const tile of newTiles) allocatedTiles.add(tile);
    allocations.push({ region, streetTiles });
  }
  return allocations;
}

function calculateRegionCoverage(region: Region): RegionCoverage {
  cachedAllocations ??= allocateStreetTiles();
  const allocations = cachedAllocations.filter((allocation) => allocation.region === region);
  const streetTiles = [...new Set(allocations.flatMap((allocation) => allocation.streetTiles))];
  const places = loadBundledPlaces().filter((place) => place.region === region);
  const bounds = calculateBounds(places, REGION_MARGIN_KM);
  return {
    bounds,
    streetTiles,
    areas: [{ ...OVERVIEW_ZOOM, bounds }, ...toStreetAreas(streetTiles)],
  };
}

export function getRegionCoverage(region: Region): RegionCoverage {
  const coverage = coverageByRegion.get(region) ?? calculateRegionCoverage(region);
  coverageByRegion.set(region, coverage);
  return coverage;
}
