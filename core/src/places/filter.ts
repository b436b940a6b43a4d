import { distanceKm, type Point } from '../geo.ts';
import type { Category, Place } from './place.ts';

export interface PlaceFilter {
  /** An empty array matches every category. */
  categories: readonly Category[];
  /** Null disables the distance condition. */
  radiusKm: number | null;
  savedOnly: boolean;
}

export type PlacePredicate = (place: Place) => boolean;

export const EMPTY_FILTER: PlaceFilter = { categories: [], radiusKm: null, savedOnly: false };

export function countConditions({ categories, radiusKm, savedOnly }: PlaceFilter): number {
  return categories.length + Number(radiusKm !== null) + Number(savedOnly);
}

/** Ignores `radiusKm` if `origin` is null. Reads `savedIds` only if `savedOnly` is set. */
export function createPlacePredicate(
  { categories, radiusKm, savedOnly }: PlaceFilter,
  origin: Point | null,
  savedIds: ReadonlySet<string> | undefined
): PlacePredicate {
  return (place) =>
    (categories.length === 0 || categories.includes(place.category)) &&
    (!savedOnly || savedIds?.has(place.id) === true) &&
    (radiusKm === null || origin === null || distanceKm(origin, place) <= radiusKm);
}
