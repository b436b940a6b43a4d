import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '@/lib/serial-queue';
import {
  deleteMapDownload,
  readMapDownloads,
  saveMapDownload,
} from '@/services/db/repositories/map-downloads.repo';
import type { Foundation } from '@/services/foundation';
import { findDownload, listPacks, type MapDownload, type PacksState } from './map-download';

/** Returns the new record, undefined to delete it, or `download` itself to change nothing. */
type DownloadUpdater = (download: MapDownload | undefined) => MapDownload | undefined;

export interface DownloadStore {
  state: StoreApi<PacksState>;
  loadDownloads(): Promise<void>;
  /** Commits to SQLite, then to `state`. Updates run one at a time. */
  updateDownload(id: string, updater: DownloadUpdater): Promise<void>;
  /** Deletes the packs in the tile store that no record refers to. */
  deleteOrphanedPacks(): Promise<void>;
}

export function createDownloadStore({ db, device }: Foundation): DownloadStore {
  const { tileStore } = device.maps;
  const state = createStore<PacksState>(() => ({ downloads: [], activePack: null }));
  const enqueueUpdate = createSerialQueue();
  const enqueueCleanup = createSerialQueue();

  async function applyUpdate(id: string, updater: DownloadUpdater): Promise<void> {
    const previous = findDownload(state.getState(), id);
    const next = updater(previous);
    if (next === previous) return;
    await db.write([], (sql) => (next ? saveMapDownload(sql, next) : deleteMapDownload(sql, id)));

    const downloadsById = new Map(
      state.getState().downloads.map((download) => [download.id, download])
    );
    if (next) downloadsById.set(id, next);
    else downloadsById.delete(id);
    state.setState({ downloads: [...downloadsById.values()] });
  }

  async function deleteOrphanedPacks(): Promise<void> {
    const storedNames = await tileStore.listPackNames();
    const { downloads, activePack } = state.getState();
    const referencedNames = new Set(downloads.flatMap(listPacks).map(({ name }) => name));
    for (const name of storedNames) {
      // The tile store deletes the active pack itself when its download is aborted.
      if (!referencedNames.has(name) && name !== activePack?.name) await tileStore.deletePack(name);
    }
  }

  return {
    state,
    loadDownloads: async () => state.setState({ downloads: await db.read(readMapDownloads) }),
    updateDownload: (id, updater) => enqueueUpdate(() => applyUpdate(id, updater)),
    deleteOrphanedPacks: () => enqueueCleanup(deleteOrphanedPacks),
  };
}
