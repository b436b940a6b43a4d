import type { Point } from '../geo.ts';
import type { Route } from '../roads/route.ts';
import type { Leg } from './legs.ts';
import { findAlongRoute } from './route-proximity.ts';

/** A station counts as passed if it is within this distance of the road. */
const STATION_RADIUS_KM = 3;

/** A stretch of road between two stations. It can span several legs and dates. */
export interface FuelGap<Station> {
  km: number;
  /** The station at which the gap begins. Null if the known route passes none before it. */
  lastStation: Station | null;
  /** The dates on which a part of the gap is driven. */
  dates: string[];
}

/** Splits `route` at each station. The first gap continues `openGap`, and the last is still open. */
function splitAtStations<Station extends Point>(
  route: Route,
  date: string,
  stations: readonly Station[],
  openGap: FuelGap<Station>
): FuelGap<Station>[] {
  const matches = findAlongRoute(route, stations, STATION_RADIUS_KM);
  const getOffsetKm = (index: number): number => matches[index]?.offsetKm ?? route.km;
  return [
    { ...openGap, km: openGap.km + getOffsetKm(0), dates: [...openGap.dates, date] },
    ...matches.map(({ candidate, offsetKm }, index) => ({
      km: getOffsetKm(index + 1) - offsetKm,
      lastStation: candidate,
      dates: [date],
    })),
  ];
}

/** Returns the leading `legs` up to and including the first that ends a gap. */
function takeUntilGapEnds(legs: readonly Leg[], stations: readonly Point[]): Leg[] {
  const index = legs.findIndex(
    (leg) =>
      leg.status !== 'routed' || findAlongRoute(leg.route, stations, STATION_RADIUS_KM).length > 0
  );
  return legs.slice(0, index < 0 ? legs.length : index + 1);
}

/**
 * Returns the longest gap of which a part is driven on `date`, measured across adjacent dates.
 * A leg without a cached route ends a gap, because its road is unknown.
 */
export function findLongestFuelGap<Station extends Point>(
  tripLegs: readonly Leg[],
  date: string,
  stations: readonly Station[]
): FuelGap<Station> {
  const earlierLegs = tripLegs.filter((leg) => leg.request.date < date).reverse();
  const laterLegs = tripLegs.filter((leg) => leg.request.date > date);
  const legs = [
    ...takeUntilGapEnds(earlierLegs, stations).reverse(),
    ...tripLegs.filter((leg) => leg.request.date === date),
    ...takeUntilGapEnds(laterLegs, stations),
  ];

  const emptyGap: FuelGap<Station> = { km: 0, lastStation: null, dates: [] };
  const gaps: FuelGap<Station>[] = [];
  for (const leg of legs) {
    if (leg.status === 'routed') {
      const openGap = gaps.pop() ?? emptyGap;
      gaps.push(...splitAtStations(leg.route, leg.request.date, stations, openGap));
    } else {
      gaps.push(emptyGap);
    }
  }
  return gaps.filter((gap) => gap.dates.includes(date)).sort((a, b) => b.km - a.km)[0] ?? emptyGap;
}
