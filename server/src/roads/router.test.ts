import { loadBundledPlaces } from '@varda/content/catalogue';
import { TOWNS } from '@varda/content/towns';
import { distanceKm } from '@varda/core/geo';
import { getAccessLevel } from '@varda/core/roads/access-level';
import { toPoint } from '@varda/core/roads/section';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSection } from '../../../test/support/road-section.ts';
import { UNREACHABLE_MINUTES } from './drive-times.ts';
import { loadRouter } from './roads.service.ts';
import { createRouter } from './router.ts';

const JANUARY = '2027-01-15';
const JULY = '2027-07-15';
const REYKJAVIK = { lat: 64.1466, lng: -21.9426 };
const AKUREYRI = { lat: 65.683, lng: -18.1122 };
const GULLFOSS = { lat: 64.3271, lng: -20.1199 };
const GEYSIR = { lat: 64.3104, lng: -20.3024 };
const THORSMORK = { lat: 63.6776, lng: -19.4824 };
const HVERAVELLIR = { lat: 64.8665, lng: -19.5543 };
const MJOIFJORDUR = { lat: 65.2021, lng: -13.7964 };

const router = await loadRouter();

function findRoute(from, to, vehicle = '2wd', date = JULY) {
  return router.findRoute({ from, to, vehicle, date });
}

function getClosestApproachKm(route, point) {
  return Math.min(...route.line.map((position) => distanceKm(toPoint(position), point)));
}

test.each([
  ['reynisfjara', { lat: 63.4043, lng: -19.0445 }],
  ['reykjadalur', { lat: 64.0224, lng: -21.2115 }],
  ['solheimajokull', { lat: 63.5303, lng: -19.3707 }],
  ['solheimasandur-plane-wreck', { lat: 63.4908, lng: -19.3639 }],
])('the route to %s ends at its car park', (placeId, carPark) => {
  const place = loadBundledPlaces().find(({ id }) => id === placeId);
  const { line } = findRoute(REYKJAVIK, place);
  expect(distanceKm(toPoint(line[line.length - 1]), carPark)).toBeLessThan(0.3);
});

describe('vehicle and season', () => {
  test('every mainland town is reachable by 2WD in January', () => {
    const mainlandTowns = TOWNS.filter(
      ({ name }) => !['Grímsey', 'Hrísey', 'Flatey'].includes(name)
    );
    const unreachable = mainlandTowns.filter(
      (town) => findRoute(REYKJAVIK, town, '2wd', JANUARY).endGapKm > 1
    );
    expect(unreachable).toEqual([]);
  });

  test.each([
    ['Geysir', GEYSIR],
    ['Gullfoss', GULLFOSS],
  ])('%s is reachable by 2WD in January', (_name, point) => {
    expect(findRoute(REYKJAVIK, point, '2wd', JANUARY).endGapKm).toBeLessThan(0.5);
  });

  test.each([
    ['35', GULLFOSS, { lat: 65.66, lng: -20.28 }, HVERAVELLIR],
    ['550', { lat: 64.28, lng: -21.08 }, { lat: 64.7, lng: -20.87 }, { lat: 64.55, lng: -20.8 }],
    [
      '570',
      { lat: 64.769, lng: -23.624 },
      { lat: 64.895, lng: -23.71 },
      { lat: 64.82, lng: -23.72 },
    ],
  ])('2WD avoids highland road %s in July', (_roadNumber, from, to, pass) => {
    expect(getClosestApproachKm(findRoute(from, to), pass)).toBeGreaterThan(3);
  });

  test('4x4 crosses the highlands on road 35 in July', () => {
    expect(getClosestApproachKm(findRoute(GULLFOSS, AKUREYRI, '4x4'), HVERAVELLIR)).toBeLessThan(3);
  });

  test('4x4 takes the 2WD route in January', () => {
    expect(findRoute(GULLFOSS, AKUREYRI, '4x4', JANUARY)).toEqual(
      findRoute(GULLFOSS, AKUREYRI, '2wd', JANUARY)
    );
  });

  test.each([
    ['needs_4x4', THORSMORK, '2wd', JULY],
    ['out_of_season', THORSMORK, '4x4', JANUARY],
    ['out_of_season', MJOIFJORDUR, '2wd', JANUARY],
    ['no_road_nearby', { lat: 64.4164, lng: -17.3167 }, '4x4', JULY],
    ['outside_iceland', { lat: 52.52, lng: 13.405 }, '2wd', JULY],
    ['outside_iceland', { lat: 90, lng: -20 }, '2wd', JULY],
  ])('throws %s for %j by %s on %s', (code, to, vehicle, date) => {
    expect(() => findRoute(REYKJAVIK, to, vehicle, date)).toThrow(
      expect.objectContaining({ status: 422, code })
    );
  });
});

describe('route details', () => {
  test('names the car ferry', () => {
    expect(findRoute(REYKJAVIK, { lat: 63.4427, lng: -20.2734 }).ferries).toEqual(['Herjólfur']);
  });

  test('names the F-roads', () => {
    expect(findRoute(REYKJAVIK, THORSMORK, '4x4').fRoads).toEqual(['F249']);
  });

  test('sets needs4x4 for a highland road without an F prefix', () => {
    expect(findRoute(GULLFOSS, AKUREYRI, '4x4')).toMatchObject({ fRoads: [], needs4x4: true });
  });

  test('counts the fords', () => {
    expect(findRoute(REYKJAVIK, THORSMORK, '4x4').fords).toBeGreaterThan(0);
  });

  test('reports the distance from the end of the road to the destination', () => {
    const glymur = { lat: 64.3912, lng: -21.2515 };
    const { line, endGapKm } = findRoute(REYKJAVIK, glymur);
    expect(endGapKm).toBeCloseTo(distanceKm(toPoint(line.at(-1)), glymur), 1);
  });

  test('a route between equal points has zero length', () => {
    expect(findRoute(GEYSIR, GEYSIR)).toMatchObject({ minutes: 0, km: 0 });
  });

  test('a one-way section is not driven backwards', async () => {
    const loop = await createRouter([
      createSection(0, 4, { isOneWay: true }),
      createSection(4, 0, {
        lengthM: 10_000,
        line: [
          [-20, 64.04],
          [-20.1, 64.02],
          [-20, 64],
        ],
      }),
    ]);
    const request = { from: { lat: 64.03, lng: -20 }, to: { lat: 64.01, lng: -20 } };
    expect(loop.findRoute({ ...request, vehicle: '2wd', date: JULY }).km).toBe(12.2);
  });
});

describe('properties of random routes', () => {
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: 63_400, max: 66_500 }).map((value) => value / 1000),
    lng: fc.integer({ min: -24_500, max: -13_500 }).map((value) => value / 1000),
  });
  const requestArbitrary = fc
    .record({
      from: pointArbitrary,
      to: pointArbitrary,
      vehicle: fc.constantFrom('2wd', '4x4'),
      date: fc.constantFrom(JANUARY, JULY),
    })
    .filter((request) => snapEndpoints(request).every((snaps) => snaps.length > 0));

  function snapEndpoints({ from, to, vehicle, date }) {
    return [from, to].map((point) => router.findUsableSnaps(point, getAccessLevel(vehicle, date)));
  }

  function assertForRandomRoutes(assertRoute) {
    const property = fc.property(requestArbitrary, (request) => {
      assertRoute(router.findRoute(request), request);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  }

  test('a 2WD route has no F-road or ford', () => {
    assertForRandomRoutes((route, { vehicle }) => {
      fc.pre(vehicle === '2wd');
      expect(route).toMatchObject({ fRoads: [], fords: 0, needs4x4: false });
    });
  });

  test('the length of the line is within 3% of km', () => {
    assertForRandomRoutes(({ line, km }) => {
      const points = line.map(toPoint);
      const lineKm = points
        .slice(1)
        .reduce((sum, point, index) => sum + distanceKm(points[index], point), 0);
      expect(Math.abs(lineKm - km)).toBeLessThan(km * 0.03 + 0.1);
    });
  });

  test('A* and Dijkstra return the same minutes', () => {
    assertForRandomRoutes(({ minutes }, request) => {
      const [origin, destination] = snapEndpoints(request);
      const accessLevel = getAccessLevel(request.vehicle, request.date);
      const calculateRow = router.createDriveTimeCalculator([destination], accessLevel);
      expect([...calculateRow(origin)]).toEqual([minutes]);
    });
  });

  test('A* and Dijkstra return the same minutes between nearby points', () => {
    assertForRandomRoutes(({ line }, request) => {
      const nearbyRequest = { ...request, to: toPoint(line[Math.min(3, line.length - 1)]) };
      const [origin, destination] = snapEndpoints(nearbyRequest);
      const accessLevel = getAccessLevel(request.vehicle, request.date);
      const calculateRow = router.createDriveTimeCalculator([destination], accessLevel);
      expect([...calculateRow(origin)]).toEqual([router.findRoute(nearbyRequest).minutes]);
    });
  });

  test('Dijkstra with maxCost returns the exact minutes or UNREACHABLE_MINUTES', () => {
    assertForRandomRoutes(({ minutes }, request) => {
      const [origin, destination] = snapEndpoints(request);
      const accessLevel = getAccessLevel(request.vehicle, request.date);
      const calculateRow = router.createDriveTimeCalculator([destination], accessLevel);
      expect([...calculateRow(origin, minutes - 1)]).toEqual([UNREACHABLE_MINUTES]);
      expect([...calculateRow(origin, minutes * 2 + 300)]).toEqual([minutes]);
    });
  });
});
