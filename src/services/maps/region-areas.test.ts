import { loadBundledPlaces } from '@varda/content/catalogue';
import { loadRoadSections } from '@varda/content/roads';
import { TOWNS } from '@varda/content/towns';
import { isInside } from '@varda/core/geo';
import { REGIONS } from '@varda/core/places/place';
import { toPoint } from '@varda/core/roads/section';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countTilePacks, MAPBOX_TILE_PACK_LIMIT } from '../../../test/support/tile-packs';
import { getRegionCoverage } from './region-areas';
import { listStreetTilesAround, listStreetTilesIn, toStreetAreas } from './tiles';
import { TRIP_TILE_LIMIT } from './trip-areas';

function lacksStreetLevel(place) {
  return !getRegionCoverage(place.region).streetTiles.includes(listStreetTilesAround(place, 0)[0]);
}

test('countTilePacks gives the reference count of 897 for the North at zoom 11', () => {
  expect(countTilePacks([{ bounds: [-21.2, 65, -14.5, 66.6], minZoom: 11, maxZoom: 11 }])).toBe(
    897
  );
});

test('all eight regions together leave TRIP_TILE_LIMIT tile packs free', () => {
  const areas = REGIONS.flatMap((region) => getRegionCoverage(region).areas);
  expect(MAPBOX_TILE_PACK_LIMIT - countTilePacks(areas)).toBeGreaterThanOrEqual(TRIP_TILE_LIMIT);
});

test('every town has street level in its region', () => {
  expect(TOWNS.filter(lacksStreetLevel)).toEqual([]);
});

test('every place with notability 4 or more has street level in its region', () => {
  const topSights = loadBundledPlaces().filter(({ notability }) => notability >= 4);
  expect(topSights.filter(lacksStreetLevel)).toEqual([]);
});

test('every road lies within the overview area of a region', () => {
  const regionBounds = REGIONS.map((region) => getRegionCoverage(region).bounds);
  const roadPoints = loadRoadSections().map(({ line }) => toPoint(line[0]));
  expect(
    roadPoints.filter((point) => !regionBounds.some((bounds) => isInside(point, bounds)))
  ).toEqual([]);
});

test('toStreetAreas covers each input tile once and no other tile', () => {
  const point = fc.record({
    lat: fc.double({ min: 64, max: 64.3, noNaN: true }),
    lng: fc.double({ min: -22, max: -20, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(point, { maxLength: 30 }), (points) => {
      const tiles = points.flatMap((center) => listStreetTilesAround(center, 2));
      expect(toStreetAreas(tiles).flatMap(listStreetTilesIn).sort()).toEqual(
        [...new Set(tiles)].sort()
      );
    }),
    { seed: 1 }
  );
});
