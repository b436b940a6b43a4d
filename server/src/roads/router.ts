import { setImmediate } from 'node:timers/promises';
import { isInIceland, type Point } from '@varda/core/geo';
import {
  ACCESS_LEVEL,
  ACCESS_LEVELS,
  getAccessLevel,
  type AccessLevel,
} from '@varda/core/roads/access-level';
import { markBranchJunctions } from '@varda/core/roads/branch-junctions';
import { createDijkstra } from '@varda/core/roads/dijkstra';
import type { NoRouteReason, Route, RouteRequest, Vehicle } from '@varda/core/roads/route';
import type { RoadSection } from '@varda/core/roads/section';
import { createSnapper, MAX_GAP_KM, type Snap } from '@varda/core/roads/snap';
import { createArcs } from '@varda/core/roads/traversal';
import { Refusal } from '../http/refusal.ts';
import { createDriveTimeCalculator, type DriveTimeCalculator } from './drive-times.ts';
import { createPathFinder } from './path-finder.ts';
import { toRouteResponse } from './route-response.ts';

export interface Router {
  /** Throws a 422 `Refusal` whose code is a `NoRouteReason` if no route exists. */
  findRoute(request: Required<RouteRequest>): Route;
  /** Returns the road positions that serve `point`, best first; empty if it has no route. */
  findUsableSnaps(point: Point, accessLevel: AccessLevel): Snap[];
  /** True if the approach to `destinations` is beyond an ordinary rental 4x4. */
  needsLarge4x4(destinations: Snap[]): boolean;
  createDriveTimeCalculator(destinations: Snap[][], accessLevel: AccessLevel): DriveTimeCalculator;
}

/**
 * A point within `ADJACENT_GAP_KM` of a restricted road is not served by a permitted road more than
 * `DISTANT_GAP_KM` away, which usually lies across a river or a fjord.
 */
const ADJACENT_GAP_KM = 1;
const DISTANT_GAP_KM = 5;

/** Roads with deep fords or, on 622, a tidal stretch. The list is model-labelled. */
const LARGE_4X4_ROADS = ['F88', 'F206', 'F210', 'F249', 'F261', 'F752', '622'];
const REYKJAVIK: Point = { lat: 64.146, lng: -21.942 };

function createNoRouteError(
  parameter: 'from' | 'to',
  reason: NoRouteReason,
  { vehicle, date }: Required<RouteRequest>
): Refusal {
  const messages: Record<NoRouteReason, string> = {
    outside_iceland: 'is outside Iceland',
    no_road_nearby: `has no road within ${MAX_GAP_KM} km`,
    needs_4x4: `is only on F-roads, highland roads, fords or tracks: vehicle ${vehicle} must be 4x4`,
    out_of_season: `is only on roads that are out of season on date ${date}`,
  };
  return new Refusal(422, reason, `"${parameter}" ${messages[reason]}.`);
}

/** Yields to the event loop between its steps. */
export async function createRouter(sections: RoadSection[]): Promise<Router> {
  const snapPoint = createSnapper(sections);
  await setImmediate();
  const arcs = createArcs(sections);
  await setImmediate();
  const isBranch = markBranchJunctions(arcs);
  await setImmediate();
  const searchAll = createDijkstra(arcs, isBranch);
  const findPath = await createPathFinder(arcs, isBranch, searchAll);

  function findUsableSnaps(point: Point, accessLevel: AccessLevel): Snap[] {
    if (!isInIceland(point)) return [];
    const snaps = snapPoint(point, accessLevel);
    const isDistant = snaps.length > 0 && snaps[0].gapKm > DISTANT_GAP_KM;
    if (isDistant && snapPoint(point, ACCESS_LEVEL.highland)[0].gapKm < ADJACENT_GAP_KM) return [];
    return snaps;
  }

  function getNoRouteReason(point: Point, vehicle: Vehicle): NoRouteReason {
    if (!isInIceland(point)) return 'outside_iceland';
    const requiredLevel = ACCESS_LEVELS.find((level) => findUsableSnaps(point, level).length > 0);
    if (requiredLevel === undefined) return 'no_road_nearby';
    const needs4x4 = requiredLevel === ACCESS_LEVEL.highland && vehicle === '2wd';
    return needs4x4 ? 'needs_4x4' : 'out_of_season';
  }

  function findRoute(request: Required<RouteRequest>): Route {
    const accessLevel = getAccessLevel(request.vehicle, request.date);
    const [origins, destinations] = (['from', 'to'] as const).map((parameter) => {
      const snaps = findUsableSnaps(request[parameter], accessLevel);
      if (snaps.length > 0) return snaps;
      const reason = getNoRouteReason(request[parameter], request.vehicle);
      throw createNoRouteError(parameter, reason, request);
    });

    const path = findPath(origins, destinations, accessLevel);
    return toRouteResponse(path, origins[0], destinations[0]);
  }

  function needsLarge4x4(destinations: Snap[]): boolean {
    const origins = snapPoint(REYKJAVIK, ACCESS_LEVEL.highland);
    const path = findPath(origins, destinations, ACCESS_LEVEL.highland);
    return path.some(({ section }) => LARGE_4X4_ROADS.includes(section.roadNumber));
  }

  return {
    findRoute,
    needsLarge4x4,
    findUsableSnaps,
    createDriveTimeCalculator: (destinations, accessLevel) =>
      createDriveTimeCalculator(searchAll, destinations, accessLevel),
  };
}
