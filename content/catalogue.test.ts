import { isDeepStrictEqual } from 'node:util';
import { fold } from '@varda/core/fold';
import { distanceKm } from '@varda/core/geo';
import { LANGUAGES } from '@varda/core/language';
import { CATEGORIES, REGIONS, placeSchema } from '@varda/core/places/place';
import { describe, expect, test } from 'vitest';
import { hashPlaces } from '../scripts/catalogue/hash-places.ts';
import { packCatalogue } from '../scripts/catalogue/pack-catalogue.ts';
import retiredIds from '../scripts/catalogue/retired-ids.json';
import { CATALOGUE_VERSION, loadBundledPlaces } from './catalogue.ts';
import { isOutdoorPlace } from './outdoor.ts';
import packedCatalogue from './packed-catalogue.json';
import { TOWNS, findNearestTown } from './towns.ts';

const places = loadBundledPlaces();
const placesById = Object.fromEntries(places.map((place) => [place.id, place]));

function listIdsWhere(predicate: (place: (typeof places)[number]) => unknown) {
  return places.filter(predicate).map(({ id }) => id);
}

describe('structure', () => {
  test('has at least 2,500 places', () => {
    expect(places.length).toBeGreaterThanOrEqual(2500);
  });

  test('every place matches placeSchema', () => {
    expect(listIdsWhere((place) => !placeSchema.safeParse(place).success)).toEqual([]);
  });

  test('ids are unique', () => {
    expect(Object.keys(placesById)).toHaveLength(places.length);
  });

  test('no place has a retired id', () => {
    const retiredIdSet = new Set<string>(retiredIds);
    expect(listIdsWhere(({ id }) => retiredIdSet.has(id))).toEqual([]);
  });

  test('every category has places', () => {
    expect(new Set(places.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  test('every town is also a place', () => {
    expect(listIdsWhere(({ kind }) => kind === 'town')).toEqual(TOWNS.map(({ id }) => id));
  });

  test('packed-catalogue.json is current (run scripts/catalogue/write-bundle.ts)', () => {
    expect(isDeepStrictEqual(packedCatalogue, packCatalogue())).toBe(true);
  });

  test('CATALOGUE_VERSION is current (run scripts/catalogue/write-bundle.ts)', () => {
    expect(CATALOGUE_VERSION).toBe(hashPlaces(places));
  });
});

describe('positions', () => {
  // [south, north, west, east]
  const REGION_BOUNDS = {
    Capital: [63.9, 64.4, -22.15, -21.2],
    West: [64.25, 65.5, -24.1, -20.3],
    Westfjords: [65.05, 66.5, -24.6, -21.0],
    North: [64.95, 66.6, -21.2, -14.5],
    East: [63.75, 66.1, -17.6, -13.45],
    South: [63.35, 64.55, -21.9, -17.2],
    Highlands: [63.55, 65.45, -20.9, -15.0],
    Reykjanes: [63.78, 64.1, -22.8, -21.7],
  };

  test.each(REGIONS)('every place of %s is inside the bounds of that region', (region) => {
    const [south, north, west, east] = REGION_BOUNDS[region];
    const outsideIds = listIdsWhere(
      ({ lat, lng, ...place }) =>
        place.region === region && (lat < south || lat > north || lng < west || lng > east)
    );
    expect(outsideIds).toEqual([]);
  });

  test.each(LANGUAGES)('no two places within 100 m share a name in %s', (language) => {
    const names = places.map(({ name }) => fold(name[language] ?? ''));
    const duplicates = places.filter((place, index) =>
      places.some(
        (other, otherIndex) =>
          otherIndex > index && names[otherIndex] === names[index] && distanceKm(place, other) < 0.1
      )
    );
    expect(duplicates.map(({ id }) => id)).toEqual([]);
  });

  test('findNearestTown returns Vík for Reynisfjara', () => {
    expect(findNearestTown(placesById.reynisfjara).id).toBe('vik');
  });
});

describe('texts', () => {
  const SAFETY_CLAIM_PATTERNS = {
    en: /(?<!\p{L})safe|harmless|risk-free|no danger/iu,
    de: /\bsicher|ungefährlich|gefahrlos|harmlos|unbedenklich/i,
    is: /örugg|óhætt|hættulaus/i,
  };

  test.each(LANGUAGES)('every place has a name and a description in %s', (language) => {
    expect(
      listIdsWhere(({ name, description }) => !name[language] || !description[language])
    ).toEqual([]);
  });

  test.each(LANGUAGES)('no text in %s calls anything safe', (language) => {
    const matchingIds = listIdsWhere(({ description, tip }) =>
      SAFETY_CLAIM_PATTERNS[language].test(`${description[language]} ${tip?.[language]}`)
    );
    expect(matchingIds).toEqual([]);
  });
});

describe('safety facts', () => {
  test('every spring and pool has a bathing value', () => {
    const waterKindPattern = /spring|pool|spa|geyser|geothermal/;
    expect(
      listIdsWhere(({ kind = '', bathing }) => waterKindPattern.test(kind) && !bathing)
    ).toEqual([]);
  });

  test.each([
    ['deildartunguhver', 'no'],
    ['gunnuhver', 'no'],
    ['strokkur', 'no'],
    ['grjotagja', 'no'],
    ['snorralaug', 'no'],
    ['djupavogskorin', 'no'],
    ['blue-lagoon', 'managed'],
    ['laugardalslaug', 'managed'],
    ['reykjadalur', 'unchecked'],
    ['seljavallalaug', 'unchecked'],
  ])('bathing at %s is %s', (id, expectedBathing) => {
    expect(placesById[id].bathing).toBe(expectedBathing);
  });

  test('no place with bathing "no" serves the hot_springs interest', () => {
    expect(
      listIdsWhere(
        ({ bathing, interests }) => bathing === 'no' && interests?.includes('hot_springs')
      )
    ).toEqual([]);
  });

  test.each([
    ['reynisfjara', 'sneaker_waves'],
    ['vikurfjara', 'sneaker_waves'],
    ['latrabjarg', 'cliff_edge'],
    ['solheimajokull', 'glacier'],
    ['hverir', 'thin_crust'],
    ['fagradalsfjall', 'recent_lava'],
    ['grindavik', 'recent_lava'],
  ])('%s has the hazard %s', (id, expectedHazard) => {
    expect(placesById[id].hazards).toContain(expectedHazard);
  });

  test.each(['Kvennagjá', 'Ostakarið', 'Surtsey', 'Eldey', 'Búri'])(
    'the non-public place %s is excluded',
    (excludedName) => {
      expect(listIdsWhere(({ name }) => name.is === excludedName)).toEqual([]);
    }
  );
});

describe('visit facts', () => {
  test.each([
    ['gullfoss', 'car'],
    ['landmannalaugar', '4x4'],
    ['eldheimar', 'ferry'],
    ['grimsey', 'boat'],
    ['hornbjarg', 'boat'],
    ['vatnajokull', 'foot'],
    ['ingolfshofdi', 'tour'],
  ])('the access mode of %s is %s', (id, expectedMode) => {
    expect(placesById[id].access?.by).toBe(expectedMode);
  });

  test('every place that needs a 4x4 has a season', () => {
    expect(listIdsWhere(({ access, season }) => access?.by === '4x4' && !season)).toEqual([]);
  });

  test('visitMinutes covers the return walk at 4 km/h', () => {
    const tooShortIds = listIdsWhere(
      ({ access, visitMinutes }) => access && visitMinutes && visitMinutes < access.walkKm * 30
    );
    expect(tooShortIds).toEqual([]);
  });

  test.each(['hekla', 'snaefellsjokull', 'surtshellir', 'laugavegur-trail'])(
    '%s has no visitMinutes, which excludes it from the planner',
    (id) => {
      expect(placesById[id].visitMinutes).toBeUndefined();
    }
  );

  test.each([
    ['gullfoss', true],
    ['solheimasandur-plane-wreck', true],
    ['budakirkja', true],
    ['reykjavik-whale-watching', true],
    ['flyover-iceland', false],
    ['blue-lagoon', false],
    ['erpsstadir', false],
  ])('isOutdoorPlace(%s) is %s', (id, expected) => {
    expect(isOutdoorPlace(placesById[id])).toBe(expected);
  });
});
