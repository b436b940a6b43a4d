import { router } from 'expo-router';
import { useMemo } from 'react';
import { useFriendLocations } from '@/hooks/use-friend-locations';
import { useTodayOverlay } from '@/hooks/use-today-overlay';
import type { MapOverlay } from '@/services/maps/overlay';

export interface MapTabOverlay extends MapOverlay {
  onPressMarker?(markerId: string): void;
}

/** The markers and lines that the Map tab draws above the places. The arrays are memoized. */
export function useMapTabOverlay(): MapTabOverlay {
  const { markers: stopMarkers, lines, tripId } = useTodayOverlay();
  const { markers: friendMarkers } = useFriendLocations();
  const markers = useMemo(() => [...friendMarkers, ...stopMarkers], [friendMarkers, stopMarkers]);

  function openMarker(markerId: string): void {
    const isFriend = friendMarkers.some(({ id }) => id === markerId);
    if (isFriend) router.navigate(`/community?view=locations&friendId=${markerId}`);
    else router.push(`/trip/${tripId}`);
  }

  return { markers, lines, onPressMarker: openMarker };
}
