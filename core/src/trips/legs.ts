import type { Point } from '../geo.ts';
import { sumValues } from '../math.ts';
import { getAccessLevel } from '../roads/access-level.ts';
import { estimateDrive } from '../roads/estimate.ts';
import type { NoRouteReason, Route, RouteRequest } from '../roads/route.ts';

export type LegRequest = Required<RouteRequest>;

/** A cacheable response of `POST /route`. */
export type LegResult =
  { status: 'routed'; route: Route } | { status: 'no_route'; reason: NoRouteReason };

/** Cached results by leg key. */
export type LegResults = ReadonlyMap<string, LegResult>;

/** The drive between two consecutive stops. `minutes` and `km` are 0 if there is no route. */
export type Leg = (LegResult | { status: 'estimated' }) & {
  key: string;
  request: LegRequest;
  minutes: number;
  km: number;
};

export function createPointKey({ lat, lng }: Point): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

/** Includes the access level, so that a summer route is never reused for a winter date. */
export function createLegKey({ from, to, vehicle, date }: LegRequest): string {
  const accessLevel = getAccessLevel(vehicle, date);
  return [createPointKey(from), createPointKey(to), vehicle, accessLevel].join('|');
}

/** Uses the cached result for `request`, and the straight-line estimate on a cache miss. */
export function resolveLeg(request: LegRequest, results: LegResults): Leg {
  const key = createLegKey(request);
  const result = results.get(key);
  if (!result) {
    return { key, request, status: 'estimated', ...estimateDrive(request.from, request.to) };
  }
  const { minutes, km } = result.status === 'routed' ? result.route : { minutes: 0, km: 0 };
  return { key, request, minutes, km, ...result };
}

export interface DrivingTotal {
  minutes: number;
  km: number;
  /** At least one leg is estimated. */
  isEstimated: boolean;
  /** At least one leg has no route, so the total is a lower bound. */
  isPartial: boolean;
}

export function sumLegs(legs: readonly Leg[]): DrivingTotal {
  return {
    minutes: sumValues(legs.map((leg) => leg.minutes)),
    km: sumValues(legs.map((leg) => leg.km)),
    isEstimated: legs.some((leg) => leg.status === 'estimated'),
    isPartial: legs.some((leg) => leg.status === 'no_route'),
  };
}
