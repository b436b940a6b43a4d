import { loadBundledPlaces } from '@varda/content/catalogue';
import { TOWNS } from '@varda/content/towns';
import type { Box } from '@varda/core/geo';
import type { Region, Town } from '@varda/core/places/place';
import { calculateBounds } from './focus';
import type { TileArea } from './map-provider';
import { listStreetTilesAround, OVERVIEW_ZOOM, toStreetAreas } from './tiles';

export interface RegionCoverage {
  bounds: Box;
  streetTiles: string[];
  /** The overview area, then the street-level areas. */
  areas: TileArea[];
}

const REGION_MARGIN_KM = 15;
const MIN_SIGHT_NOTABILITY = 3;
const SIGHT_RADIUS_KM = 0.5;
const TOWN_RADIUS_KM = 1;
const CITY_RADIUS_KM = 4;
const MIN_CITY_POPULATION = 10_000;

const coverageByRegion = new Map<Region, RegionCoverage>();

function listTownTiles(town: Town): string[] {
  const isCity = (town.population ?? 0) >= MIN_CITY_POPULATION;
  return listStreetTilesAround(town, isCity ? CITY_RADIUS_KM : TOWN_RADIUS_KM);
}

/** Reads the bundled catalogue, so a server-side edit can't push the tile count past the limit. */
function calculateRegionCoverage(region: Region): RegionCoverage {
  const places = loadBundledPlaces().filter((place) => place.region === region);
  const townTiles = TOWNS.filter((town) => town.region === region).flatMap(listTownTiles);
  const sightTiles = places
    .filter(({ notability }) => notability >= MIN_SIGHT_NOTABILITY)
    .flatMap((sight) => listStreetTilesAround(sight, SIGHT_RADIUS_KM));

  const bounds = calculateBounds(places, REGION_MARGIN_KM);
  const streetTiles = [...new Set([...townTiles, ...sightTiles])];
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
