import type { Conditions } from '@/services/device/device';
import type { TileArea } from './map-provider';

export interface Pack extends TileArea {
  name: string;
}

export interface InstalledVersion {
  packs: Pack[];
  sizeBytes: number;
  downloadedAt: string;
}

export interface PendingVersion {
  packs: Pack[];
  /** Packs download in order, so this is also the index of the next one. */
  completedCount: number;
  sizeBytes: number;
  allowMetered: boolean;
  failed: boolean;
}

/** The packs of one region or trip. `installed` stays in use until `pending` is complete. */
export interface MapDownload {
  /** A region name or a trip id. */
  id: string;
  /** Null for a region, which belongs to the device. */
  userId: string | null;
  installed: InstalledVersion | null;
  pending: PendingVersion | null;
}

export interface PacksState {
  /** Pending downloads run in this order. */
  downloads: readonly MapDownload[];
  activePack: { name: string; fraction: number } | null;
}

export type WaitReason = 'network' | 'wifi';

export function findDownload({ downloads }: PacksState, id: string): MapDownload | undefined {
  return downloads.find((download) => download.id === id);
}

export function listPacks({ installed, pending }: MapDownload): Pack[] {
  return [...(installed?.packs ?? []), ...(pending?.packs ?? [])];
}

export function isTripDownload({ userId }: MapDownload): boolean {
  return userId !== null;
}

export function getWaitReason(
  pending: PendingVersion,
  { online, metered }: Conditions
): WaitReason | null {
  if (!online) return 'network';
  return metered && !pending.allowMetered ? 'wifi' : null;
}
