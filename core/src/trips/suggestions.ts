import { distanceKm, type Point } from '../geo.ts';
import { inLanguage, type Language } from '../language.ts';
import type { Place } from '../places/place.ts';
import { isDateInSeason } from '../places/season.ts';
import { shiftDate } from '../wall-time.ts';
import { isStop, listLegs, toItemIndex, type TripDay } from './days.ts';
import type { Item, ItemDraft } from './items.ts';
import { findInsertionIndex } from './order.ts';
import { findAlongRoute } from './route-proximity.ts';

const MAX_SUGGESTION_COUNT = 3;
const MIN_NOTABILITY = 3;
const MAX_ROAD_DISTANCE_KM = 2;
const MIN_STOP_DISTANCE_KM = 3;
const NEARBY_RADIUS_KM = 40;
const MAX_VISIT_MINUTES = 90;

export interface Suggestion {
  place: Place;
  /** The index among the day's items at which the route passes `place`. */
  itemIndex: number;
}

/** A place without `visitMinutes` is not known to be visitable. */
function isRoadsideSight(
  { notability, kind, access, visitMinutes = Infinity }: Place,
  isHighlandDay: boolean
): boolean {
  const accessMode = access?.by ?? 'car';
  const isReachable = accessMode === 'car' || (accessMode === '4x4' && isHighlandDay);
  return (
    notability >= MIN_NOTABILITY &&
    kind !== 'town' &&
    isReachable &&
    visitMinutes <= MAX_VISIT_MINUTES
  );
}

function listAlongLegs({ entries }: TripDay, candidates: readonly Place[]): Suggestion[] {
  const suggestions = new Map<string, Suggestion>();
  entries.forEach(({ leg }, entryIndex) => {
    if (leg?.status !== 'routed') return;
    const itemIndex = toItemIndex(entries, entryIndex);
    const matches = findAlongRoute(leg.route, candidates, MAX_ROAD_DISTANCE_KM);
    for (const { candidate: place } of matches) {
      if (!suggestions.has(place.id)) suggestions.set(place.id, { place, itemIndex });
    }
  });
  // A sight next to a stop belongs to that visit or town, and would displace the roadside ones.
  const endpoints = entries.flatMap(({ leg }) => (leg ? [leg.request.from, leg.request.to] : []));
  return [...suggestions.values()].filter(({ place }) =>
    endpoints.every((point) => distanceKm(point, place) > MIN_STOP_DISTANCE_KM)
  );
}

/** Nearest first. */
function listNearby({ origin, entries }: TripDay, candidates: readonly Place[]): Suggestion[] {
  const center = (entries.find(isStop) ?? origin)?.point;
  if (!center) return [];
  const dayItems = entries.filter((entry) => entry.isSortable).map((entry) => entry.item);
  const itemIndex = findInsertionIndex({ kind: 'place', startTime: null }, dayItems);
  return candidates
    .filter((place) => distanceKm(center, place) <= NEARBY_RADIUS_KM)
    .sort((a, b) => distanceKm(center, a) - distanceKm(center, b))
    .map((place) => ({ place, itemIndex }));
}

/** Returns notable unplanned sights along the day's legs, or nearby if the day has no leg. */
export function listSuggestions(
  day: TripDay,
  tripItems: readonly Item[],
  places: readonly Place[]
): Suggestion[] {
  const plannedIds = new Set(tripItems.map((item) => item.placeId));
  const legs = listLegs([day]);
  const isHighlandDay = legs.some((leg) => leg.status === 'routed' && leg.route.needs4x4);
  const candidates = places.filter(
    (place) =>
      isRoadsideSight(place, isHighlandDay) &&
      isDateInSeason(day.date, place.season) &&
      !plannedIds.has(place.id)
  );
  const suggestions =
    legs.length > 0 ? listAlongLegs(day, candidates) : listNearby(day, candidates);
  return suggestions
    .sort((a, b) => b.place.notability - a.place.notability)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the date whose stops come closest to `point`, or null if the trip has no stop. */
export function findClosestDay(
  days: readonly TripDay[],
  point: Point
): { date: string; km: number } | null {
  const distances = days.flatMap(({ date, entries }) =>
    entries.filter(isStop).map((stop) => ({ date, km: distanceKm(stop.point, point) }))
  );
  return distances.sort((a, b) => a.km - b.km || a.date.localeCompare(b.date))[0] ?? null;
}

/** An accommodation becomes a one-night hotel item, and any other place a visit. */
export function createPlaceDraft(place: Place, date: string, language: Language): ItemDraft {
  const { id: placeId, lat, lng } = place;
  const fields = { title: inLanguage(place.name, language), date, placeId, lat, lng };
  return place.category === 'accommodation'
    ? { ...fields, kind: 'hotel', endDate: shiftDate(date, 1) }
    : { ...fields, kind: 'place' };
}
