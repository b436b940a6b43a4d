import { MINUTE_MS } from '@varda/core/clock';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { EPICENTRE, publishQuakes, publishWarnings } from '../../../test/support/hazards.ts';
import { addMinutes } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

const server = await startTestServer();
afterAll(server.close);

let publishedQuakes;
beforeEach(async () => {
  publishedQuakes = [];
  await server.sql('truncate quakes');
  await publishQuakes(server, []);
});

/** Adds one distinct quake per magnitude, all in the same poll. */
async function addQuakes(...magnitudes) {
  const now = await server.now();
  for (const magnitude of magnitudes) {
    const time = addMinutes(now, publishedQuakes.length - 100);
    publishedQuakes.push({ ...EPICENTRE, id: crypto.randomUUID(), magnitude, time });
  }
  await publishQuakes(server, publishedQuakes);
}

async function launchPhone(position = null) {
  return launchSignedInPhone(server, await server.signIn(), { position });
}

const countCachedQuakes = async (app) => (await app.quakes.readCache())?.quakes.length;

describe('cache', () => {
  test('keeps the list and its fetchedAt across an offline restart', async () => {
    await addQuakes(1.2);
    const { phone, app } = await launchPhone();
    await app.quakes.refreshCache();
    phone.set({ online: false });
    const restartedApp = await phone.launch();
    expect(await restartedApp.quakes.readCache()).toEqual((await server.guest.get('/quakes')).body);
  });

  test('does not write when the version is unchanged', async () => {
    const { app } = await launchPhone();
    await app.quakes.refreshCache();
    const writtenTopics = [];
    app.db.watch((topics) => writtenTopics.push(...topics));
    await app.quakes.refreshCache();
    expect(writtenTopics).not.toContain(app.quakes.topic);
  });

  test('a quake push refreshes the list', async () => {
    const { app } = await launchPhone();
    await app.quakes.refreshCache();
    await addQuakes(3.4);
    await expect.poll(() => countCachedQuakes(app)).toBe(1);
  });

  test('downloads no quake list in the background', async () => {
    const { phone, app } = await launchPhone();
    await app.quakes.refreshCache();
    phone.set({ foreground: false });
    await addQuakes(3.4);
    await app.quakes.refreshCache();
    expect(await countCachedQuakes(app)).toBe(0);
  });

  test('the background task refreshes the warnings', async () => {
    const { phone, app } = await launchPhone();
    await app.warnings.refreshCache();
    phone.set({ foreground: false });
    await publishWarnings(server, [{ color: 'Red' }]);
    await phone.alerts.runBackgroundTask();
    expect((await app.warnings.readCache()).warnings).toMatchObject([{ color: 'red' }]);
  });
});

describe('alert origin', () => {
  test.each([
    ['in Iceland', EPICENTRE, expect.objectContaining(EPICENTRE)],
    ['abroad', { lat: 52.52, lng: 13.4 }, null],
  ])('of a phone %s', async (_description, position, expected) => {
    const { app } = await launchPhone(position);
    await app.account.updateProfile({ quakeRadiusKm: 100 });
    expect(await app.quakes.fetchAlertOrigin()).toEqual(expected);
  });
});

describe('swarm', () => {
  async function receiveQuakes(phone, ...magnitudes) {
    await addQuakes(...magnitudes);
    await expect.poll(() => phone.alerts.system.history.length).toBe(publishedQuakes.length);
  }
  const listChannels = (phone) => phone.alerts.system.history.map(({ channel }) => channel);

  test('stacks the quakes of several polls in one notification', async () => {
    const { phone } = await launchPhone();
    await receiveQuakes(phone, 3.1, 3.6, 3.2);
    await receiveQuakes(phone, 4.4, 3);
    expect([...phone.alerts.system.displayed.values()]).toMatchObject([
      {
        title: '5 earthquakes, strongest M4.4',
        body: expect.stringMatching(/^M4.4 · 3 km NE of Grindavík/),
      },
    ]);
  });

  test('sounds for the first quake and for a stronger one', async () => {
    const { phone } = await launchPhone();
    await receiveQuakes(phone, 3.1, 3.6);
    await receiveQuakes(phone, 3.64);
    await receiveQuakes(phone, 4.4);
    expect(listChannels(phone)).toEqual(['quake', 'quake_swarm', 'quake_swarm', 'quake']);
  });

  test('sounds for a weaker quake after 30 minutes', async () => {
    const { phone } = await launchPhone();
    await receiveQuakes(phone, 4.4);
    phone.shiftClock(30 * MINUTE_MS);
    await receiveQuakes(phone, 3);
    expect(listChannels(phone)).toEqual(['quake', 'quake']);
  });
});
