import type { Point } from '../geo.ts';
import type { Route } from '../roads/route.ts';
import type { Leg } from './legs.ts';
import { findAlongRoute } from './route-proximity.ts';

/** A station counts as passed if it is within this distance of the road. */
const STATION_RADIUS_KM = 3;

export interface FuelGap<Station> {
  km: number;
  /** The last station before the gap. Null if the known route passes none before it. */
  lastStation: Station | null;
}

/** Returns the gaps that end on `route`. The last element is the gap still open at its end. */
function listRouteGaps<Station extends Point>(
  route: Route,
  stations: readonly Station[],
  openGap: FuelGap<Station>
): FuelGap<Station>[] {
  const matches = findAlongRoute(route, stations, STATION_RADIUS_KM);
  const gapStarts = [{ candidate: openGap.lastStation, offsetKm: -openGap.km }, ...matches];
  return gapStarts.map(({ candidate, offsetKm }, index) => ({
    km: (matches[index]?.offsetKm ?? route.km) - offsetKm,
    lastStation: candidate,
  }));
}

const EMPTY_GAP = { km: 0, lastStation: null };

/** Returns the gap that is open at the end of `legs`, searching backwards. */
function findOpenGap<Station extends Point>(
  legs: readonly Leg[],
  stations: readonly Station[]
): FuelGap<Station> {
  let km = 0;
  for (const leg of [...legs].reverse()) {
    if (leg.status !== 'routed') break;
    const gaps = listRouteGaps(leg.route, stations, EMPTY_GAP);
    const { lastStation, km: gapKm } = gaps[gaps.length - 1];
    km += gapKm;
    if (lastStation) return { km, lastStation };
  }
  return { km, lastStation: null };
}

/**
 * Returns the longest distance without a station on `legs`, including the part carried over from
 * `previousLegs`. A leg without a cached route resets the count, because its road is unknown.
 */
export function findLongestFuelGap<Station extends Point>(
  legs: readonly Leg[],
  previousLegs: readonly Leg[],
  stations: readonly Station[]
): FuelGap<Station> {
  let openGap = findOpenGap(previousLegs, stations);
  let longestGap: FuelGap<Station> = EMPTY_GAP;
  for (const leg of legs) {
    const gaps =
      leg.status === 'routed' ? listRouteGaps(leg.route, stations, openGap) : [EMPTY_GAP];
    for (const gap of gaps) {
      if (gap.km > longestGap.km) longestGap = gap;
    }
    openGap = gaps[gaps.length - 1];
  }
  return longestGap;
}
