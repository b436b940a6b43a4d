import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { createMemoryPhone } from '../support/device/memory-phone.ts';
import { startMemoryServer } from '../support/sync/memory-server.ts';
import { TRIP } from '../support/trips.ts';

const { title, startDate, endDate, vehicle } = TRIP;
const buildNote = (noteTitle) => ({ kind: 'note', title: noteTitle, date: startDate });

let server, phone, app, tripId;

beforeAll(async () => {
  server = await startMemoryServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  phone = await createMemoryPhone(server.url);
  phone.set({ online: false });
  app = await phone.launch();
  await app.session.begin(await server.signIn());
  tripId = await app.trips.createTrip(
    { title, startDate, endDate, vehicle },
    ['a', 'b', 'c'].map(buildNote)
  );
});
afterEach(() => phone.kill());

async function listTitles(date = startDate) {
  const { days } = await app.trips.findItinerary(tripId);
  return days.find((day) => day.date === date).entries.map((entry) => entry.item.title);
}

async function findItem(itemTitle) {
  const { items } = await app.trips.findItinerary(tripId);
  return items.find((item) => item.title === itemTitle);
}

test('an offline reorder persists across a restart', async () => {
  await app.trips.moveItemToIndex((await findItem('c')).id, 0);
  app = await phone.launch();
  expect(await listTitles()).toEqual(['c', 'a', 'b']);
});

test('a reorder queues one edit', async () => {
  phone.set({ online: true });
  await app.sync.flush();
  phone.set({ online: false });
  await app.trips.moveItemToIndex((await findItem('c')).id, 1);
  expect(app.sync.state.getState().waiting).toBe(1);
});

test('moveItemToDate preserves the length of a stay', async () => {
  await app.trips.addItems(tripId, [{ ...buildNote('inn'), kind: 'hotel', endDate: '2027-12-05' }]);
  await app.trips.moveItemToDate((await findItem('inn')).id, '2027-12-04');
  expect(await findItem('inn')).toMatchObject({ date: '2027-12-04', endDate: '2027-12-06' });
});

test('restoreItem puts a deleted item back at its index', async () => {
  const item = await findItem('b');
  await app.trips.deleteItem(item.id);
  await app.trips.restoreItem(item);
  expect(await listTitles()).toEqual(['a', 'b', 'c']);
});

test('addItems is idempotent for a draft with an id', async () => {
  const draft = { ...buildNote('d'), id: crypto.randomUUID() };
  await app.trips.addItems(tripId, [draft]);
  await app.trips.addItems(tripId, [draft]);
  expect(await listTitles()).toEqual(['a', 'b', 'c', 'd']);
});

test('addItems writes nothing if one draft is invalid', async () => {
  await expect(app.trips.addItems(tripId, ['d', ''].map(buildNote))).rejects.toThrow();
  expect(await listTitles()).toEqual(['a', 'b', 'c']);
});

test('addItems rejects with 404 for a deleted trip', async () => {
  await app.trips.deleteTrip(tripId);
  await expect(app.trips.addItems(tripId, [buildNote('d')])).rejects.toMatchObject({ status: 404 });
});

test('updateTrip moves the items of a postponed trip in their order', async () => {
  await app.trips.updateTrip(tripId, { startDate: '2027-12-10', endDate: '2027-12-14' });
  expect(await listTitles('2027-12-10')).toEqual(['a', 'b', 'c']);
});

test('shareCalendarFile passes an .ics file to the share sheet', async () => {
  await app.trips.shareCalendarFile(await app.trips.findItinerary(tripId));
  expect(phone.handedOver).toMatchObject([{ name: 'south-coast.ics', mimeType: 'text/calendar' }]);
});
