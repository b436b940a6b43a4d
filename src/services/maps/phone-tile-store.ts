import { offlineManager } from '@rnmapbox/maps';
import { report } from '@/lib/report';
import type { PackDownloadOptions, TileArea, TileStore } from './map-provider';
import { PACK_STYLE_URL } from './style/mapbox-base-style';

const STATUS_POLL_INTERVAL_MS = 1000;

/** The reliable status fields: `state` is "complete" at 0 of 0, and `percentage` can be NaN. */
interface PackStatus {
  completedResourceCount: number;
  completedResourceSize: number;
  requiredResourceCount: number;
}

interface PackListener {
  onStatus(status: PackStatus): void;
  onError(error: Error): void;
}

/** Resolves when the download has started. `createPack` throws for an existing `name`. */
async function startDownload(name: string, area: TileArea, listener: PackListener): Promise<void> {
  const onProgress = (_pack: unknown, status: PackStatus): void => listener.onStatus(status);
  const onError = (_pack: unknown, { message }: { message: string }): void =>
    listener.onError(new Error(`download of pack ${name} failed: ${message}`));

  const existingPack = await offlineManager.getPack(name);
  if (existingPack) {
    await offlineManager.subscribe(name, onProgress, onError);
    await existingPack.resume();
    return;
  }
  const [west, south, east, north] = area.bounds;
  await offlineManager.createPack(
    {
      name,
      styleURL: PACK_STYLE_URL,
      bounds: [
        [east, north],
        [west, south],
      ],
      minZoom: area.minZoom,
      maxZoom: area.maxZoom,
    },
    onProgress,
    onError
  );
}

async function pollStatus(name: string, listener: PackListener): Promise<void> {
  const pack = await offlineManager.getPack(name);
  if (pack) listener.onStatus(await pack.status());
}

async function downloadPack(
  name: string,
  area: TileArea,
  { signal, onProgress }: PackDownloadOptions
): Promise<number> {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let started: Promise<void> | undefined;
  try {
    return await new Promise<number>((resolve, reject) => {
      const listener: PackListener = {
        onError: reject,
        onStatus({ completedResourceCount, completedResourceSize, requiredResourceCount }) {
          if (!requiredResourceCount) return;
          const fraction = completedResourceCount / requiredResourceCount;
          onProgress({ fraction, sizeBytes: completedResourceSize });
          if (fraction >= 1) resolve(completedResourceSize);
        },
      };
      signal.addEventListener('abort', () => reject(new Error(`download of pack ${name} aborted`)));
      started = startDownload(name, area, listener).catch(reject);
      // The library drops events that precede the result of createPack or follow a 0 of 0 status.
      pollTimer = setInterval(
        () => pollStatus(name, listener).catch(report),
        STATUS_POLL_INTERVAL_MS
      );
    });
  } catch (error) {
    // status() discards the native handle that pause() cancels, so only deletion stops the transfer.
    await started;
    await offlineManager.deletePack(name);
    throw error;
  } finally {
    clearInterval(pollTimer);
    offlineManager.unsubscribe(name);
  }
}

export const phoneTileStore: TileStore = {
  listPackNames: async () => (await offlineManager.getPacks()).map((pack) => pack.name),
  downloadPack,
  deletePack: (name) => offlineManager.deletePack(name),
};
