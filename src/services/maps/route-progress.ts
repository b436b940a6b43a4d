import { distanceKm, type Point } from '@varda/core/geo';
import { projectOntoSegment } from '@varda/core/planar';
import type { Route } from '@varda/core/roads/route';
import { toPoint } from '@varda/core/roads/section';
import { requiresWalk, WALK_MINUTES_PER_KM } from '@varda/core/roads/walk';

/** Covers the generalization of the bundled roads plus the error of a fix. */
const MAX_DEVIATION_KM = 0.5;
const CAR_PARK_RADIUS_KM = 0.1;

export interface RouteProgress {
  route: Route;
  /** Null if the position is unknown or off the route. */
  remaining: { mode: 'drive' | 'walk'; km: number; minutes: number } | null;
}

interface RouteMatch {
  route: Route;
  deviationKm: number;
  /** The share of the route's length that lies before the nearest point. */
  fraction: number;
}

function matchRoute(route: Route, position: Point): RouteMatch {
  const points = route.line.map(toPoint);
  let nearest = { deviationKm: Infinity, offsetKm: 0 };
  let lengthKm = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const segmentKm = distanceKm(start, points[index]);
    const { fraction, gapKm } = projectOntoSegment(position, start, points[index]);
    if (gapKm < nearest.deviationKm) {
      nearest = { deviationKm: gapKm, offsetKm: lengthKm + fraction * segmentKm };
    }
    lengthKm += segmentKm;
  }
  return {
    route,
    deviationKm: nearest.deviationKm,
    fraction: lengthKm > 0 ? nearest.offsetKm / lengthKm : 0,
  };
}

/** The gap between a route's origin and its first road counts as part of the route. */
function isOnRoute({ route, deviationKm, fraction }: RouteMatch): boolean {
  const isAtStart = fraction * route.km < MAX_DEVIATION_KM;
  return deviationKm <= MAX_DEVIATION_KM + (isAtStart ? route.startGapKm : 0);
}

function calculateRemaining(
  match: RouteMatch,
  destinationDistanceKm: number
): RouteProgress['remaining'] {
  const { route, fraction } = match;
  const roadKm = route.km * (1 - fraction);
  const hasRoadAhead = isOnRoute(match) && roadKm > CAR_PARK_RADIUS_KM;
  const isInEndGap =
    requiresWalk(route.endGapKm) && destinationDistanceKm <= route.endGapKm + MAX_DEVIATION_KM;
  if (isInEndGap && !hasRoadAhead) {
    const minutes = destinationDistanceKm * WALK_MINUTES_PER_KM;
    return { mode: 'walk', km: destinationDistanceKm, minutes };
  }
  if (!isOnRoute(match)) return null;
  return { mode: 'drive', km: roadKm, minutes: route.minutes * (1 - fraction) };
}

/** Selects the route that passes nearest to `position`. Among routes through it, the first wins. */
export function findRouteProgress(
  routes: readonly Route[],
  position: Point | null,
  destination: Point
): RouteProgress | null {
  if (routes.length === 0) return null;
  if (!position) return { route: routes[0], remaining: null };

  const matches = routes.map((route) => matchRoute(route, position));
  const match = matches.find(isOnRoute) ?? matches.sort((a, b) => a.deviationKm - b.deviationKm)[0];
  return {
    route: match.route,
    remaining: calculateRemaining(match, distanceKm(position, destination)),
  };
}
