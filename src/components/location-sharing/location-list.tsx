import { distanceKm } from '@varda/core/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/friends/avatar';
import { DeferredRows } from '@/components/ui/deferred';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { FriendLocationsQuery } from '@/hooks/use-friend-locations';
import { useSortOrigin } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { describeFriendLocation } from '@/i18n/describe-friend-location';
import type { LocatedFriend } from '@/services/friends/located-friends';

interface Props {
  locations: FriendLocationsQuery;
  onSelect(userId: string): void;
}

export function LocationList({ locations, onSelect }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const origin = useSortOrigin();

  /** Whole kilometres, because the location is no more precise than that. */
  function formatDistanceTo(friend: LocatedFriend): string | undefined {
    if (!origin) return undefined;
    return `≈\u00a0${format.number(Math.max(1, distanceKm(origin, friend)))}\u00a0km`;
  }

  return (
    <Loaded from={locations}>
      {(friends) => (
        <View>
          <DeferredRows>
            {friends.map((friend) => (
              <Row
                key={friend.userId}
                testID="friend-location"
                leading={<Avatar name={friend.displayName} />}
                title={friend.displayName}
                detail={describeFriendLocation(friend, wording, locations.now)}
                value={formatDistanceTo(friend)}
                chevron={false}
                onPress={() => onSelect(friend.userId)}
              />
            ))}
          </DeferredRows>
          <Text variant="small" tone="muted" className="pt-2">
            {t(friends.length === 0 ? 'locationSharing.empty' : 'locationSharing.precision')}
          </Text>
        </View>
      )}
    </Loaded>
  );
}
