import { useMemo } from 'react';
import type { MapOverlay } from '@/services/maps/overlay';
import { createDayOverlay } from '@/services/trips/day-overlay';
import { useCurrentTripDay } from './use-current-trip-day';

/** Today's stops and legs. */
export function useTodayOverlay(): MapOverlay & { tripId?: string } {
  const { tripId, day } = useCurrentTripDay();
  return useMemo(
    () => (day ? { ...createDayOverlay(day), tripId } : { markers: [], lines: [] }),
    [day, tripId]
  );
}
