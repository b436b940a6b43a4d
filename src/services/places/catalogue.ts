import { getKindLabel } from '@varda/content/kind-labels';
import { distanceKm, type Point } from '@varda/core/geo';
import { applyPlaceChanges, type PlaceChange } from '@varda/core/places/changes';
import type { PlacePredicate } from '@varda/core/places/filter';
import { listPlaceNames, type Place } from '@varda/core/places/place';
import { createSearch, type Search, type SearchFields } from '@varda/core/places/search';

/** An immutable snapshot of all places. */
export interface Catalogue {
  listPlaces(): readonly Place[];
  /** Returns undefined for an unknown or deleted `id`. */
  findPlace(id: string): Place | undefined;
  /** Optional: avoids the indexing delay in the first `searchPlaces` call. */
  buildSearchIndex(): void;
  /** Ranks by relevance, then by distance from `origin`. A blank `query` matches nothing. */
  searchPlaces(query: string, origin?: Point | null, isIncluded?: PlacePredicate): Place[];
}

const SEARCH_FIELDS: SearchFields<Place> = {
  getNames: listPlaceNames,
  getKeywords: ({ near, kind }) => [near, ...Object.values(getKindLabel(kind) ?? {})].join(' '),
  getBoost: ({ notability }) => notability,
};

export function createCatalogue(
  bundledPlaces: readonly Place[],
  changes: readonly PlaceChange[] = []
): Catalogue {
  const placesById = applyPlaceChanges(bundledPlaces, changes);
  const places = [...placesById.values()];
  let search: Search<Place> | undefined;

  function getSearch(): Search<Place> {
    search ??= createSearch(places, SEARCH_FIELDS);
    return search;
  }

  return {
    listPlaces: () => places,
    findPlace: (id) => placesById.get(id),
    buildSearchIndex: getSearch,
    searchPlaces(query, origin, isIncluded) {
      // Returns before `getSearch`, so rendering an empty search field builds no index.
      if (query.trim() === '') return [];
      const getTieBreaker = (place: Place): number => (origin ? distanceKm(origin, place) : 0);
      return getSearch()(query, { isIncluded, getTieBreaker });
    },
  };
}
