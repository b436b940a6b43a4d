import type { Point } from '@varda/core/geo';
import type { NoRouteReason } from '@varda/core/roads/route';
import { includesDate } from '@varda/core/trips/date-range';
import type { LegResult } from '@varda/core/trips/legs';
import { useMemo, useState } from 'react';
import { useApp } from '@/hooks/use-app';
import { useOnline } from '@/hooks/use-online';
import { useRemote } from '@/hooks/use-remote';
import { useStored } from '@/hooks/use-stored';
import { useToday } from '@/hooks/use-today';
import { findRouteProgress, type RouteProgress } from '@/services/maps/route-progress';
import { LEGS_TOPIC } from '@/services/trips/leg-cache';

export interface NavigationRoute {
  progress: RouteProgress | null;
  noRouteReason: NoRouteReason | null;
  /** True while a route is needed and can be fetched, but the user has not requested it. */
  canRequestRoute: boolean;
  requestRoute(): void;
}

/**
 * Reads the cached route to the destination. If `position` is on none of them, it fetches one, but
 * only after `requestRoute`, because the request sends `position` to the server.
 */
export function useNavigationRoute({ lat, lng }: Point, position: Point | null): NavigationRoute {
  const { trips } = useApp();
  const online = useOnline();
  const today = useToday();
  const [isRouteRequested, setIsRouteRequested] = useState(false);
  const { data: routes } = useStored(['routes-to', lat, lng], [LEGS_TOPIC], () =>
    trips.legs.listRoutesTo({ lat, lng })
  );
  const progress = useMemo(
    () => findRouteProgress(routes ?? [], position, { lat, lng }),
    [routes, position, lat, lng]
  );
  const isOffRoute = routes !== undefined && position !== null && !progress?.remaining;

  async function fetchLeg(): Promise<LegResult | null> {
    if (!position) return null;
    const currentTrip = (await trips.listTrips()).find((trip) => includesDate(trip, today));
    return trips.legs.fetchLeg({
      from: { lat: position.lat, lng: position.lng },
      to: { lat, lng },
      vehicle: currentTrip?.vehicle ?? '2wd',
      date: today,
    });
  }

  // Two decimals limit the requests to about one per kilometre travelled.
  const positionKey = position && [position.lat.toFixed(2), position.lng.toFixed(2)];
  const { data: legResult } = useRemote(['navigation-leg', lat, lng, positionKey], fetchLeg, {
    enabled: online && isOffRoute && isRouteRequested,
    placeholderData: (previousResult) => previousResult,
  });

  return {
    progress,
    noRouteReason: isOffRoute && legResult?.status === 'no_route' ? legResult.reason : null,
    canRequestRoute: online && isOffRoute && !isRouteRequested,
    requestRoute: () => setIsRouteRequested(true),
  };
}
