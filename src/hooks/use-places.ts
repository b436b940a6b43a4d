import { isInIceland, type Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Catalogue } from '@/services/places/catalogue';
import { useApp } from './use-app';

export function useCatalogue(): Catalogue {
  const { places } = useApp();
  return useSyncExternalStore(places.subscribe, places.getCatalogue);
}

export function usePlaces(): readonly Place[] {
  return useCatalogue().listPlaces();
}

/** Returns undefined for a missing, unknown or deleted `id`. */
export function usePlace(id: string | null | undefined): Place | undefined {
  const catalogue = useCatalogue();
  return id ? catalogue.findPlace(id) : undefined;
}

/** The origin for sorting by distance: the current or last fix, or null outside Iceland. */
export function useSortOrigin(): Point | null {
  return useStore(useApp().position.state, ({ fix }) => (fix && isInIceland(fix) ? fix : null));
}

/** Searches all places, ignoring the filter. */
export function usePlaceSearch(query: string): Place[] {
  const catalogue = useCatalogue();
  const origin = useSortOrigin();
  return useMemo(() => catalogue.searchPlaces(query, origin), [catalogue, query, origin]);
}
