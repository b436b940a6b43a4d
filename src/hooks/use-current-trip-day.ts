import { includesDate } from '@varda/core/trips/date-range';
import type { TripDay } from '@varda/core/trips/days';
import { useActiveTripId } from '@/stores/active-trip-store';
import { useToday } from './use-today';
import { useItinerary, useTrips } from './use-trips';

/** Today's trip day. Of several trips that include today, the last opened one is used. */
export function useCurrentTripDay(): { tripId?: string; day?: TripDay } {
  const today = useToday();
  const activeTripId = useActiveTripId();
  const currentTrips = useTrips().data?.filter((trip) => includesDate(trip, today)) ?? [];
  const tripId = (currentTrips.find(({ id }) => id === activeTripId) ?? currentTrips.at(-1))?.id;
  const day = useItinerary(tripId).data?.days.find(({ date }) => date === today);
  return { tripId, day };
}
