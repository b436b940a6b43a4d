import type { Point } from '@varda/core/geo';
import type { Interest, Place } from '@varda/core/places/place';
import type { Plan, PlanDay, PlanRequest } from '@varda/core/planner/plan';
import type { Route, RouteRequest } from '@varda/core/roads/route';
import {
  isOutOfSeason,
  listFailedChecks,
  listVisitViolations,
  parseMinutes,
} from './visit-checks.ts';

// An independent check of finished plans. It imports only types from the product and restates every
// limit. Its inputs are those of any API client: the places and the route between two points.

const MAX_DRIVE_MINUTES = { relaxed: 180, normal: 270, packed: 360 };
const DEEP_FORD_ROADS = ['F88', 'F206', 'F210', 'F249', 'F261', 'F752'];
const MAX_LODGING_KM = 5;
const MAX_ROAD_GAP_KM = 5;
/** An interest is within reach if a place that serves it is this close to the start or a night. */
const REACH_KM = 40;

function calculateDistanceKm(a: Point, b: Point) {
  return Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180)) * 111.2;
}

/** 4 km/h in a straight line. A gap under 1 km may be a street that the road table omits. */
function getMinReturnWalkMinutes(gapKm: number) {
  return gapKm < 1 ? 0 : gapKm * 30;
}

function servesInterest(place: Place, interest: Interest) {
  return interest === 'hot_springs'
    ? place.bathing === 'managed'
    : Boolean(place.interests?.includes(interest));
}

export function createPlanChecker(
  places: readonly Place[],
  findRoute: (request: Required<RouteRequest>) => Route
) {
  const placesById = Object.fromEntries(places.map((place) => [place.id, place]));
  const lodgings = places.filter(({ category }) => category === 'accommodation');

  function listDayViolations(
    { date, items, endsAt }: PlanDay,
    origin: Point,
    { pace, vehicle }: PlanRequest
  ) {
    const stops = items.map(({ placeId }) => placesById[placeId]);
    const legs = [...stops, endsAt].map((to, index) =>
      findRoute({ from: stops[index - 1] ?? origin, to, vehicle, date })
    );
    const departures = [0, ...items.map(({ endTime }) => parseMinutes(endTime))];
    const arrivals = legs.map(({ minutes }, index) => departures[index] + minutes);

    const itemViolations = items.flatMap((item, index) =>
      listFailedChecks({
        'drive time differs from the router': item.driveMinutesFromPrev !== legs[index].minutes,
        'no time for the drive': parseMinutes(item.startTime) < arrivals[index],
        'too far from a usable road': legs[index].endGapKm > MAX_ROAD_GAP_KM,
        'no time for the walk':
          parseMinutes(item.endTime) - parseMinutes(item.startTime) <
          getMinReturnWalkMinutes(legs[index].endGapKm),
        'needs a 4x4': vehicle === '2wd' && stops[index].access?.by === '4x4',
      })
        .concat(listVisitViolations(stops[index], date, item))
        .map((violation) => `${item.placeId}: ${violation}`)
    );
    return listFailedChecks({
      'item count outside 1 to 6': items.length < 1 || items.length > 6,
      'too much driving':
        legs.reduce((sum, { minutes }) => sum + minutes, 0) > MAX_DRIVE_MINUTES[pace],
      'drives through a deep ford': legs.some(({ fRoads }) =>
        fRoads.some((road) => DEEP_FORD_ROADS.includes(road))
      ),
      'ends after midnight': arrivals[items.length] >= 24 * 60,
    })
      .concat(itemViolations)
      .map((violation) => `${date} ${violation}`);
  }

  function hasLodging({ date, endsAt }: PlanDay) {
    return lodgings.some(
      (lodging) =>
        calculateDistanceKm(endsAt, lodging) <= MAX_LODGING_KM && !isOutOfSeason(lodging, date)
    );
  }

  /** `request.startTown` must be a place id. */
  function listViolations({ days }: Plan, request: PlanRequest) {
    const start = placesById[request.startTown];
    const placeIds = days.flatMap(({ items }) => items.map(({ placeId }) => placeId));
    if (placeIds.some((id) => !placesById[id])) return ['unknown place id'];
    const getDayIndex = (date: string) =>
      (Date.parse(date) - Date.parse(request.startDate)) / 86_400_000;

    return listFailedChecks({
      'wrong day count': days.length !== getDayIndex(request.endDate) + 1,
      'wrong date': days.some(({ date }, index) => getDayIndex(date) !== index),
      'repeated sight': new Set(placeIds).size !== placeIds.length,
      'night without lodging': !days.slice(0, -1).every(hasLodging),
      'does not return to the start':
        calculateDistanceKm(days[days.length - 1].endsAt, start) > 0.1,
    }).concat(
      days.flatMap((day, index) =>
        listDayViolations(day, days[index - 1]?.endsAt ?? start, request)
      )
    );
  }

  function listUnservedInterests({ days }: Plan, { interests }: PlanRequest) {
    const stops = days.flatMap(({ items }) => items.map(({ placeId }) => placesById[placeId]));
    const isWithinReach = (place: Place) =>
      place.access?.by === 'car' &&
      days.some(
        ({ date, endsAt }) =>
          calculateDistanceKm(endsAt, place) <= REACH_KM && !isOutOfSeason(place, date)
      );
    return interests
      .filter((interest) => !stops.some((place) => servesInterest(place, interest)))
      .filter((interest) =>
        places.some((place) => servesInterest(place, interest) && isWithinReach(place))
      );
  }

  return { listViolations, listUnservedInterests };
}
