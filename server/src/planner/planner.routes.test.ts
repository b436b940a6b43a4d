import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { skipMidnight } from '../../../test/support/midnight.ts';
import { startModelServer } from '../../../test/support/model-server.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createPut, createTrip } from '../../../test/support/sync/fixtures.ts';
import { createModel } from '../ai/model.ts';

const REQUEST = {
  startDate: '2027-07-05',
  endDate: '2027-07-05',
  interests: ['hot_springs', 'hiking'],
  pace: 'normal',
  startTown: 'Akureyri',
  language: 'en',
};

const modelServer = await startModelServer();
const model = createModel({
  MODEL_URL: modelServer.url,
  MODEL_NAME: 'test',
  MODEL_TIMEOUT_SECONDS: 30,
});
const server = await startTestServer({ outside: { model } });
afterAll(modelServer.close);
afterAll(server.close);
beforeEach(() => skipMidnight(server));

let user;
beforeEach(async () => {
  user = await server.signIn();
  modelServer.requests.length = 0;
  modelServer.reply = () => ({ content: '{"stops":[]}' });
});

function requestPlan(overrides = {}) {
  return user.post('/ai/plan', { ...REQUEST, ...overrides });
}

async function getDailyUseCount() {
  const [row] = await server.sql('select count from daily_uses where user_id = $1', [user.id]);
  return row.count;
}

describe('startTown', () => {
  test.each([
    [' reykjavik ', 'Reykjavík'],
    ['ISAFJORDUR', 'Ísafjörður'],
    ['Egilstadir', 'Egilsstaðir'],
    ['Keflavík', 'Keflavík'],
    ['keflavik airport', 'Keflavík Airport'],
  ])('%j matches %s', async (startTown, expectedName) => {
    expect((await requestPlan({ startTown })).body.days[0].endsAt.name).toBe(expectedName);
  });

  test.each([
    ['Timbuktu', 'unknown_town'],
    ['Gullfoss', 'unknown_town'],
    ['Grímsey', 'town_unreachable'],
  ])('%s returns 422 %s', async (startTown, code) => {
    expect(await requestPlan({ startTown })).toMatchObject({ status: 422, body: { code } });
  });
});

test.each([
  { endDate: '2027-07-04' },
  { endDate: '2027-07-26' },
  { startDate: '2027-02-30' },
  { interests: [] },
  { interests: ['shopping'] },
  { pace: 'frantic' },
  { startTown: '' },
])('returns 400 for %j', async (overrides) => {
  expect((await requestPlan(overrides)).status).toBe(400);
});

test('asks the model for tips in the requested language', async () => {
  await requestPlan({ language: 'is' });
  expect(modelServer.requests[0].body.messages[0].content).toContain('in Icelandic');
});

test.each([
  ['status 500', { status: 500 }],
  ['status 429', { status: 429 }],
  ['invalid JSON', { content: '{"stops":[' }],
  ['a truncated reply', { content: '{"stops":[]}', finishReason: 'length' }],
])('returns 503 if the model answers with %s', async (_description, reply) => {
  modelServer.reply = () => reply;
  expect(await requestPlan()).toMatchObject({
    status: 503,
    body: { code: 'plan_failed', message: "Couldn't create a plan, try again" },
  });
});

describe('daily limit', () => {
  test('10 of 12 concurrent requests succeed', async () => {
    const responses = await Promise.all(Array.from({ length: 12 }, () => requestPlan()));
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(200),
      429,
      429,
    ]);
  });

  test('a failed request is not counted', async () => {
    modelServer.reply = () => ({ status: 500 });
    await requestPlan();
    expect(await getDailyUseCount()).toBe(0);
  });

  test('a cancelled request is not counted', async () => {
    const controller = new AbortController();
    modelServer.reply = () => {
      controller.abort();
      return 'silence';
    };
    const response = fetch(`${server.url}/ai/plan`, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(REQUEST),
      signal: controller.signal,
    });
    await expect(response).rejects.toThrow('aborted');
    await expect.poll(getDailyUseCount).toBe(0);
  });
});

describe('tripId', () => {
  test("returns 404 for another user's trip", async () => {
    const trip = createTrip();
    const owner = await server.signIn();
    await owner.post('/sync/edits', { edits: [createPut('trip', trip)] });
    expect((await requestPlan({ tripId: trip.id })).status).toBe(404);
  });

  test('returns 422 for dates outside the trip', async () => {
    const trip = createTrip({ endDate: '2027-07-04' });
    await user.post('/sync/edits', { edits: [createPut('trip', trip)] });
    expect((await requestPlan({ tripId: trip.id })).body.code).toBe('outside_trip');
  });
});

test('omits a place that a curator has closed', async () => {
  const [{ placeId }] = (await requestPlan()).body.days[0].items;
  await server.sql(
    "update places set opening_hours = 'off', opening_hours_as_of = '2027' where id = $1",
    [placeId]
  );
  const { items } = (await requestPlan()).body.days[0];
  expect(items.map((item) => item.placeId)).not.toContain(placeId);
});
