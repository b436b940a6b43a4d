import { distanceKm } from '@varda/core/geo';
import { quakeListSchema } from '@varda/core/hazards/quake';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildQuakeFeature, buildQuakeReply } from '../../../dev/server/met-office-replies.ts';
import { EPICENTRE, listQuakePushes, publishQuakes } from '../../../test/support/hazards.ts';
import { addMinutes, createFix, moveNorth } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.close);

const getList = async () => (await server.guest.get('/quakes')).body;
const countPushes = async (user) => (await listQuakePushes(server, user)).length;
const listBeforeFirstPoll = await getList();

let quake;
beforeEach(async () => {
  await server.sql('truncate quakes, dev.kept');
  quake = { ...EPICENTRE, id: crypto.randomUUID(), magnitude: 3.4, time: await server.now() };
});

async function createUser(settings = {}, position = undefined) {
  const user = await server.signIn();
  await user.patch('/me', settings);
  if (position) await user.post('/me/position', createFix(position, await server.now()));
  return user;
}

describe('GET /quakes', () => {
  test('has fetchedAt null before the first poll', () => {
    expect(listBeforeFirstPoll).toMatchObject({ fetchedAt: null, quakes: [] });
  });

  test('describes a quake relative to the nearest town', async () => {
    await publishQuakes(server, [quake]);
    expect(quakeListSchema.parse(await getList()).quakes).toMatchObject([
      { ...EPICENTRE, id: quake.id, magnitude: 3.4, locationText: '3 km NE of Grindavík' },
    ]);
  });

  test('lists the last 48 hours, newest first', async () => {
    const quakes = [-49, -47, -1, 24].map((hours) => ({
      ...quake,
      id: String(hours),
      time: addMinutes(quake.time, hours * 60),
    }));
    await publishQuakes(server, quakes);
    expect((await getList()).quakes.map(({ id }) => id)).toEqual(['-1', '-47']);
  });

  test('shows the revised values', async () => {
    await publishQuakes(server, [quake]);
    await publishQuakes(server, [{ ...quake, magnitude: 2.1, properties: { depth: 0 } }]);
    expect((await getList()).quakes).toMatchObject([{ magnitude: 2.1, depthKm: 0 }]);
  });

  test('omits a quake that is absent from the latest reply', async () => {
    await publishQuakes(server, [quake]);
    await publishQuakes(server, []);
    expect((await getList()).quakes).toEqual([]);
  });

  test('omits a quake that was reclassified as "not existing"', async () => {
    await publishQuakes(server, [quake]);
    await publishQuakes(server, [{ ...quake, properties: { type: 'not existing' } }]);
    expect((await getList()).quakes).toEqual([]);
  });

  test('keeps the quakes and fetchedAt after a failed poll', async () => {
    await publishQuakes(server, [quake]);
    const { fetchedAt } = await getList();
    await server.guest.put('/dev/quakes', { detail: 'unavailable' });
    await server.advance(30);
    expect(await getList()).toMatchObject({ fetchedAt, quakes: [{ id: quake.id }] });
  });

  test('answers 204 for the current knownVersion', async () => {
    const { version } = await getList();
    expect((await server.guest.get(`/quakes?knownVersion=${version}`)).status).toBe(204);
  });

  test.each([
    ['gzip, br', 'gzip'],
    ['identity', undefined],
  ])('answers accept-encoding "%s" with content-encoding %s', async (accepted, expected) => {
    const headers = { 'accept-encoding': accepted };
    const response = await server.api.inject({ url: '/quakes', headers });
    expect(response.headers['content-encoding']).toBe(expected);
  });
});

describe('alerts', () => {
  test("a push names the magnitude and location in the user's language", async () => {
    const user = await createUser({ language: 'de' });
    await publishQuakes(server, [quake]);
    expect(await listQuakePushes(server, user)).toMatchObject([
      { title: 'Erdbeben M3,4', body: expect.stringContaining('3 km NO von Grindavík') },
    ]);
  });

  test.each([
    { magnitude: 2.94, quakeMinMag: 3, expectedCount: 0 },
    { magnitude: 2.96, quakeMinMag: 3, expectedCount: 1 },
    { magnitude: 3.26, quakeMinMag: 3.3, expectedCount: 1 },
  ])('magnitude $magnitude with minimum $quakeMinMag sends $expectedCount', async (testCase) => {
    const user = await createUser({ quakeMinMag: testCase.quakeMinMag });
    await publishQuakes(server, [{ ...quake, magnitude: testCase.magnitude }]);
    expect(await countPushes(user)).toBe(testCase.expectedCount);
  });

  test.each([
    { ageMinutes: 119, expectedCount: 1 },
    { ageMinutes: 121, expectedCount: 0 },
  ])(
    'a quake $ageMinutes minutes old sends $expectedCount',
    async ({ ageMinutes, expectedCount }) => {
      const user = await createUser();
      await publishQuakes(server, [{ ...quake, time: addMinutes(quake.time, -ageMinutes) }]);
      expect(await countPushes(user)).toBe(expectedCount);
    }
  );

  test('the radius condition in SQL agrees with distanceKm', async () => {
    const createCoordinate = (min, max) => fc.integer({ min, max }).map((value) => value / 1000);
    const userArbitrary = fc.record({
      lat: createCoordinate(62_000, 66_000),
      lng: createCoordinate(-26_000, -18_000),
      radius: fc.constantFrom(50, 100, 200),
    });
    const users = fc
      .sample(userArbitrary, { seed: 1, numRuns: 300, unbiased: true })
      .map((user) => ({ ...user, id: crypto.randomUUID() }));
    await server.sql(
      `insert into users (id, email, import_key, last_lat, last_lng, quake_radius_km, created_at)
       select id, id, id, lat, lng, radius, $2
       from jsonb_to_recordset($1) as input(id uuid, lat float8, lng float8, radius int)`,
      [JSON.stringify(users), quake.time]
    );

    await publishQuakes(server, [quake]);

    const recipients = await server.sql('select user_id from pushes where user_id = any($1)', [
      users.map(({ id }) => id),
    ]);
    const expectedUsers = users.filter((user) => distanceKm(user, EPICENTRE) <= user.radius);
    expect(expectedUsers.length).toBeGreaterThan(50);
    expect(recipients.map((row) => row.user_id).sort()).toEqual(
      expectedUsers.map(({ id }) => id).sort()
    );
  });

  test('a radius without a fix sends none', async () => {
    const user = await createUser({ quakeRadiusKm: 200 });
    await publishQuakes(server, [quake]);
    expect(await countPushes(user)).toBe(0);
  });

  test('"all Iceland" applies to a user who is abroad', async () => {
    const user = await createUser({}, { lat: 52.52, lng: 13.4 });
    await publishQuakes(server, [quake]);
    expect(await countPushes(user)).toBe(1);
  });

  test('"all Iceland" excludes Jan Mayen', async () => {
    const user = await createUser();
    await publishQuakes(server, [{ ...quake, lat: 71, lng: -8.5, magnitude: 5 }]);
    expect(await countPushes(user)).toBe(0);
  });

  test('sends once, for the first revision that reaches the minimum', async () => {
    const user = await createUser();
    for (const magnitude of [2.6, 3.1, 2.8, 3.9])
      await publishQuakes(server, [{ ...quake, magnitude }]);
    expect(await listQuakePushes(server, user)).toMatchObject([{ title: 'Earthquake M3.1' }]);
  });

  test('sends when a revision moves the quake into the radius', async () => {
    const user = await createUser({ quakeRadiusKm: 50 }, moveNorth(EPICENTRE, 55_000));
    await publishQuakes(server, [quake]);
    expect(await countPushes(user)).toBe(0);
    await publishQuakes(server, [{ ...quake, ...moveNorth(EPICENTRE, 10_000) }]);
    expect(await countPushes(user)).toBe(1);
  });

  test('sends once for a quake that is withdrawn and returns under another id', async () => {
    const user = await createUser();
    for (const quakes of [[quake], [], [{ ...quake, id: 'other' }]])
      await publishQuakes(server, quakes);
    expect(await countPushes(user)).toBe(1);
  });

  test('an alert whose transaction failed is sent by the next sweep', async () => {
    const user = await createUser();
    await server.sql('alter table pushes add constraint injected_failure check (false) not valid');
    await publishQuakes(server, [quake]);
    await server.sql('alter table pushes drop constraint injected_failure');
    expect(await countPushes(user)).toBe(0);
    await server.advance(1);
    expect(await countPushes(user)).toBe(1);
  });

  test('two instances that poll concurrently send once', async () => {
    const settings = { DATABASE_URL: server.environment.DATABASE_URL };
    const secondServer = await startTestServer({
      settings,
      outside: { clock: server.context.clock },
    });
    onTestFinished(secondServer.close);
    const user = await createUser();
    await server.guest.put('/dev/quakes', buildQuakeReply([buildQuakeFeature(quake)]));
    await Promise.all([server.advance(0), secondServer.advance(0)]);
    expect(await countPushes(user)).toBe(1);
  });

  test('the dev samples are listed without sending a push', async () => {
    const user = await createUser({ quakeMinMag: 2 });
    await server.advance(0);
    expect((await getList()).quakes.length).toBeGreaterThan(3);
    expect(await countPushes(user)).toBe(0);
  });
});
