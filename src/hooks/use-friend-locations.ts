import { MINUTE_MS } from '@varda/core/clock';
import { useMemo } from 'react';
import {
  listLocatedFriends,
  toFriendMarker,
  type LocatedFriend,
} from '@/services/friends/located-friends';
import type { MapMarker } from '@/services/maps/overlay';
import { useApp } from './use-app';
import { useCachedFriendList } from './use-friends';
import { useNow } from './use-now';
import { useRemote } from './use-remote';
import { useWording } from './use-wording';

export interface FriendLocationsQuery {
  data: LocatedFriend[] | undefined;
  /** Memoized. A marker's id is the friend's user id. */
  markers: MapMarker[];
  /** The time from which the ages in `markers` are calculated. */
  now: Date;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** The locations exist only in the in-memory query cache, and each response replaces all of them. */
export function useFriendLocations(): FriendLocationsQuery {
  const { format } = useWording();
  const { fetchLocations } = useApp().friends;
  const friends = useCachedFriendList()?.friends;
  const now = useNow(MINUTE_MS);
  const options = { enabled: Boolean(friends?.length), refetchInterval: MINUTE_MS };
  const {
    data: locations,
    error,
    refetch,
  } = useRemote(['friendLocations'], fetchLocations, options);

  const data = useMemo(
    () => locations && listLocatedFriends(locations, friends ?? [], now),
    [locations, friends, now]
  );
  const markers = useMemo(
    () => (data ?? []).map((friend) => toFriendMarker(friend, format, now)),
    [data, format, now]
  );
  return { data, markers, now, error, refetch };
}
