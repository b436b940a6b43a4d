import { REGIONS } from '@varda/core/places/place';
import { toLngLat } from '@varda/core/roads/section';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryPhone } from '../../../test/support/device/memory-phone';
import { startMemoryServer } from '../../../test/support/sync/memory-server';
import { countTilePacks, MAPBOX_TILE_PACK_LIMIT } from '../../../test/support/tile-packs';
import { summarizeTripMaps } from './download-status';
import { listStreetTilesAround, listStreetTilesIn } from './tiles';
import { calculateTripCoverage } from './trip-areas';

const REYKJAVIK = { lat: 64.146, lng: -21.94 };
const AKUREYRI = { lat: 65.683, lng: -18.11 };
const ICE_CAP = { lat: 64.45, lng: -16.6 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const GRID_STOPS = Array.from({ length: 400 }, (_, index) => ({
  lat: 64 + (index % 20) * 0.1,
  lng: -22 + Math.floor(index / 20) * 0.35,
}));
const UNMETERED = { allowMetered: false };

let server;
let phone;
let app;

function waitForDownloads() {
  return vi.waitUntil(
    () => app.packs.state.getState().downloads.every(({ pending }) => !pending || pending.failed),
    { interval: 5, timeout: 30_000 }
  );
}

async function downloadTrip(stops) {
  const tripId = await app.trips.createTrip({
    title: 'Trip',
    startDate: '2027-07-01',
    endDate: '2027-07-02',
    vehicle: '2wd',
  });
  await app.packs.downloadTrip(tripId, calculateTripCoverage({ stops, lines: [] }), UNMETERED);
  await waitForDownloads();
  return tripId;
}

function getTripStatus(tripId, stops) {
  const coverage = calculateTripCoverage({ stops, lines: [] });
  return summarizeTripMaps(tripId, coverage, app.packs.state.getState(), app.conditions.getState())
    .status;
}

function listDownloadIds() {
  return app.packs.state.getState().downloads.map(({ id }) => id);
}

beforeAll(async () => {
  server = await startMemoryServer();
});
beforeEach(async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  phone = await createMemoryPhone(server.url);
  app = await phone.launch();
  await app.session.begin(await server.signIn());
});
afterEach(() => phone.kill());
afterAll(() => server.close());

test('coverage includes the region of each stop', () => {
  expect(calculateTripCoverage({ stops: [REYKJAVIK, AKUREYRI], lines: [] }).regions).toEqual([
    'Capital',
    'North',
  ]);
});

test('coverage includes a region that only a leg crosses', () => {
  const line = [REYKJAVIK, { lat: 64.77, lng: -21.55 }, AKUREYRI].map(toLngLat);
  expect(calculateTripCoverage({ stops: [REYKJAVIK, AKUREYRI], lines: [line] }).regions).toContain(
    'West'
  );
});

test('coverage ignores a stop outside Iceland', () => {
  expect(calculateTripCoverage({ stops: [BERLIN], lines: [] })).toEqual({
    regions: [],
    streetTiles: [],
  });
});

test('a downloaded trip is ready', async () => {
  const tripId = await downloadTrip([AKUREYRI, ICE_CAP]);
  expect(getTripStatus(tripId, [AKUREYRI, ICE_CAP])).toBe('ready');
});

test('downloadTrip stores street level at a stop that no region covers', async () => {
  await downloadTrip([ICE_CAP]);
  const storedTiles = [...phone.maps.storedPacks.values()].flatMap(listStreetTilesIn);
  expect(storedTiles).toContain(listStreetTilesAround(ICE_CAP, 0)[0]);
});

test('downloadTrip does not request an installed region again', async () => {
  await downloadTrip([REYKJAVIK]);
  const requestCount = phone.maps.requests.length;
  await downloadTrip([REYKJAVIK]);
  expect(phone.maps.requests).toHaveLength(requestCount);
});

test('a trip is no longer ready after a stop is added in another tile', async () => {
  const tripId = await downloadTrip([ICE_CAP]);
  expect(getTripStatus(tripId, [ICE_CAP, { ...ICE_CAP, lng: -16.9 }])).toBe('none');
});

test('a failed region fails the trip', async () => {
  phone.maps.setDownloadMode('fail');
  const tripId = await downloadTrip([REYKJAVIK]);
  expect(getTripStatus(tripId, [REYKJAVIK])).toBe('failed');
});

test('all regions plus oversized trips stay within the tile pack limit', async () => {
  for (const region of REGIONS) await app.packs.downloadRegion(region, UNMETERED);
  await downloadTrip(GRID_STOPS.slice(0, 200));
  await downloadTrip(GRID_STOPS.slice(200));
  expect(countTilePacks([...phone.maps.storedPacks.values()])).toBeLessThanOrEqual(
    MAPBOX_TILE_PACK_LIMIT
  );
});

test('a trip that exceeds the tile limit still becomes ready', async () => {
  const tripId = await downloadTrip(GRID_STOPS);
  expect(getTripStatus(tripId, GRID_STOPS)).toBe('ready');
});

test('deleting a trip deletes its street-level download', async () => {
  const tripId = await downloadTrip([ICE_CAP]);
  expect(listDownloadIds()).toContain(tripId);
  await app.sync.remove('trip', tripId);
  await expect.poll(listDownloadIds).not.toContain(tripId);
});

test('sign-out deletes trip downloads and keeps regions', async () => {
  await downloadTrip([ICE_CAP]);
  await app.account.signOut();
  await expect
    .poll(listDownloadIds)
    .toEqual(calculateTripCoverage({ stops: [ICE_CAP], lines: [] }).regions);
});
