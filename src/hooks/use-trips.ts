import { isOutdoorPlace } from '@varda/content/outdoor';
import { createDayPlan, type DayPlan, type PlaceLookup } from '@varda/core/trips/day-plan';
import { selectDay, type TripDay } from '@varda/core/trips/days';
import type { Trip } from '@varda/core/trips/trip';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { LEGS_TOPIC } from '@/services/trips/leg-cache';
import { TRIP_TOPICS, type RoutedItinerary } from '@/services/trips/trips.service';
import { useApp } from './use-app';
import { useCatalogue } from './use-places';
import { useStored } from './use-stored';
import { useToday } from './use-today';

export function useTrips(): UseQueryResult<Trip[]> {
  return useStored(['trips'], ['trip'], useApp().trips.listTrips);
}

/** `data` is null if `tripId` is undefined or unknown. */
export function useItinerary(tripId: string | undefined): UseQueryResult<RoutedItinerary | null> {
  const { trips } = useApp();
  return useStored(['itinerary', tripId], [...TRIP_TOPICS, LEGS_TOPIC], async () =>
    tripId ? trips.findItinerary(tripId) : null
  );
}

/** Returns the day named by the route's `date` parameter, with the fallbacks of `selectDay`. */
export function useSelectedDay(days: readonly TripDay[]): TripDay {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return selectDay(days, useToday(), date);
}

export function useDayPlan(day: TripDay, days: readonly TripDay[]): DayPlan {
  const catalogue = useCatalogue();
  const lookup = useMemo<PlaceLookup>(
    () => ({
      findPlace: catalogue.findPlace,
      isOutdoor: isOutdoorPlace,
      fuelStations: catalogue.listPlaces().filter((place) => place.category === 'fuel'),
    }),
    [catalogue]
  );
  return useMemo(() => createDayPlan(day, days, lookup), [day, days, lookup]);
}
