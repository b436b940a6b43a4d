import type { Place } from '@varda/core/places/place';
import type { TripDay } from '@varda/core/trips/days';
import { createPlaceDraft } from '@varda/core/trips/suggestions';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/chips';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useToday } from '@/hooks/use-today';
import { useItinerary, useTrips } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle } from '@/i18n/trip-labels';
import { setActiveTripId, useActiveTripId } from '@/stores/active-trip-store';
import { showToast } from '@/stores/toast-store';
import { DayPicker } from './day-picker';

export function AddToTripButton({ place }: { place: Place }): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const app = useApp();
  const today = useToday();
  const requireSignIn = useSignInGate();
  const activeTripId = useActiveTripId();
  const [open, setOpen] = useState(false);
  const trips = (useTrips().data ?? []).filter(
    (trip) => trip.endDate >= today || trip.id === activeTripId
  );
  const selectedTrip = trips.find((trip) => trip.id === activeTripId) ?? trips.at(0);
  const itineraryQuery = useItinerary(selectedTrip?.id);

  const addToDay = useAction(async (tripId: string, day: TripDay) => {
    await app.trips.addItems(tripId, [createPlaceDraft(place, day.date, language)]);
    setOpen(false);
    showToast(t('trips.add.added', { day: formatDayTitle(day, wording) }), {
      label: t('trips.item.show'),
      onPress: () => router.push(`/trip/${tripId}?date=${day.date}`),
    });
  });

  return (
    <>
      <Button
        icon={CalendarPlus}
        className="grow px-2.5"
        label={t('trips.add.action')}
        onPress={() => requireSignIn(() => setOpen(true))}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('trips.add.title')}
        footer={
          <Button
            variant={selectedTrip ? 'outline' : 'primary'}
            icon={Plus}
            label={t('trips.form.new')}
            onPress={() => router.push('/trip/new?next=back')}
          />
        }>
        {selectedTrip ? (
          <>
            <ChooseOne
              label={t('trips.trip.title')}
              choices={trips.map((trip) => ({ value: trip.id, label: trip.title }))}
              value={selectedTrip.id}
              onChange={setActiveTripId}
            />
            <Loaded from={itineraryQuery}>
              {(itinerary) => (
                <DayPicker
                  days={itinerary?.days ?? []}
                  point={place}
                  placeId={place.id}
                  onSelect={(day) => addToDay.run(selectedTrip.id, day)}
                />
              )}
            </Loaded>
          </>
        ) : (
          <Text tone="muted">{t('trips.add.noTrips')}</Text>
        )}
      </Sheet>
    </>
  );
}
