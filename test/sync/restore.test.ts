import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Traveller } from '../support/client.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { createItem, createPut, createRating, createTrip } from '../support/sync/fixtures.ts';
import { launchOfflinePhone, type OfflinePhone } from '../support/sync/phone-test.ts';

const TABLES = ['ratings', 'sync_heads', 'sync_records', 'sync_past_commits', 'sync_clamped_edits'];

let server: TestServer;
let user: Traveller;
let phone: OfflinePhone;
const trip = createTrip();
const item = createItem(trip.id);

async function createBackup() {
  await server.sql('drop schema if exists backup cascade; create schema backup');
  for (const table of TABLES) await server.sql(`create table backup.${table} as table ${table}`);
}

async function restoreBackup() {
  for (const table of TABLES)
    await server.sql(`delete from ${table}; insert into ${table} table backup.${table}`);
}

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

beforeEach(async () => {
  user = await server.signIn();
  phone = await launchOfflinePhone(server.url, user);
  await phone.app.sync.put('trip', trip);
  await phone.app.sync.put('planItem', item);
  await phone.syncOnce();
  await createBackup();
});

async function syncAcrossRestore() {
  await phone.syncOnce();
  await restoreBackup();
  await phone.syncOnce();
}

test('a phone re-uploads a trip and items created after the backup', async () => {
  const newTrip = createTrip();
  const newItem = createItem(newTrip.id);
  await phone.app.sync.put('trip', newTrip);
  await phone.app.sync.put('planItem', newItem);
  await syncAcrossRestore();
  expect((await user.get(`/trips/${newTrip.id}`)).body).toMatchObject({ items: [newItem] });
});

test('a phone re-uploads a deletion made after the backup', async () => {
  await phone.app.sync.remove('trip', trip.id);
  await syncAcrossRestore();
  expect((await user.get('/trips')).body.trips).toEqual([]);
});

test('a re-uploaded rating returns to the ratings table', async () => {
  await phone.app.sync.put('rating', createRating({ stars: 5 }));
  await syncAcrossRestore();
  const rows = await server.sql('select stars from ratings where user_id = $1', [user.id]);
  expect(rows).toEqual([{ stars: 5 }]);
});

test('an unsent item is applied after its lost trip is re-uploaded', async () => {
  const newTrip = createTrip();
  await phone.app.sync.put('trip', newTrip);
  await phone.syncOnce();
  await restoreBackup();
  await phone.app.sync.put('planItem', createItem(newTrip.id));
  await phone.syncOnce();
  expect((await user.get(`/trips/${newTrip.id}`)).body.items).toHaveLength(1);
});

test('a phone pulls changes whose versions the restored server has reused', async () => {
  await phone.app.sync.put('trip', { ...trip, title: 'Renamed' });
  await phone.syncOnce();
  await restoreBackup();
  const edits = [createPut('trip', createTrip()), createPut('trip', createTrip())];
  await user.post('/sync/edits', { edits });
  await phone.syncOnce();
  expect(await phone.app.sync.list('trip')).toHaveLength(3);
});
