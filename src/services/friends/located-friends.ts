import type { Friend } from '@varda/core/community/friendship';
import { MAX_LOCATION_AGE_MS, type FriendLocation } from '@varda/core/community/location';
import type { Formats } from '@/i18n/formats';
import { getInitials } from '@/lib/initials';
import type { MapMarker } from '@/services/maps/overlay';

export interface LocatedFriend extends FriendLocation {
  displayName: string;
}

/** Adds names, and drops the locations that have expired or whose user is no longer a friend. */
export function listLocatedFriends(
  locations: readonly FriendLocation[],
  friends: readonly Friend[],
  now: Date
): LocatedFriend[] {
  const namesById = new Map(friends.map(({ id, displayName }) => [id, displayName]));
  return locations.flatMap((location) => {
    const displayName = namesById.get(location.userId);
    const isExpired = now.getTime() - Date.parse(location.lastSeenAt) >= MAX_LOCATION_AGE_MS;
    return displayName === undefined || isExpired ? [] : { ...location, displayName };
  });
}

export function toFriendMarker(friend: LocatedFriend, format: Formats, now: Date): MapMarker {
  const { userId, lat, lng, displayName, lastSeenAt } = friend;
  const [firstName] = displayName.split(' ');
  return {
    id: userId,
    kind: 'friend',
    lat,
    lng,
    badge: getInitials(displayName),
    label: `${firstName}\n${format.age(lastSeenAt, now)}`,
  };
}
