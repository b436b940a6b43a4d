import { setImmediate } from 'node:timers/promises';
import { distanceKm, type Point } from '@varda/core/geo';
import { ACCESS_LEVEL, type AccessLevel } from '@varda/core/roads/access-level';
import type { Snap } from '@varda/core/roads/snap';
import { UNREACHABLE_MINUTES, type DriveTimeCalculator } from '../roads/drive-times.ts';
import { loadRouter } from '../roads/roads.service.ts';
import { getRoundedGapKm } from '../roads/route-response.ts';

/** The roads of one access level, for the catalogue's points and those of one request. */
export interface RoadNetwork {
  accessLevel: AccessLevel;
  /** Returns the distance from `point` to its road, or `Infinity` if it has none. */
  getGapKm(point: Point): number;
  /** Returns how much closer a summer road would lead to `point`. */
  getSeasonalGapKm(point: Point): number;
  /** True if the drive to `point` ends on a road that needs a 4x4. */
  needs4x4(point: Point): boolean;
  /** See `Router.needsLarge4x4`. `point` must have a road. */
  needsLarge4x4(point: Point): boolean;
  /** Returns `Infinity` if either point has no usable road. */
  getDriveMinutes(from: Point, to: Point): number;
  /** For matrices: computes whole rows, and uses the opposite direction where that saves one. */
  estimateDriveMinutes(from: Point, to: Point): number;
}

/** Drive times from one origin. A destination beyond `maxCost` has `UNREACHABLE_MINUTES`. */
interface DriveRow {
  minutes: Uint16Array;
  maxCost: number;
}

/** Drive times to a fixed set of points. A row is computed when its origin is first used. */
interface DriveTable {
  sitesByKey: Map<string, Site>;
  calculateRow: DriveTimeCalculator;
  /** Weak, so that the shared table does not retain the points of a user's trip. */
  rowsByOrigin: WeakMap<Site, DriveRow>;
}

interface Site {
  point: Point;
  snaps: Snap[];
  /** Computed on first use. */
  summerGapKm?: number;
  /** Computed on first use. */
  needsLarge4x4?: boolean;
  table: DriveTable;
  columnIndex: number;
}

/** Shared between requests, and replaced when a catalogue point is added, moved or removed. */
const catalogueTablesByLevel: { key: string; table: Promise<DriveTable> }[] = [];

const SNAPS_PER_YIELD = 25;
/** Most origins only need the other stops of one day, so a row is extended in these steps. */
const ROW_COST_LIMITS = [60, 180];
/** Few drives cost more per straight-line kilometre. Only selects the first limit to try. */
const EXPECTED_COST_PER_KM = 1.5;

/** Equals the gap of a route, so that the planner and the app derive the same walk from it. */
function getGapKm(snaps: Snap[]): number {
  return snaps.length > 0 ? getRoundedGapKm(snaps[0]) : Infinity;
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
    table.sitesByKey.set(createKey(point), {
      point,
      snaps: snapLists[columnIndex],
      table,
      columnIndex,
    });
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

/** `minCostLimit` is the least `maxCost` of a search, if one is needed. */
function getMinutesBetween(origin: Site, destination: Site, minCostLimit = 0): number {
  const { table, columnIndex } = destination;
  const row = table.rowsByOrigin.get(origin);
  if (row && row.minutes[columnIndex] !== UNREACHABLE_MINUTES) return row.minutes[columnIndex];
  if (row?.maxCost === Infinity) return Infinity;
  const expectedCost = distanceKm(origin.point, destination.point) * EXPECTED_COST_PER_KM;
  const requiredCost = Math.max(minCostLimit, expectedCost, row?.maxCost ?? 0);
  const maxCost = ROW_COST_LIMITS.find((limit) => limit > requiredCost) ?? Infinity;
  table.rowsByOrigin.set(origin, { minutes: table.calculateRow(origin.snaps, maxCost), maxCost });
  return getMinutesBetween(origin, destination);
}

export async function loadRoadNetwork(
  accessLevel: AccessLevel,
  cataloguePoints: readonly Point[],
  tripPoints: readonly Point[]
): Promise<RoadNetwork> {
  const catalogueTable = await loadCatalogueTable(cataloguePoints, accessLevel);
  const tripTable = await buildDriveTable(tripPoints, accessLevel);
  const { findUsableSnaps, needsLarge4x4 } = await loadRouter();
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
    needs4x4: (point) =>
      getSite(point).snaps.some(({ section }) => section.accessLevel === ACCESS_LEVEL.highland),
    needsLarge4x4(point) {
      const site = getSite(point);
      return (site.needsLarge4x4 ??= needsLarge4x4(site.snaps));
    },
    getDriveMinutes: (from, to) => getMinutesBetween(getSite(from), getSite(to)),
    estimateDriveMinutes(from, to) {
      const [origin, destination] = [getSite(from), getSite(to)];
      return destination.table === tripTable
        ? getMinutesBetween(destination, origin, Infinity)
        : getMinutesBetween(origin, destination, Infinity);
    },
  };
}
