import { router } from 'expo-router';
import { useTodayOverlay } from '@/hooks/use-today-overlay';
import type { MapOverlay } from '@/services/maps/overlay';

export interface MapTabOverlay extends MapOverlay {
  onPressMarker?(markerId: string): void;
}

/** The markers and lines that the Map tab draws above the places. The arrays are memoized. */
export function useMapTabOverlay(): MapTabOverlay {
  const { markers, lines, tripId } = useTodayOverlay();
  return { markers, lines, onPressMarker: () => router.push(`/trip/${tripId}`) };
}
