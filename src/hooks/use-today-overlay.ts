import { includesDate } from '@varda/core/trips/date-range';
import { useMemo } from 'react';
import type { MapOverlay } from '@/services/maps/overlay';
import { createDayOverlay } from '@/services/trips/day-overlay';
import { useActiveTripId } from '@/stores/active-trip-store';
import { useToday } from './use-today';
import { useItinerary, useTrips } from './use-trips';

/** Today's stops and legs. Of several trips that include today, the last opened one is used. */
export function useTodayOverlay(): MapOverlay & { tripId?: string } {
  const today = useToday();
  const activeTripId = useActiveTripId();
  const currentTrips = useTrips().data?.filter((trip) => includesDate(trip, today)) ?? [];
  const tripId = (currentTrips.find(({ id }) => id === activeTripId) ?? currentTrips.at(-1))?.id;
  const day = useItinerary(tripId).data?.days.find(({ date }) => date === today);
  return useMemo(
    () => (day ? { ...createDayOverlay(day), tripId } : { markers: [], lines: [] }),
    [day, tripId]
  );
}
