import { loadBundledPlaces } from '@varda/content/catalogue';
import { isInside } from '@varda/core/geo';
import { INTERESTS } from '@varda/core/places/place';
import { PACES } from '@varda/core/planner/plan';
import { minutesOfTime } from '@varda/core/wall-time';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../../bench/measure.ts';
import { devModel } from '../../../dev/server/model/dev-model.ts';
import {
  contraryModel,
  createDayModel,
  createRandomModel,
} from '../../../test/support/planner/models.ts';
import { createPlanChecker } from '../../../test/support/planner/plan-checker.ts';
import { createRandomRequests } from '../../../test/support/planner/random-requests.ts';
import { loadRouter } from '../roads/roads.service.ts';
import { generatePlan } from './generate-plan.ts';
import { warmUpPlanner } from './warm-up.ts';

const REQUEST = {
  startDate: '2027-07-05',
  endDate: '2027-07-07',
  interests: ['nature'],
  pace: 'normal',
  startTown: 'reykjavik',
  language: 'en',
  vehicle: '2wd',
};
const SOUTH_WEST = [-24.2, 63.3, -18.6, 65.2];

const places = loadBundledPlaces();
const checker = createPlanChecker(places, (await loadRouter()).findRoute);

function createPlan(overrides = {}, model = devModel) {
  return generatePlan({ ...REQUEST, ...overrides }, { model, places, items: [] });
}

function listStops(plan) {
  return plan.days.flatMap(({ items }) =>
    items.map(({ placeId }) => places.find(({ id }) => id === placeId))
  );
}

describe('feasibility', () => {
  const random = seededRandom(7);

  test.each([
    ['good', devModel],
    ['random', createRandomModel(random)],
    ['contrary', contraryModel],
    ['empty', createDayModel(() => [])],
  ])('random requests give feasible plans with the %s model', async (_name, model) => {
    for (const request of createRandomRequests(places, 3, random)) {
      expect(checker.listViolations(await createPlan(request, model), request)).toEqual([]);
    }
  });

  test.each([
    [
      'the shortest days',
      { startDate: '2027-12-20', endDate: '2027-12-26', startTown: 'raufarhofn' },
    ],
    [
      'the end of the highland season',
      { startDate: '2027-09-13', endDate: '2027-09-18', vehicle: '4x4' },
    ],
    ['a start by car ferry', { startTown: 'vestmannaeyjar', pace: 'relaxed' }],
  ])('a plan for %s is feasible', async (_description, overrides) => {
    expect(
      checker.listViolations(await createPlan(overrides), { ...REQUEST, ...overrides })
    ).toEqual([]);
  });
});

describe('the checker', async () => {
  const plan = await createPlan();

  test.each([
    ['no time for the drive', { startTime: '00:00' }],
    ['drive time differs', { driveMinutesFromPrev: 999 }],
    ['repeated sight', { placeId: plan.days[0].items[0].placeId }],
    ['too much driving', { placeId: 'godafoss' }],
  ])('reports "%s"', (expectedViolation, overrides) => {
    const invalidPlan = structuredClone(plan);
    Object.assign(invalidPlan.days[0].items[1], overrides);
    expect(checker.listViolations(invalidPlan, REQUEST).join()).toContain(expectedViolation);
  });

  test('reports an outdoor stop before dawn', () => {
    const item = { ...plan.days[0].items[0], placeId: 'gullfoss', startTime: '09:30' };
    const days = [{ ...plan.days[0], date: '2027-12-21', items: [item] }];
    expect(checker.listViolations({ days }, REQUEST).join()).toContain('outdoors in darkness');
  });
});

describe('route', () => {
  test.each(PACES)('three %s days from Reykjavík stay in the south-west', async (pace) => {
    const stops = listStops(await createPlan({ pace }));
    expect(stops.filter((place) => !isInside(place, SOUTH_WEST))).toEqual([]);
  });

  test.each(PACES)('ten %s summer days go round the Ring Road', async (pace) => {
    const regions = listStops(await createPlan({ pace, endDate: '2027-07-14' })).map(
      ({ region }) => region
    );
    expect(regions).toEqual(expect.arrayContaining(['South', 'East', 'North', 'West']));
  });
});

describe('ten relaxed days from Ísafjörður, too few for a lap,', async () => {
  const stops = listStops(
    await createPlan({ startTown: 'isafjordur', pace: 'relaxed', endDate: '2027-07-14' })
  );

  test('include the major sight of the Westfjords', () => {
    expect(stops.map(({ id }) => id)).toContain('dynjandi');
  });

  test('stay in the western half of the island', () => {
    expect(stops.filter(({ lng }) => lng > -19.9)).toEqual([]);
  });
});

describe('a 4x4 in July', () => {
  const hikingRequest = { vehicle: '4x4', interests: ['hiking', 'hot_springs'] };
  const listStopIds = async (overrides) =>
    listStops(await createPlan({ ...hikingRequest, ...overrides })).map(({ id }) => id);

  test.each(['normal', 'packed'])('reaches Landmannalaugar in two %s days', async (pace) => {
    expect(await listStopIds({ pace, endDate: '2027-07-06' })).toContain('landmannalaugar');
  });

  test.each([
    ['hvolsvollur', ['thorsmork', 'valahnukur', 'stakkholtsgja', 'maelifell']],
    ['thingeyri', ['svalvogar']],
    ['reykjahlid', ['herdubreidarlindir']],
  ])('from %s is offered no place that needs a large 4x4', async (startTown, excludedIds) => {
    const offeredIds = [];
    const model = createDayModel(({ candidates }) => {
      offeredIds.push(...candidates.map(({ placeId }) => placeId));
      return [];
    });
    const promotedPlaces = places.map((place) =>
      excludedIds.includes(place.id) ? { ...place, notability: 5 } : place
    );
    const request = { ...REQUEST, vehicle: '4x4', pace: 'packed', startTown };
    await generatePlan(request, { model, places: promotedPlaces, items: [] });
    expect(offeredIds.filter((id) => excludedIds.includes(id))).toEqual([]);
  });
});

test('a visit lasts at least the return walk from the road, whatever the catalogue says', async () => {
  const editedPlaces = places.map((place) =>
    place.id === 'stokksnes' ? { ...place, visitMinutes: 40 } : place
  );
  const request = { ...REQUEST, startTown: 'hofn' };
  const { days } = await generatePlan(request, {
    model: devModel,
    places: editedPlaces,
    items: [],
  });
  const { startTime, endTime } = days
    .flatMap(({ items }) => items)
    .find(({ placeId }) => placeId === 'stokksnes');
  expect(minutesOfTime(endTime) - minutesOfTime(startTime)).toBe(80);
});

test('the warm-up does not change a plan', async () => {
  const expectedPlan = await createPlan();
  await warmUpPlanner(places, async () => {});
  expect(await createPlan()).toEqual(expectedPlan);
});

describe('ten days with every interest and a model that chooses nothing', async () => {
  const request = { ...REQUEST, endDate: '2027-07-14', interests: [...INTERESTS] };
  const plan = await createPlan(
    request,
    createDayModel(() => [])
  );

  test('serve every interest', () => {
    expect(checker.listUnservedInterests(plan, request)).toEqual([]);
  });

  test('include the major sights on the way', () => {
    expect(listStops(plan).map(({ id }) => id)).toEqual(
      expect.arrayContaining(['skogafoss', 'jokulsarlon', 'godafoss'])
    );
  });

  test('include a hidden gem', () => {
    expect(listStops(plan).map(({ category }) => category)).toContain('hidden_gem');
  });
});

describe('the model', () => {
  test('decides the optional stops and their tips', async () => {
    let chosenStop;
    const model = createDayModel(({ candidates }) => {
      chosenStop = { placeId: candidates.at(-1).placeId, tip: 'Come early.' };
      return [chosenStop];
    });
    const plan = await createPlan({ endDate: REQUEST.startDate, startTown: 'blonduos' }, model);
    expect(plan.days[0].items).toContainEqual(expect.objectContaining(chosenStop));
  });

  test('receives at most 6,500 characters per day', async () => {
    const promptLengths = [];
    const model = createDayModel((prompt) => {
      promptLengths.push(JSON.stringify(prompt).length);
      return [];
    });
    await createPlan({ interests: [...INTERESTS], pace: 'packed', language: 'de' }, model);
    expect(Math.max(...promptLengths)).toBeLessThan(6500);
  });
});
