import { setImmediate } from 'node:timers/promises';
import type { Point } from '@varda/core/geo';
import { ACCESS_LEVEL, type AccessLevel } from '@varda/core/roads/access-level';
import type { Snap } from '@varda/core/roads/snap';
import type { DriveTimeCalculator } from '../roads/drive-times.ts';
import { loadRouter } from '../roads/roads.service.ts';

/** The roads of one access level, for the catalogue's points and those of one request. */
export interface RoadNetwork {
  accessLevel: AccessLevel;
  /** Returns the distance from `point` to its road, or `Infinity` if it has none. */
  getGapKm(point: Point): number;
  /** Returns how much closer a summer road would lead to `point`. */
  getSeasonalGapKm(point: Point): number;
  /** Returns `Infinity` if either point has no usable road. */
  getDriveMinutes(from: Point, to: Point): number;
  /** Like `getDriveMinutes`, but uses the opposite direction where that avoids a search. */
  estimateDriveMinutes(from: Point, to: Point): number;
}

/** Drive times to a fixed set of points. A row is computed when its origin is first used. */
interface DriveTable {
  sitesByKey: Map<string, Site>;
  calculateRow: DriveTimeCalculator;
  /** Weak, so that the shared table does not retain the points of a user's trip. */
  rowsByOrigin: WeakMap<Site, Float32Array>;
}

interface Site {
  snaps: Snap[];
  /** Computed on first use. */
  summerGapKm?: number;
  table: DriveTable;
  columnIndex: number;
}

/** Shared between requests, and replaced when a catalogue point is added, moved or removed. */
const catalogueTablesByLevel: { key: string; table: Promise<DriveTable> }[] = [];

const SNAPS_PER_YIELD = 100;

function getGapKm(snaps: Snap[]): number {
  return snaps.at(0)?.gapKm ?? Infinity;
}

function createKey({ lat, lng }: Point): string {
  return `${lat},${lng}`;
}

async function buildDriveTable(
  points: readonly Point[],
  accessLevel: AccessLevel
): Promise<DriveTable> {
  const router = await loadRouter();
  const snapLists: Snap[][] = [];
  for (const point of points) {
    snapLists.push(router.findUsableSnaps(point, accessLevel));
    if (snapLists.length % SNAPS_PER_YIELD === 0) await setImmediate();
  }
  const table: DriveTable = {
    sitesByKey: new Map(),
    calculateRow: router.createDriveTimeCalculator(snapLists, accessLevel),
    rowsByOrigin: new WeakMap(),
  };
  points.forEach((point, columnIndex) => {
    table.sitesByKey.set(createKey(point), { snaps: snapLists[columnIndex], table, columnIndex });
  });
  return table;
}

function loadCatalogueTable(
  points: readonly Point[],
  accessLevel: AccessLevel
): Promise<DriveTable> {
  const key = points.map(createKey).join(' ');
  if (catalogueTablesByLevel[accessLevel]?.key !== key) {
    catalogueTablesByLevel[accessLevel] = { key, table: buildDriveTable(points, accessLevel) };
  }
  return catalogueTablesByLevel[accessLevel].table;
}

function getMinutesBetween(origin: Site, { table, columnIndex }: Site): number {
  let row = table.rowsByOrigin.get(origin);
  if (!row) {
    row = new Float32Array(table.calculateRow(origin.snaps));
    table.rowsByOrigin.set(origin, row);
  }
  return row[columnIndex];
}

export async function loadRoadNetwork(
  accessLevel: AccessLevel,
  cataloguePoints: readonly Point[],
  tripPoints: readonly Point[]
): Promise<RoadNetwork> {
  const catalogueTable = await loadCatalogueTable(cataloguePoints, accessLevel);
  const tripTable = await buildDriveTable(tripPoints, accessLevel);
  const { findUsableSnaps } = await loadRouter();
  const sitesByPoint = new Map<Point, Site>();

  function getSite(point: Point): Site {
    const cachedSite = sitesByPoint.get(point);
    if (cachedSite) return cachedSite;
    const key = createKey(point);
    const site = catalogueTable.sitesByKey.get(key) ?? tripTable.sitesByKey.get(key);
    if (!site) throw new Error('point is in neither cataloguePoints nor tripPoints');
    sitesByPoint.set(point, site);
    return site;
  }

  return {
    accessLevel,
    getGapKm: (point) => getGapKm(getSite(point).snaps),
    getSeasonalGapKm(point) {
      if (accessLevel >= ACCESS_LEVEL.summer) return 0;
      const site = getSite(point);
      site.summerGapKm ??= getGapKm(findUsableSnaps(point, ACCESS_LEVEL.summer));
      return getGapKm(site.snaps) - site.summerGapKm;
    },
    getDriveMinutes: (from, to) => getMinutesBetween(getSite(from), getSite(to)),
    estimateDriveMinutes(from, to) {
      const [origin, destination] = [getSite(from), getSite(to)];
      return destination.table === tripTable
        ? getMinutesBetween(destination, origin)
        : getMinutesBetween(origin, destination);
    },
  };
}
