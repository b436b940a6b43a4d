import { distanceKm } from '../geo.ts';
import type { Place } from './place.ts';
import { sortByDistance, sortByKey } from './sort.ts';

const RADIUS_KM = 25;
const MAX_RESULTS = 6;
const MAX_RESULTS_PER_CATEGORY = 2;

/** Selects places around `origin` by distance weighted with notability. Returns them nearest first. */
export function findNearbyPlaces(places: readonly Place[], origin: Place): Place[] {
  const candidates = sortByKey(
    places.filter((place) => place.id !== origin.id && distanceKm(origin, place) <= RADIUS_KM),
    (place) => (distanceKm(origin, place) + 1) / (place.notability + 1) ** 2
  );

  const results: Place[] = [];
  for (const candidate of candidates) {
    const categoryCount = results.filter((place) => place.category === candidate.category).length;
    if (categoryCount < MAX_RESULTS_PER_CATEGORY) results.push(candidate);
    if (results.length === MAX_RESULTS) break;
  }
  return sortByDistance(results, origin);
}
