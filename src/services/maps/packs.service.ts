import type { Region } from '@varda/core/places/place';
import type { StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { Foundation, Startable } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { hasStreetTiles } from './download-status';
import { createDownloadStore } from './download-store';
import { startDownloadWorker } from './download-worker';
import { findDownload, isTripDownload, type MapDownload, type PacksState } from './map-download';
import type { TileArea } from './map-provider';
import { getRegionCoverage } from './region-areas';
import { listStreetTilesIn, toStreetAreas } from './tiles';
import { applyTripTileLimit, type TripCoverage } from './trip-areas';

export interface DownloadOptions {
  /** Without it the download pauses on a metered network. */
  allowMetered: boolean;
}

/** Offline maps. The download calls resolve when the request is stored, not when it completes. */
export interface Packs extends Startable {
  state: StoreApi<PacksState>;
  /** Starts a download or an update, or resumes one that is paused or failed. */
  downloadRegion(region: Region, options: DownloadOptions): Promise<void>;
  /** Downloads whatever part of `coverage` is missing. */
  downloadTrip(tripId: string, coverage: TripCoverage, options: DownloadOptions): Promise<void>;
  /** Discards the pending version and keeps the installed one. */
  cancelDownload(id: string): Promise<void>;
  deleteDownload(id: string): Promise<void>;
}

export function createPacks(dependencies: Foundation & { sync: Sync }): Packs {
  const { db, device, session, sync } = dependencies;
  const store = createDownloadStore(dependencies);
  const { state } = store;

  function enqueueDownload(
    { id, userId }: Pick<MapDownload, 'id' | 'userId'>,
    areas: TileArea[],
    { allowMetered }: DownloadOptions
  ): Promise<void> {
    return store.updateDownload(id, (current) => {
      const { installed = null, pending } = current ?? {};
      const canResume = pending && hasStreetTiles(pending, areas.flatMap(listStreetTilesIn));
      const version = canResume
        ? pending
        : {
            packs: areas.map((area) => ({ ...area, name: device.newId() })),
            completedCount: 0,
            sizeBytes: 0,
          };
      return { id, userId, installed, pending: { ...version, allowMetered, failed: false } };
    });
  }

  function downloadRegion(region: Region, options: DownloadOptions): Promise<void> {
    return enqueueDownload({ id: region, userId: null }, getRegionCoverage(region).areas, options);
  }

  async function downloadTrip(
    tripId: string,
    coverage: TripCoverage,
    options: DownloadOptions
  ): Promise<void> {
    const { user } = session.state.getState();
    if (!user) throw new Error(`downloadTrip for tripId ${tripId} requires a signed-in user`);
    for (const region of coverage.regions) {
      if (!findDownload(state.getState(), region)?.installed) await downloadRegion(region, options);
    }
    const streetTiles = applyTripTileLimit(coverage.streetTiles, state.getState().downloads);
    const installed = findDownload(state.getState(), tripId)?.installed ?? { packs: [] };
    if (hasStreetTiles(installed, streetTiles)) return;
    await enqueueDownload({ id: tripId, userId: user.id }, toStreetAreas(streetTiles), options);
  }

  async function cancelDownload(id: string): Promise<void> {
    await store.updateDownload(id, (current) =>
      current?.installed ? { ...current, pending: null } : undefined
    );
    await store.deleteOrphanedPacks();
  }

  async function deleteDownload(id: string): Promise<void> {
    await store.updateDownload(id, () => undefined);
    await store.deleteOrphanedPacks();
  }

  /** Deletes the maps of deleted trips and of users who have signed out. */
  async function deleteStaleTripDownloads(): Promise<void> {
    for (const { id } of state.getState().downloads.filter(isTripDownload)) {
      if (!(await sync.get('trip', id))) await deleteDownload(id);
    }
  }

  return {
    state,
    downloadRegion,
    downloadTrip,
    cancelDownload,
    deleteDownload,
    load: store.loadDownloads,
    run() {
      const cleanups = [
        startDownloadWorker(dependencies, store),
        db.watch((topics) => {
          if (topics.includes('trip')) deleteStaleTripDownloads().catch(report);
        }),
        session.onUserChange(() => void deleteStaleTripDownloads().catch(report)),
      ];
      deleteStaleTripDownloads().then(store.deleteOrphanedPacks).catch(report);
      return combineUnsubscribes(cleanups);
    },
  };
}
