import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { PACK_SIZE_BYTES } from '../../../test/support/device/maps';
import { createMemoryPhone } from '../../../test/support/device/memory-phone';
import { startMemoryServer } from '../../../test/support/sync/memory-server';
import { getOfflineRegion, MAX_MAP_AGE_MS } from './download-status';
import { STALL_TIMEOUT_MS } from './download-worker';
import { getRegionCoverage } from './region-areas';

const PACK_COUNT = getRegionCoverage('Capital').areas.length;

let server;
let phone;
let app;

function flushAsyncWork() {
  return vi.advanceTimersByTimeAsync(0);
}

function getRegion() {
  return getOfflineRegion(
    'Capital',
    app.packs.state.getState(),
    app.conditions.getState(),
    app.clock.now()
  );
}

async function downloadRegion({ allowMetered = false } = {}) {
  await app.packs.downloadRegion('Capital', { allowMetered });
  await flushAsyncWork();
}

async function restartApp() {
  app = await phone.launch();
  await flushAsyncWork();
}

async function setConditions(conditions) {
  phone.set(conditions);
  await flushAsyncWork();
}

beforeAll(async () => {
  server = await startMemoryServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  phone = await createMemoryPhone(server.url);
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockReturnValue();
  await restartApp();
});

afterEach(async () => {
  await phone.kill();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a completed region is ready with the summed size of its packs', async () => {
  await downloadRegion();
  expect(getRegion()).toMatchObject({
    status: 'ready',
    sizeMb: (PACK_COUNT * PACK_SIZE_BYTES) / 1e6,
  });
});

test('a region is still ready after an offline restart', async () => {
  await downloadRegion();
  phone.set({ online: false });
  await restartApp();
  expect(getRegion().status).toBe('ready');
});

test('a progress event advances the region by its share', async () => {
  phone.maps.setDownloadMode('hang');
  await downloadRegion();
  phone.maps.requests[0].onProgress({ fraction: 0.5, sizeBytes: 1 });
  expect(getRegion().progress).toBeGreaterThan(0);
  expect(getRegion().progress).toBeLessThan(0.5);
});

test('a pack error fails the region', async () => {
  phone.maps.setDownloadMode('fail', { afterPackCount: 1 });
  await downloadRegion();
  expect(getRegion().status).toBe('failed');
});

test('a retry skips the completed packs', async () => {
  phone.maps.setDownloadMode('fail', { afterPackCount: 2 });
  await downloadRegion();
  phone.maps.setDownloadMode('complete');
  await downloadRegion();
  expect(getRegion().status).toBe('ready');
  expect(phone.maps.requests).toHaveLength(PACK_COUNT + 1);
});

test('a stalled region does not block the next one', async () => {
  phone.maps.setDownloadMode('hang');
  await app.packs.downloadRegion('West', { allowMetered: false });
  await downloadRegion();
  phone.maps.setDownloadMode('complete');
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(getRegion().status).toBe('ready');
});

test('a download without progress for STALL_TIMEOUT_MS fails', async () => {
  phone.maps.setDownloadMode('hang');
  await downloadRegion();
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(getRegion().status).toBe('failed');
});

test('progress restarts the stall timeout', async () => {
  phone.maps.setDownloadMode('hang');
  await downloadRegion();
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  phone.maps.requests[0].onProgress({ fraction: 0, sizeBytes: 1000 });
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  expect(getRegion().status).toBe('downloading');
});

test('time in the background does not count as a stall', async () => {
  phone.maps.setDownloadMode('hang');
  await downloadRegion();
  phone.set({ foreground: false });
  await vi.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);
  await setConditions({ foreground: true });
  expect(getRegion().status).toBe('downloading');
});

test('a database error during a download fails the region', async () => {
  phone.set({ online: false });
  await downloadRegion();
  vi.spyOn(phone.file, 'run').mockRejectedValue(new Error('database or disk is full'));
  await setConditions({ online: true });
  expect(getRegion().status).toBe('failed');
});

test('a download interrupted by a restart resumes at the interrupted pack', async () => {
  phone.maps.setDownloadMode('hang', { afterPackCount: 2 });
  await downloadRegion();
  phone.maps.setDownloadMode('complete');
  await restartApp();
  expect(getRegion().status).toBe('ready');
  expect(phone.maps.requests).toHaveLength(PACK_COUNT + 1);
});

test('a download requested offline starts when the network returns', async () => {
  phone.set({ online: false });
  await downloadRegion();
  expect(getRegion().waitingFor).toBe('network');
  await setConditions({ online: true });
  expect(getRegion().status).toBe('ready');
});

test('a switch to a metered network aborts a transfer without allowMetered', async () => {
  phone.maps.setDownloadMode('hang');
  await downloadRegion();
  await setConditions({ metered: true });
  expect(phone.maps.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(getRegion()).toMatchObject({ status: 'downloading', waitingFor: 'wifi' });
});

test('allowMetered downloads on a metered network', async () => {
  phone.set({ metered: true });
  await downloadRegion({ allowMetered: true });
  expect(getRegion().status).toBe('ready');
});

test('a region older than MAX_MAP_AGE_MS is outdated', async () => {
  await downloadRegion();
  phone.shiftClock(MAX_MAP_AGE_MS + 1);
  expect(getRegion().status).toBe('outdated');
});

test('a failed update keeps the installed packs', async () => {
  await downloadRegion();
  const installedNames = [...phone.maps.storedPacks.keys()];
  phone.maps.setDownloadMode('fail', { afterPackCount: PACK_COUNT - 1 });
  await downloadRegion();
  expect([...phone.maps.storedPacks.keys()]).toEqual(expect.arrayContaining(installedNames));
});

test('a completed update replaces the installed packs', async () => {
  await downloadRegion();
  await downloadRegion();
  const updateNames = phone.maps.requests.slice(PACK_COUNT).map(({ name }) => name);
  expect([...phone.maps.storedPacks.keys()]).toEqual(updateNames);
});

test('cancelDownload of an update restores the installed version', async () => {
  await downloadRegion();
  const installedNames = [...phone.maps.storedPacks.keys()];
  phone.maps.setDownloadMode('hang', { afterPackCount: 1 });
  await downloadRegion();
  await app.packs.cancelDownload('Capital');
  expect(getRegion().status).toBe('ready');
  expect([...phone.maps.storedPacks.keys()]).toEqual(installedNames);
});

test('deleteDownload deletes all packs of the region', async () => {
  await downloadRegion();
  await app.packs.deleteDownload('Capital');
  expect(getRegion().status).toBe('none');
  expect(phone.maps.storedPacks.size).toBe(0);
});

test('a start deletes packs that no download refers to', async () => {
  phone.maps.storedPacks.set('orphan', getRegionCoverage('Capital').areas[0]);
  await restartApp();
  expect(phone.maps.storedPacks.size).toBe(0);
});
