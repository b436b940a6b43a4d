import type { MapOverlay } from '@/services/maps/overlay';

export interface MapTabOverlay extends MapOverlay {
  onPressMarker?(markerId: string): void;
}

const EMPTY_OVERLAY: MapOverlay = { markers: [], lines: [] };

/** The markers and lines that the Map tab draws above the places. The arrays are memoized. */
export function useMapTabOverlay(): MapTabOverlay {
  return EMPTY_OVERLAY;
}
