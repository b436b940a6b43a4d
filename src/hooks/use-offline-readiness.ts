import { isStop, listLegs, type TripDay } from '@varda/core/trips/days';
import { useMemo } from 'react';
import { NoConnection } from '@/services/api/api-client';
import type { TripGeometry } from '@/services/maps/trip-areas';
import type { RoutedItinerary } from '@/services/trips/trips.service';
import { useAction, type Action } from './use-action';
import { useApp } from './use-app';
import { useTripMaps, type TripMaps } from './use-trip-maps';

export interface OfflineReadiness {
  status: 'ready' | 'notReady' | 'inProgress' | 'failed';
  legCount: number;
  cachedLegCount: number;
  maps: TripMaps;
  prepare: Action<[]>;
}

function toTripGeometry(days: readonly TripDay[]): TripGeometry {
  return {
    stops: days.flatMap((day) => day.entries.filter(isStop)).map((stop) => stop.point),
    lines: listLegs(days).flatMap((leg) => (leg.status === 'routed' ? [leg.route.line] : [])),
  };
}

/** A trip is ready offline when all of its legs are cached and its maps are downloaded. */
export function useOfflineReadiness({ trip, days }: RoutedItinerary): OfflineReadiness {
  const { trips } = useApp();
  const geometry = useMemo(() => toTripGeometry(days), [days]);
  const maps = useTripMaps(trip.id, geometry);
  const prepare = useAction(async () => {
    if (!(await trips.refreshLegs())) throw new NoConnection('POST /route failed');
    // The fetched lines can cross regions that `geometry` does not include yet.
    const itinerary = await trips.findItinerary(trip.id);
    if (itinerary) await maps.prepare(toTripGeometry(itinerary.days));
  });
  const legs = listLegs(days);
  const cachedLegCount = legs.filter((leg) => leg.status !== 'estimated').length;

  function getStatus(): OfflineReadiness['status'] {
    if (prepare.busy || maps.status === 'downloading') return 'inProgress';
    if (maps.status === 'ready' && cachedLegCount === legs.length) return 'ready';
    return maps.status === 'failed' ? 'failed' : 'notReady';
  }

  return { status: getStatus(), legCount: legs.length, cachedLegCount, maps, prepare };
}
