import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '@/hooks/use-app';
import { goBack } from '@/lib/go-back';
import { setActiveTripId } from '@/stores/active-trip-store';
import { ItineraryLoader } from './itinerary-loader';
import { TripForm } from './trip-form';

/** Opens the new trip after saving, or returns to the previous screen if `next=back`. */
export function NewTripScreen(): ReactNode {
  const { trips } = useApp();
  const { next } = useLocalSearchParams<{ next?: 'back' }>();

  function leaveForm(tripId: string): void {
    setActiveTripId(tripId);
    if (next === 'back') goBack();
    else router.replace(`/trip/${tripId}`);
  }

  return <TripForm saveTrip={trips.createTrip} onSaved={leaveForm} />;
}

export function EditTripScreen(): ReactNode {
  const { trips } = useApp();
  return (
    <ItineraryLoader>
      {(itinerary) => (
        <TripForm
          itinerary={itinerary}
          saveTrip={(details) => trips.updateTrip(itinerary.trip.id, details)}
          onSaved={goBack}
        />
      )}
    </ItineraryLoader>
  );
}
