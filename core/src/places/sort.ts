import { distanceKm, type Point } from '../geo.ts';
import type { Place } from './place.ts';

/** Ascending, stable sort that calls `getKey` once per item and does not modify `items`. */
export function sortByKey<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  const keys = items.map(getKey);
  return items
    .map((_item, index) => index)
    .sort((left, right) => keys[left] - keys[right] || left - right)
    .map((index) => items[index]);
}

export function sortByDistance<T extends Point>(points: readonly T[], origin: Point): T[] {
  return sortByKey(points, (point) => distanceKm(origin, point));
}

/** Highest notability first. */
export function sortByNotability(places: readonly Place[]): Place[] {
  return sortByKey(places, (place) => -place.notability);
}
