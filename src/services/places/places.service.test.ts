import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { createMemoryPhone } from '../../../test/support/device/memory-phone';
import { INSERT_PLACE_SQL } from '../../../test/support/places';
import { startTestServer } from '../../../test/support/server';
import { createItem, createTrip } from '../../../test/support/sync/fixtures';
import { readStoredChanges } from './change-feed';

let server;
let phone;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  phone = await createMemoryPhone(server.url);
});
afterEach(() => phone.kill());
afterAll(() => server.close());

async function launchSignedIn() {
  const app = await phone.launch();
  await app.session.begin(await server.signIn());
  await app.sync.flush();
  await app.places.refresh();
  return app;
}

function launchOffline() {
  phone.set({ online: false });
  return phone.launch();
}

async function addPhoto(placeId) {
  const url = `https://photos.example.test/${placeId}.jpg`;
  await server.sql(`UPDATE places SET photo_urls = $1, photo_credits = '{Anna}' WHERE id = $2`, [
    [url],
    placeId,
  ]);
  return url;
}

test('a first launch offline has the whole catalogue', async () => {
  const { places } = await launchOffline();
  expect(places.listPlaces().length).toBeGreaterThanOrEqual(2500);
});

test('a pulled insert is available after an offline restart', async () => {
  await server.sql(INSERT_PLACE_SQL, ['Testafoss']);
  await (await phone.launch()).places.refresh();

  const { places } = await launchOffline();
  expect(places.searchPlaces('testafoss')[0].id).toBe('Testafoss');
});

test('a delete is pulled when the network returns', async () => {
  const { places } = await launchOffline();
  await server.sql(`DELETE FROM places WHERE id = 'geysir'`);
  phone.set({ online: true });
  await expect.poll(() => places.findPlace('geysir')).toBeUndefined();
});

test('an update is pulled after a sync', async () => {
  const { places, sync } = await launchSignedIn();
  await server.sql(`UPDATE places SET visit_minutes = 7 WHERE id = 'vik'`);
  await sync.flush();
  await expect.poll(() => places.findPlace('vik').visitMinutes).toBe(7);
});

test('a rating that a sync has pulled replaces the snapshot only at the next refresh', async () => {
  const { db, places, sync } = await launchSignedIn();
  const snapshot = places.getCatalogue();
  await server.sql(`UPDATE places SET rating_sum = 4, rating_count = 1 WHERE id = 'hengifoss'`);
  await sync.flush();
  await expect
    .poll(async () => (await db.read(readStoredChanges)).changes.map(({ id }) => id))
    .toContain('hengifoss');
  expect(places.getCatalogue()).toBe(snapshot);

  await places.refresh();
  expect(places.findPlace('hengifoss').ratingCount).toBe(1);
});

test('a place saved offline is still saved after a restart', async () => {
  const app = await launchSignedIn();
  phone.set({ online: false });
  await app.places.setSaved('gullfoss', true);

  const { places } = await launchOffline();
  expect(await places.listSavedIds()).toEqual(['gullfoss']);
});

test('saving a place prefetches the photos of that place only', async () => {
  const url = await addPhoto('gullfoss');
  await addPhoto('godafoss');
  const { places } = await launchSignedIn();
  await places.setSaved('gullfoss', true);
  await expect.poll(() => [...phone.photos.prefetchedUrls]).toEqual([url]);
});

test('planning a place prefetches its photos', async () => {
  const url = await addPhoto('dynjandi');
  const { sync } = await launchSignedIn();
  const trip = createTrip();
  await sync.put('trip', trip);
  await sync.put('planItem', createItem(trip.id, { kind: 'place', placeId: 'dynjandi' }));
  await expect.poll(() => [...phone.photos.prefetchedUrls]).toEqual([url]);
});

test('a photo added to an already saved place is prefetched', async () => {
  const { places } = await launchSignedIn();
  await places.setSaved('thingvellir', true);
  const url = await addPhoto('thingvellir');
  await places.refresh();
  await expect.poll(() => [...phone.photos.prefetchedUrls]).toEqual([url]);
});
