import { describe, expect, test } from 'vitest';
import {
  buildItem,
  createSight,
  buildRoutedDays,
  buildRoutedResult,
  GULLFOSS,
  interpolatePoint,
  REYKJAVIK,
  VIK,
} from '../../../test/support/trips.ts';
import { minutesOfTime } from '../wall-time.ts';
import { createDayPlan } from './day-plan.ts';

const PLACES = [
  createSight('waterfall', { ...GULLFOSS, visitMinutes: 45 }),
  createSight('hike', { ...VIK, category: 'hike', visitMinutes: 360 }),
  createSight('museum', { ...REYKJAVIK, category: 'museum' }),
  createSight('highland', { ...VIK, access: { by: '4x4', walkKm: 0 } }),
];

/** Every leg takes 60 minutes and is 100 km long unless `getResult` overrides it. */
function buildPlan(items, { getResult = undefined, fuelStations = [], dayIndex = 0 } = {}) {
  const days = buildRoutedDays(items, getResult);
  return createDayPlan(days[dayIndex], days, {
    findPlace: (placeId) => PLACES.find(({ id }) => id === placeId),
    isOutdoor: (place) => place.category !== 'museum',
    fuelStations,
  });
}

function buildVisit(placeId, fields = {}) {
  const { lat, lng } = PLACES.find(({ id }) => id === placeId);
  return buildItem(placeId, { placeId, lat, lng, ...fields });
}

function listWarnings(type, items, options = {}) {
  return buildPlan(items, options).warnings.filter((warning) => warning.type === type);
}

describe('schedule', () => {
  test('projects an arrival from the typical visit duration and the drive', () => {
    const { entries } = buildPlan([
      buildVisit('waterfall', { startTime: '11:00' }),
      buildVisit('museum'),
    ]);
    expect(entries[1].expectedStart).toBe(minutesOfTime('12:45'));
  });

  test('derives the latest departure from the next startTime', () => {
    const { entries } = buildPlan([
      buildVisit('waterfall'),
      buildVisit('museum', { startTime: '14:00' }),
    ]);
    expect(entries[1].latestDeparture).toBe(minutesOfTime('13:00'));
  });

  test('projects no arrival after a leg without a route', () => {
    const items = [buildVisit('waterfall', { startTime: '11:00' }), buildVisit('museum')];
    const getResult = () => ({ status: 'no_route', reason: 'no_road_nearby' });
    expect(buildPlan(items, { getResult }).entries[1].expectedStart).toBeNull();
  });

  test('totals the legs of the day', () => {
    const { driving } = buildPlan(['museum', 'waterfall', 'hike'].map((id) => buildVisit(id)));
    expect(driving).toEqual({ minutes: 120, km: 200, isEstimated: false, isPartial: false });
  });
});

describe('a stop 3 km from the road', () => {
  const getGapKm = ({ lat }) => (lat === GULLFOSS.lat ? 3 : 0);
  const getResult = (request) =>
    buildRoutedResult(request, {
      startGapKm: getGapKm(request.from),
      endGapKm: getGapKm(request.to),
    });
  const firstVisit = buildVisit('museum', { startTime: '09:00', endTime: '10:00' });
  const tour = buildItem('tour', {
    kind: 'tour',
    startTime: '11:30',
    endTime: '13:00',
    ...GULLFOSS,
  });
  const buildPlanVia = (item) => buildPlan([firstVisit, item, buildVisit('hike')], { getResult });

  test('lasts at least the return walk if it is a visit', () => {
    expect(buildPlanVia(buildVisit('waterfall')).entries[1].visitMinutes).toBe(120);
  });

  test('delays the next stop if its endTime leaves no time for the return walk', () => {
    const visit = buildVisit('waterfall', { startTime: '11:00', endTime: '11:30' });
    expect(buildPlanVia(visit).entries[2].expectedStart).toBe(minutesOfTime('14:00'));
  });

  test('is reached after the walk if it is a tour', () => {
    expect(buildPlanVia(tour).entries[1].lateMinutes).toBe(30);
  });

  test('is followed by the walk back if it is a tour', () => {
    expect(buildPlanVia(tour).entries[2].expectedStart).toBe(minutesOfTime('15:00'));
  });

  test('adds no walk to the driving total', () => {
    expect(buildPlanVia(tour).driving).toMatchObject({ minutes: 120, km: 200 });
  });
});

describe('late warning', () => {
  const firstVisit = buildVisit('museum', { startTime: '10:00', endTime: '11:00' });

  test('reports the minutes by which the drive exceeds the gap', () => {
    const items = [firstVisit, buildVisit('waterfall', { startTime: '11:40' })];
    expect(listWarnings('late', items)).toMatchObject([{ item: { id: 'waterfall' }, minutes: 20 }]);
  });

  test('is absent when the drive fits exactly', () => {
    expect(
      listWarnings('late', [firstVisit, buildVisit('waterfall', { startTime: '12:00' })])
    ).toEqual([]);
  });

  test('counts the drives, but not the typical visit, of an untimed stop in between', () => {
    const items = [firstVisit, buildVisit('waterfall'), buildVisit('hike', { startTime: '12:30' })];
    expect(listWarnings('late', items)).toMatchObject([{ minutes: 30 }]);
  });

  test('is absent for an arrival after check-in opens', () => {
    const hotel = buildItem('hotel', { kind: 'hotel', startTime: '11:00', ...VIK });
    expect(listWarnings('late', [firstVisit, hotel])).toEqual([]);
  });

  test('is absent for a departure before the check-out time', () => {
    const hotel = buildItem('hotel', { kind: 'hotel', endTime: '11:00', ...VIK });
    const visit = buildVisit('museum', { date: '2027-12-04', startTime: '09:00' });
    expect(listWarnings('late', [hotel, visit], { dayIndex: 1 })).toEqual([]);
  });

  test('compares a drive item with its own departure and arrival', () => {
    const drive = buildItem('drive', {
      kind: 'drive',
      startTime: '12:00',
      endTime: '12:45',
      ...VIK,
    });
    expect(listWarnings('late', [firstVisit, drive])).toMatchObject([{ minutes: 15 }]);
  });
});

describe('daylight warnings on 3 December', () => {
  test.each([
    ['starts after dusk', [buildVisit('waterfall', { startTime: '18:00' })]],
    ['ends after dusk', [buildVisit('waterfall', { startTime: '14:00', endTime: '18:00' })]],
    [
      'is projected after dusk',
      [buildVisit('museum', { endTime: '17:00' }), buildVisit('waterfall')],
    ],
  ])('reports an outdoor stop that %s', (_description, items) => {
    expect(listWarnings('dark', items)).toMatchObject([{ item: { id: 'waterfall' } }]);
  });

  test.each([
    ['an outdoor stop at noon', buildVisit('waterfall', { startTime: '12:00' })],
    ['an indoor stop at night', buildVisit('museum', { startTime: '20:00' })],
    ['a tour at night', buildVisit('waterfall', { kind: 'tour', startTime: '22:00' })],
  ])('ignores %s', (_description, item) => {
    expect(buildPlan([item]).warnings).toEqual([]);
  });

  test('reports untimed outdoor stops that exceed the daylight', () => {
    const warnings = listWarnings('short_daylight', [buildVisit('waterfall'), buildVisit('hike')]);
    expect(warnings).toMatchObject([{ requiredMinutes: 45 + 60 + 360 }]);
  });
});

describe('4x4 warning', () => {
  const summer = { date: '2027-07-15' };
  const items = ['museum', 'waterfall', 'hike'].map((id) => buildVisit(id, summer));

  test.each([
    ['are rejected for 2WD', () => ({ status: 'no_route', reason: 'needs_4x4' })],
    ['use a highland road', (request) => buildRoutedResult(request, { needs4x4: true })],
  ])('is reported once for consecutive legs that %s', (_description, getResult) => {
    expect(listWarnings('needs_4x4', items, { getResult })).toMatchObject([
      { item: { id: 'waterfall' } },
    ]);
  });

  test('uses the catalogue access mode for a stop without a leg', () => {
    expect(listWarnings('needs_4x4', [buildVisit('highland', summer)])).toHaveLength(1);
  });

  test('includes the season for a date on which a 4x4 is not sufficient', () => {
    expect(buildPlan([buildVisit('highland')]).warnings).toMatchObject([
      { type: 'highland_out_of_season' },
    ]);
  });
});

describe('fuel warning', () => {
  const items = [buildVisit('museum'), buildVisit('hike')];
  const createResultGetter = (km) => (request) => buildRoutedResult(request, { km });
  const buildStation = (fraction) =>
    createSight('station', interpolatePoint(REYKJAVIK, VIK, fraction));

  test.each([
    { km: 149, expectedCount: 0 },
    { km: 150, expectedCount: 1 },
  ])('$km km without a station produces $expectedCount warnings', ({ km, expectedCount }) => {
    expect(listWarnings('fuel', items, { getResult: createResultGetter(km) })).toHaveLength(
      expectedCount
    );
  });

  test('is absent when a station splits the route', () => {
    const options = { getResult: createResultGetter(280), fuelStations: [buildStation(0.5)] };
    expect(listWarnings('fuel', items, options)).toEqual([]);
  });

  test('ignores a station that is far from the road', () => {
    const options = {
      getResult: createResultGetter(200),
      fuelStations: [createSight('far', GULLFOSS)],
    };
    expect(listWarnings('fuel', items, options)).toMatchObject([{ km: 200 }]);
  });

  test('names the last station before the gap', () => {
    const options = { getResult: createResultGetter(280), fuelStations: [buildStation(0.2)] };
    expect(listWarnings('fuel', items, options)).toMatchObject([
      { lastStation: { id: 'station' } },
    ]);
  });

  test('carries the distance over from the previous day', () => {
    const twoDays = [...items, buildVisit('waterfall', { date: '2027-12-04' })];
    expect(listWarnings('fuel', twoDays, { dayIndex: 1 })).toMatchObject([{ km: 200 }]);
  });

  test('is reported on the day on which a multi-day gap begins', () => {
    const twoDays = [...items, buildVisit('waterfall', { date: '2027-12-04' })];
    expect(listWarnings('fuel', twoDays)).toMatchObject([{ km: 200 }]);
  });
});
