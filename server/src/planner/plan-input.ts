import { distanceKm, type Point } from '@varda/core/geo';
import { inLanguage } from '@varda/core/language';
import { INTERESTS, listPlaceNames, type Place } from '@varda/core/places/place';
import { createSearch } from '@varda/core/places/search';
import { isStartPlace, type PlanRequest } from '@varda/core/planner/plan';
import { ACCESS_LEVEL, getAccessLevel } from '@varda/core/roads/access-level';
import { getItemPoint, type Item } from '@varda/core/trips/items';
import { datesFromTo, shiftDate } from '@varda/core/wall-time';
import { Refusal } from '../http/refusal.ts';
import {
  findBookedNight,
  listFixedPoints,
  readDayBookings,
  type DayBookings,
  type Waypoint,
} from './bookings.ts';
import { getDayLimits, type DayLimits } from './day-limits.ts';
import { listOvernightBases, type OvernightBase } from './overnight-bases.ts';
import { loadRoadNetwork, type RoadNetwork } from './road-network.ts';
import { isProposable, rankSights } from './sight-ranking.ts';
import type { Sight } from './sights.ts';

export interface DayInput extends DayBookings {
  date: string;
  network: RoadNetwork;
}

/** A request resolved against the catalogue, the roads and the existing trip. */
export interface PlanInput {
  request: PlanRequest;
  limits: DayLimits;
  startTown: Waypoint;
  /** The hotel of the night before the first day, otherwise `startTown`. */
  origin: Waypoint;
  /** The points that every route must pass. */
  requiredPoints: Point[];
  days: DayInput[];
  sights: Sight[];
  bases: OvernightBase[];
}

/** Bounds the size of the drive-time matrix. */
const MAX_TRIP_ITEM_COUNT = 500;
const SAME_ISLAND_KM = 8;

export function toWaypoint(place: Place, { language }: PlanRequest): Waypoint {
  return { name: inLanguage(place.name, language), point: place };
}

function findStartPlace(places: readonly Place[], startTown: string): Place {
  const towns = places.filter((place) => place.kind === 'town' || isStartPlace(place));
  const searchTowns = createSearch(towns, {
    getNames: (town) => [town.id, ...listPlaceNames(town)],
  });
  const place =
    towns.find(({ id }) => id === startTown) ??
    searchTowns(startTown, { getTieBreaker: ({ notability }) => -notability }).at(0);
  if (!place) throw new Refusal(422, 'unknown_town', `startTown "${startTown}" matches no town.`);
  return place;
}

async function loadDayInputs(
  { startDate, endDate, vehicle }: PlanRequest,
  places: readonly Place[],
  items: readonly Item[]
): Promise<DayInput[]> {
  const cataloguePoints = [
    ...places.filter((place) => isStartPlace(place) || isProposable(place, INTERESTS)),
    ...listOvernightBases(places).map(({ place }) => place),
  ];
  const tripPoints = items.flatMap((item) => getItemPoint(item) ?? []);
  const networksByLevel: RoadNetwork[] = [];
  const days: DayInput[] = [];
  for (const date of datesFromTo(startDate, endDate)) {
    const accessLevel = getAccessLevel(vehicle, date);
    networksByLevel[accessLevel] ??= await loadRoadNetwork(
      accessLevel,
      cataloguePoints,
      tripPoints
    );
    const network = networksByLevel[accessLevel];
    days.push({ date, network, ...readDayBookings(date, items, places, network) });
  }
  return days;
}

export async function loadPlanInput(
  request: PlanRequest,
  places: readonly Place[],
  items: readonly Item[]
): Promise<PlanInput> {
  if (items.length > MAX_TRIP_ITEM_COUNT) {
    throw new Refusal(
      422,
      'trip_full',
      `The trip has ${items.length} items; the maximum for planning is ${MAX_TRIP_ITEM_COUNT}.`
    );
  }
  const startPlace = findStartPlace(places, request.startTown);
  const days = await loadDayInputs(request, places, items);
  if (
    !isStartPlace(startPlace) ||
    days.some(({ network }) => network.getGapKm(startPlace) === Infinity)
  ) {
    throw new Refusal(
      422,
      'town_unreachable',
      `startTown "${request.startTown}" cannot be reached by car.`
    );
  }

  const startTown = toWaypoint(startPlace, request);
  const origin =
    findBookedNight(shiftDate(request.startDate, -1), items, days[0].network) ?? startTown;
  const requiredPoints = [
    startPlace,
    origin.point,
    ...days.flatMap(listFixedPoints),
    ...days.flatMap(({ bookedNight }) => bookedNight?.point ?? []),
  ];
  // Ferry timetables are unknown, so a plan visits an island only if it must go there anyway.
  const needsNoExtraFerry = (place: Place): boolean =>
    place.access?.by !== 'ferry' ||
    requiredPoints.some((point) => distanceKm(point, place) < SAME_ISLAND_KM);
  const excludedIds = new Set([startPlace.id, ...items.map(({ placeId }) => placeId)]);
  const newPlaces = places.filter(
    (place) => !excludedIds.has(place.id) && needsNoExtraFerry(place)
  );
  const allowsHighlands = days.every(
    ({ network }) => network.accessLevel === ACCESS_LEVEL.highland
  );

  return {
    request,
    limits: getDayLimits(request),
    startTown,
    origin,
    requiredPoints,
    days,
    sights: rankSights(newPlaces, request, startPlace),
    bases: listOvernightBases(places).filter(
      ({ place }) => needsNoExtraFerry(place) && (allowsHighlands || place.region !== 'Highlands')
    ),
  };
}
