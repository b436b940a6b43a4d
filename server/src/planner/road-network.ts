import type { Point } from '@varda/core/geo';
import type { AccessLevel } from '@varda/core/roads/access-level';
import type { Snap } from '@varda/core/roads/snap';
import { loadRouter } from '../roads/roads.service.ts';
import type { Router } from '../roads/router.ts';

/** Returns `Infinity` if either point has no usable road. */
export type DriveTimeLookup = (from: Point, to: Point) => number;

/** The roads of one access level. */
export interface RoadNetwork {
  accessLevel: AccessLevel;
  /** Returns the distance from `point` to its road, or `Infinity` if it has none. */
  getGapKm(point: Point): number;
  /** `to` must be one of `destinations`. A cache miss computes all of them with one search. */
  createLookup(destinations: readonly Point[]): DriveTimeLookup;
}

const networksByLevel: RoadNetwork[] = [];

// The caches are keyed by object identity. A place keeps its object until it is edited, and the
// points of a user's bookings are garbage-collected with the request.
function createRoadNetwork(router: Router, accessLevel: AccessLevel): RoadNetwork {
  const snapsByPoint = new WeakMap<Point, Snap[]>();
  const rowsByOrigin = new WeakMap<Point, WeakMap<Point, number>>();

  function getSnaps(point: Point): Snap[] {
    const snaps = snapsByPoint.get(point) ?? router.findUsableSnaps(point, accessLevel);
    snapsByPoint.set(point, snaps);
    return snaps;
  }

  function hasRoad(point: Point): boolean {
    return getSnaps(point).length > 0;
  }

  function fillRow(origin: Point, destinations: readonly Point[]): WeakMap<Point, number> {
    const row = rowsByOrigin.get(origin) ?? new WeakMap<Point, number>();
    const missing = destinations.filter((point) => !row.has(point) && hasRoad(point));
    router
      .calculateDriveMinutes(getSnaps(origin), missing.map(getSnaps), accessLevel)
      .forEach((minutes, index) => row.set(missing[index], minutes));
    rowsByOrigin.set(origin, row);
    return row;
  }

  return {
    accessLevel,
    getGapKm: (point) => getSnaps(point).at(0)?.gapKm ?? Infinity,
    createLookup: (destinations) => (from, to) => {
      const cachedMinutes = rowsByOrigin.get(from)?.get(to);
      if (cachedMinutes !== undefined) return cachedMinutes;
      if (!hasRoad(from) || !hasRoad(to)) return Infinity;
      const minutes = fillRow(from, destinations).get(to);
      if (minutes === undefined) throw new Error('"to" is not an element of destinations');
      return minutes;
    },
  };
}

export async function loadRoadNetwork(accessLevel: AccessLevel): Promise<RoadNetwork> {
  const router = await loadRouter();
  networksByLevel[accessLevel] ??= createRoadNetwork(router, accessLevel);
  return networksByLevel[accessLevel];
}
