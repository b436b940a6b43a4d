import { DAY_MS } from '@varda/core/clock';
import { sumValues } from '@varda/core/math';
import type { Region } from '@varda/core/places/place';
import type { Conditions } from '@/services/device/device';
import {
  findDownload,
  getWaitReason,
  type InstalledVersion,
  type PacksState,
  type WaitReason,
} from './map-download';
import { getRegionCoverage } from './region-areas';
import { estimateSizeMb, listStreetTilesIn, toStreetAreas } from './tiles';
import { applyTripTileLimit, type TripCoverage } from './trip-areas';

export const MAX_MAP_AGE_MS = 90 * DAY_MS;
const BYTES_PER_MB = 1_000_000;

export interface DownloadSummary {
  status: 'none' | 'downloading' | 'ready' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Set while a download is paused. */
  waitingFor: WaitReason | null;
  sizeMb: number;
}

export interface OfflineRegion extends Omit<DownloadSummary, 'status'> {
  regionId: Region;
  status: DownloadSummary['status'] | 'outdated';
  /** Set while a complete version is stored; `sizeMb` is an estimate otherwise. */
  downloadedAt: string | null;
}

export function toMegabytes(sizeBytes: number): number {
  return Math.ceil(sizeBytes / BYTES_PER_MB);
}

export function hasStreetTiles(
  { packs }: Pick<InstalledVersion, 'packs'>,
  streetTiles: readonly string[]
): boolean {
  const packTiles = new Set(packs.flatMap(listStreetTilesIn));
  return streetTiles.every((tile) => packTiles.has(tile));
}

function summarizeDownload(
  id: string,
  state: PacksState,
  conditions: Conditions
): Omit<DownloadSummary, 'sizeMb'> {
  const { installed, pending } = findDownload(state, id) ?? {};
  if (!pending)
    return { status: installed ? 'ready' : 'none', progress: installed ? 1 : 0, waitingFor: null };

  const { packs, completedCount, failed } = pending;
  const activePacks = packs
    .slice(completedCount)
    .filter(({ name }) => name === state.activePack?.name);
  const completedMb =
    estimateSizeMb(packs.slice(0, completedCount)) +
    estimateSizeMb(activePacks) * (state.activePack?.fraction ?? 0);
  return {
    status: failed ? 'failed' : 'downloading',
    progress: packs.length === 0 ? 1 : completedMb / estimateSizeMb(packs),
    waitingFor: failed ? null : getWaitReason(pending, conditions),
  };
}

export function getOfflineRegion(
  regionId: Region,
  state: PacksState,
  conditions: Conditions,
  now: Date
): OfflineRegion {
  const summary = summarizeDownload(regionId, state, conditions);
  const { areas, streetTiles } = getRegionCoverage(regionId);
  const installed = findDownload(state, regionId)?.installed;
  if (!installed)
    return { ...summary, regionId, sizeMb: Math.ceil(estimateSizeMb(areas)), downloadedAt: null };

  const { downloadedAt, sizeBytes } = installed;
  const isOutdated =
    now.getTime() - Date.parse(downloadedAt) > MAX_MAP_AGE_MS ||
    !hasStreetTiles(installed, streetTiles);
  const status = summary.status === 'ready' && isOutdated ? 'outdated' : summary.status;
  return { ...summary, regionId, status, sizeMb: toMegabytes(sizeBytes), downloadedAt };
}

/** Combines a trip's regions and street tiles. `sizeMb` estimates the parts that aren't ready. */
export function summarizeTripMaps(
  tripId: string,
  coverage: TripCoverage,
  state: PacksState,
  conditions: Conditions
): DownloadSummary {
  const tripTiles = applyTripTileLimit(coverage.streetTiles, state.downloads);
  const requirements = [
    ...coverage.regions.map((id) => ({
      id,
      areas: getRegionCoverage(id).areas,
      requiredTiles: [],
    })),
    { id: tripId, areas: toStreetAreas(tripTiles), requiredTiles: tripTiles },
  ];
  const parts = requirements.map(({ id, areas, requiredTiles }): DownloadSummary => {
    const { installed, pending } = findDownload(state, id) ?? {};
    const sizeMb = estimateSizeMb(areas);
    const isUsable = areas.length === 0 || (installed && hasStreetTiles(installed, requiredTiles));
    if (isUsable) return { status: 'ready', progress: 1, waitingFor: null, sizeMb };
    if (!pending) return { status: 'none', progress: 0, waitingFor: null, sizeMb };
    return { ...summarizeDownload(id, state, conditions), sizeMb };
  });

  const incompleteParts = parts.filter(({ status }) => status !== 'ready');
  if (incompleteParts.length === 0)
    return { status: 'ready', progress: 1, waitingFor: null, sizeMb: 0 };

  const { status, waitingFor } =
    incompleteParts.find((part) => part.status === 'failed') ??
    incompleteParts.find((part) => part.status === 'none') ??
    incompleteParts[0];
  const completedMb = sumValues(parts.map(({ sizeMb, progress }) => sizeMb * progress));
  return {
    status,
    waitingFor,
    progress: completedMb / sumValues(parts.map(({ sizeMb }) => sizeMb)),
    sizeMb: Math.ceil(sumValues(incompleteParts.map(({ sizeMb }) => sizeMb))),
  };
}
