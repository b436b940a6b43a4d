import { type PlaceFilter, type PlacePredicate } from '@varda/core/places/filter';
import type { Place } from '@varda/core/places/place';
import { sortByDistance, sortByNotability } from '@varda/core/places/sort';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createPlacePredicate } from '@/services/places/place-predicate';
import { useFilterStore } from '@/stores/filter-store';
import { useApp } from './use-app';
import { useCatalogue, usePlaces, useSortOrigin } from './use-places';
import { useSavedPlaceIds } from './use-saved-places';

/** The selected filter, with `radiusKm` set to null while there is no position. */
export function useEffectiveFilter(): PlaceFilter {
  const filter = useFilterStore();
  const hasFix = useStore(useApp().position.state, ({ fix }) => fix !== null);
  return useMemo(() => (hasFix ? filter : { ...filter, radiusKm: null }), [filter, hasFix]);
}

/** Depends on the position and the saved places only while the filter uses them. */
function usePlacePredicate(): PlacePredicate {
  const filter = useFilterStore();
  const origin = useStore(useApp().position.state, ({ fix }) =>
    filter.radiusKm === null ? null : fix
  );
  const allSavedIds = useSavedPlaceIds();
  const savedIds = filter.savedOnly ? allSavedIds : undefined;
  return useMemo(() => createPlacePredicate(filter, origin, savedIds), [filter, origin, savedIds]);
}

/** The places that match the filter, unsorted. */
export function useFilteredPlaces(): Place[] {
  const places = usePlaces();
  const isIncluded = usePlacePredicate();
  return useMemo(() => places.filter(isIncluded), [places, isIncluded]);
}

/** The places that match the filter: by relevance to `query`, else distance, else notability. */
export function usePlaceResults(query: string): Place[] {
  const catalogue = useCatalogue();
  const isIncluded = usePlacePredicate();
  const origin = useSortOrigin();
  return useMemo(() => {
    if (query.trim() !== '') return catalogue.searchPlaces(query, origin, isIncluded);
    const places = catalogue.listPlaces().filter(isIncluded);
    return origin ? sortByDistance(places, origin) : sortByNotability(places);
  }, [catalogue, isIncluded, origin, query]);
}
