import { KINDS } from '@varda/content/kinds';
import { distanceKm, type Point } from '@varda/core/geo';
import type { PlaceFilter, PlacePredicate } from '@varda/core/places/filter';
import type { Category, Place } from '@varda/core/places/place';

const FACTS_BY_KIND: Partial<Record<string, { category: Category }>> = KINDS;

/** A hidden gem also matches the default category of its `kind`. */
function matchesCategory({ category, kind }: Place, categories: readonly Category[]): boolean {
  if (categories.includes(category)) return true;
  const kindFacts = category === 'hidden_gem' && kind ? FACTS_BY_KIND[kind] : undefined;
  return kindFacts !== undefined && categories.includes(kindFacts.category);
}

/** Ignores `radiusKm` if `origin` is null. Reads `savedIds` only if `savedOnly` is set. */
export function createPlacePredicate(
  { categories, radiusKm, savedOnly }: PlaceFilter,
  origin: Point | null,
  savedIds: ReadonlySet<string> | undefined
): PlacePredicate {
  return (place) =>
    (categories.length === 0 || matchesCategory(place, categories)) &&
    (!savedOnly || savedIds?.has(place.id) === true) &&
    (radiusKm === null || origin === null || distanceKm(origin, place) <= radiusKm);
}
