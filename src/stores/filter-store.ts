import { EMPTY_FILTER, type PlaceFilter } from '@varda/core/places/filter';
import { create } from 'zustand';

/** Shared by the map and the list. Not persisted, so every launch shows all places. */
export const useFilterStore = create<PlaceFilter>(() => EMPTY_FILTER);

export function updateFilter(change: Partial<PlaceFilter>): void {
  useFilterStore.setState(change);
}

export function clearFilter(): void {
  updateFilter(EMPTY_FILTER);
}
