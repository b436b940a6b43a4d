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
