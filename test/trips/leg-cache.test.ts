import { DAY_MS } from '@varda/core/clock';
import { listLegs } from '@varda/core/trips/days';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { NoConnection } from '@/services/api/api-client';
import { upsertLegs } from '@/services/db/repositories/legs.repo';
import { MAX_UNUSED_LEG_COUNT } from '@/services/trips/leg-cache';
import { createMemoryPhone } from '../support/device/memory-phone.ts';
import { startTestServer } from '../support/server.ts';
import { LANDMANNALAUGAR, REYKJAVIK, VIK } from '../support/trips.ts';

const SUMMER_DATE = '2090-07-15';
const WINTER_DATE = '2090-12-03';

let server, user, phone, app;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  user = await server.signIn();
  phone = await createMemoryPhone(server.url);
  app = await phone.launch();
  await app.session.begin(user);
});
afterEach(() => phone.kill());

function createTripTo(destination, vehicle = '2wd') {
  return app.trips.createTrip(
    { title: 'Trip', startDate: SUMMER_DATE, endDate: SUMMER_DATE, vehicle },
    [REYKJAVIK, destination].map((point) => ({
      kind: 'place',
      title: 'Stop',
      date: SUMMER_DATE,
      ...point,
    }))
  );
}

async function createCachedTripTo(destination, vehicle = '2wd') {
  const tripId = await createTripTo(destination, vehicle);
  await app.trips.refreshLegs();
  return tripId;
}

async function readLeg(tripId) {
  return listLegs((await app.trips.findItinerary(tripId)).days)[0];
}

const readLegRows = () => phone.file.all('SELECT key, fetched_at AS fetchedAt FROM legs');

/** Routes each `POST /route` of the app through `handleRequest`. */
function interceptRouteRequests(handleRequest) {
  const { call } = app.api;
  vi.spyOn(app.api, 'call').mockImplementation((method, path, options) => {
    const sendRequest = () => call(method, path, options);
    return path === '/route' ? handleRequest(sendRequest) : sendRequest();
  });
}

test('an estimate is replaced by the road time when the network returns', async () => {
  phone.set({ online: false });
  const tripId = await createTripTo(VIK);
  expect(await readLeg(tripId)).toMatchObject({ status: 'estimated' });

  phone.set({ online: true });
  await expect.poll(() => readLeg(tripId)).toMatchObject({ status: 'routed' });
});

test('a cached route, including its line, is available offline after a restart', async () => {
  const tripId = await createCachedTripTo(VIK);
  phone.set({ online: false });
  app = await phone.launch();

  const response = await user.post('/route', { from: REYKJAVIK, to: VIK, date: SUMMER_DATE });
  expect((await readLeg(tripId)).route).toEqual(response.body);
});

test('a 422 response is cached with its reason instead of an estimate', async () => {
  const tripId = await createCachedTripTo({ lat: 52.52, lng: 13.4 });
  expect(await readLeg(tripId)).toMatchObject({ status: 'no_route', reason: 'outside_iceland' });
});

test.each([
  ['vehicle 2wd', { vehicle: '2wd' }],
  ['a winter date', { startDate: WINTER_DATE, endDate: WINTER_DATE }],
])('a summer 4x4 route is not reused for %s', async (_description, changes) => {
  const tripId = await createCachedTripTo(LANDMANNALAUGAR, '4x4');
  phone.set({ online: false });
  await app.trips.updateTrip(tripId, changes);
  expect(await readLeg(tripId)).toMatchObject({ status: 'estimated' });
});

test('a route is reused for another date in the same season', async () => {
  const tripId = await createCachedTripTo(VIK);
  phone.set({ online: false });
  await app.trips.updateTrip(tripId, { startDate: '2090-08-01', endDate: '2090-08-01' });
  expect(await readLeg(tripId)).toMatchObject({ status: 'routed' });
});

test('a failed request is retried without a network change', async () => {
  const handleRequest = vi.fn((sendRequest) => sendRequest());
  interceptRouteRequests(handleRequest.mockRejectedValueOnce(new NoConnection()));
  const tripId = await createTripTo(VIK);
  await expect.poll(() => readLeg(tripId)).toMatchObject({ status: 'routed' });
});

test.each([
  { ageDays: 29, expectedCount: 0 },
  { ageDays: 31, expectedCount: 1 },
])(
  'a leg aged $ageDays days causes $expectedCount requests',
  async ({ ageDays, expectedCount }) => {
    await createCachedTripTo(VIK);
    const handleRequest = vi.fn((sendRequest) => sendRequest());
    interceptRouteRequests(handleRequest);
    phone.shiftClock(ageDays * DAY_MS);
    await app.trips.refreshLegs();
    expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
  }
);

test('eviction limits unused legs and retains an older leg that a trip uses', async () => {
  await createCachedTripTo(VIK);
  const [usedRow] = await readLegRows();
  const unusedRows = Array.from({ length: MAX_UNUSED_LEG_COUNT + 5 }, (_, index) => ({
    key: `unused-${index}`,
    destinationKey: '',
    fetchedAt: '2099-01-01T00:00:00Z',
    result: { status: 'no_route', reason: 'not_connected' },
  }));
  await app.db.write([], (sql) => upsertLegs(sql, user.id, unusedRows));
  await app.trips.refreshLegs();

  const rows = await readLegRows();
  expect(rows).toHaveLength(MAX_UNUSED_LEG_COUNT + 1);
  expect(rows).toContainEqual(usedRow);
});

test('listRoutesTo returns only the routes that end at the destination', async () => {
  await createCachedTripTo(VIK);
  expect(await app.trips.legs.listRoutesTo(VIK)).toHaveLength(1);
  expect(await app.trips.legs.listRoutesTo(REYKJAVIK)).toEqual([]);
});

test('a response that arrives after sign-out is not stored', async () => {
  interceptRouteRequests(async (sendRequest) => {
    const route = await sendRequest();
    await app.account.signOut();
    return route;
  });
  await app.trips.legs.fetchLeg({ from: REYKJAVIK, to: VIK, vehicle: '2wd', date: SUMMER_DATE });
  expect(await readLegRows()).toEqual([]);
});
