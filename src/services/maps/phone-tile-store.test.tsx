import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { phoneTileStore } from './phone-tile-store';
import { PACK_STYLE_URL } from './style/mapbox-base-style';

// Runs the library's real offlineManager over a mock of its native module.

const { RNMBXModule, RNMBXOfflineModule: nativeModule } = NativeModules;
const { Active, Complete } = RNMBXModule.OfflinePackDownloadState;
const UNKNOWN_STATE = Platform.OS === 'android' ? 'unkown' : 'unknown';
const AREA = { bounds: [-22, 64, -21, 65], minZoom: 11, maxZoom: 14 };

let packName;

function createStatus(state, completedResourceCount, requiredResourceCount) {
  return {
    name: packName,
    state,
    percentage: (100 * completedResourceCount) / requiredResourceCount,
    completedResourceCount,
    completedResourceSize: completedResourceCount * 1000,
    requiredResourceCount,
  };
}

function emitStatus(status) {
  DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName.Progress, { payload: status });
}

function emitError(message) {
  DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName.Error, {
    payload: { name: packName, message },
  });
}

function mockStoredPack() {
  nativeModule.getPacks.mockResolvedValue([
    { bounds: [-21, 65, -22, 64], metadata: JSON.stringify({ name: packName }) },
  ]);
}

async function startDownload() {
  const controller = new AbortController();
  const [onProgress, onResolve, onReject] = [jest.fn(), jest.fn(), jest.fn()];
  phoneTileStore
    .downloadPack(packName, AREA, { signal: controller.signal, onProgress })
    .then(onResolve, onReject);
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onProgress, onResolve, onReject };
}

beforeEach(() => {
  jest.useFakeTimers();
  packName = crypto.randomUUID();
  for (const method of ['createPack', 'deletePack', 'getPacks', 'resumePackDownload'])
    jest.spyOn(nativeModule, method);
  jest.spyOn(nativeModule, 'getPackStatus').mockResolvedValue(createStatus(UNKNOWN_STATE, 0, 4));
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('createPack receives the style, both zoom levels and the north-east corner first', async () => {
  await startDownload();
  const [options] = nativeModule.createPack.mock.calls[0];
  expect(options).toMatchObject({ styleURL: PACK_STYLE_URL, minZoom: 11, maxZoom: 14 });
  expect(JSON.parse(options.bounds).features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [-21, 65],
    [-22, 64],
  ]);
});

test('downloadPack stays pending after createPack has resolved', async () => {
  const { onResolve } = await startDownload();
  await jest.advanceTimersByTimeAsync(5000);
  expect(onResolve).not.toHaveBeenCalled();
});

test('a progress event is reported as a fraction and a size', async () => {
  const { onProgress } = await startDownload();
  emitStatus(createStatus(Active, 1, 4));
  expect(onProgress).toHaveBeenLastCalledWith({ fraction: 0.25, sizeBytes: 1000 });
});

test('a complete event resolves with completedResourceSize', async () => {
  const { onResolve } = await startDownload();
  emitStatus(createStatus(Complete, 4, 4));
  await jest.advanceTimersByTimeAsync(0);
  expect(onResolve).toHaveBeenCalledWith(4000);
});

test('a complete event with 0 of 0 resources is ignored', async () => {
  const { onResolve, onProgress } = await startDownload();
  emitStatus(createStatus(Complete, 0, 0));
  await jest.advanceTimersByTimeAsync(0);
  expect(onProgress).not.toHaveBeenCalled();
  expect(onResolve).not.toHaveBeenCalled();
});

test('completion is detected after a 0 of 0 event has removed the listeners', async () => {
  const { onResolve } = await startDownload();
  emitStatus(createStatus(Complete, 0, 0));
  nativeModule.getPackStatus.mockResolvedValue(createStatus(Complete, 4, 4));
  await jest.advanceTimersByTimeAsync(1000);
  expect(onResolve).toHaveBeenCalledWith(4000);
});

test('completion is detected when its event precedes the result of createPack', async () => {
  nativeModule.createPack.mockImplementation(async ({ bounds, metadata }) => {
    emitStatus(createStatus(Complete, 4, 4));
    return { bounds, metadata };
  });
  nativeModule.getPackStatus.mockResolvedValue(createStatus(Complete, 4, 4));
  const { onResolve } = await startDownload();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onResolve).toHaveBeenCalledWith(4000);
});

test('an error event rejects with the native message', async () => {
  const { onReject } = await startDownload();
  emitError('tile count exceeded');
  await jest.advanceTimersByTimeAsync(0);
  expect(onReject.mock.calls[0][0].message).toContain('tile count exceeded');
});

test('a failed pack can be downloaded again under the same name', async () => {
  await startDownload();
  emitError('network error');
  await jest.advanceTimersByTimeAsync(0);
  const { onResolve } = await startDownload();
  emitStatus(createStatus(Complete, 4, 4));
  await jest.advanceTimersByTimeAsync(0);
  expect(onResolve).toHaveBeenCalledWith(4000);
});

test('a pack stored before a restart is resumed instead of created', async () => {
  mockStoredPack();
  await startDownload();
  expect(nativeModule.resumePackDownload).toHaveBeenCalledWith(packName);
  expect(nativeModule.createPack).not.toHaveBeenCalled();
});

test('a resumed pack reports progress', async () => {
  mockStoredPack();
  const { onProgress } = await startDownload();
  emitStatus(createStatus(Active, 3, 4));
  expect(onProgress).toHaveBeenLastCalledWith({ fraction: 0.75, sizeBytes: 3000 });
});

test('an abort deletes the native pack', async () => {
  const { controller } = await startDownload();
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeModule.deletePack).toHaveBeenCalledWith(packName);
});

test('status polling stops on completion', async () => {
  await startDownload();
  emitStatus(createStatus(Complete, 4, 4));
  await jest.advanceTimersByTimeAsync(5000);
  expect(nativeModule.getPackStatus).not.toHaveBeenCalled();
});

test('listPackNames includes a pack stored before a restart', async () => {
  mockStoredPack();
  expect(await phoneTileStore.listPackNames()).toContain(packName);
});
