import { isInIceland } from '@varda/core/geo';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FindFriendsButton } from '@/components/friends/no-friends';
import { MapCanvas } from '@/components/map/map-canvas';
import { IconButton } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useFriendLocations } from '@/hooks/use-friend-locations';
import type { FriendListQuery } from '@/hooks/use-friends';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import { calculateBounds, ICELAND_FOCUS, type MapFocus } from '@/services/maps/focus';
import type { MapMarker } from '@/services/maps/overlay';
import { LocationList } from './location-list';
import { SharingSwitch } from './sharing-switch';

const SELECTED_FRIEND_ZOOM = 10;
const OVERVIEW_MARGIN_KM = 15;

function calculateFocus(markers: MapMarker[], selectedId?: string): MapFocus {
  const selected = markers.find(({ id }) => id === selectedId);
  if (selected) {
    return { center: { lat: selected.lat, lng: selected.lng }, zoom: SELECTED_FRIEND_ZOOM };
  }
  const icelandMarkers = markers.filter(isInIceland);
  if (icelandMarkers.length === 0) return ICELAND_FOCUS;
  return { bounds: calculateBounds(icelandMarkers, OVERVIEW_MARGIN_KM) };
}

interface Props {
  friendList: FriendListQuery;
  initialFriendId?: string;
}

export function LocationsView({ friendList, initialFriendId }: Props): ReactNode {
  const { t } = useWording();
  const { fix } = usePosition();
  const locations = useFriendLocations();
  // Null after a gesture, so that an automatic refresh does not move the camera.
  const [target, setTarget] = useState<{ friendId?: string } | null>({ friendId: initialFriendId });
  const selectFriend = (friendId: string): void => setTarget({ friendId });
  const refresh = useAction(async () => {
    await Promise.all([friendList.refetch(), locations.refetch()]);
    setTarget({});
  });

  return (
    <View className="flex-1">
      <View className="h-1/2 border-b border-border">
        <MapCanvas
          label={t('locationSharing.mapLabel')}
          focus={target && calculateFocus(locations.markers, target.friendId)}
          markers={locations.markers}
          position={fix}
          onPressMarker={selectFriend}
          onUserMove={() => setTarget(null)}
        />
        <IconButton
          variant="outline"
          icon={RefreshCw}
          label={t('locationSharing.refresh')}
          className="absolute right-3 bottom-3"
          busy={refresh.busy}
          onPress={refresh.run}
        />
      </View>
      <ScrollView className="flex-1" contentContainerClassName="gap-2 px-3 pb-6">
        <SharingSwitch />
        {locations.data && locations.error && <StatusRow title={t('locationSharing.stale')} />}
        <Loaded from={friendList}>
          {({ friends }) =>
            friends.length > 0 ? (
              <LocationList locations={locations} onSelect={selectFriend} />
            ) : (
              <View className="gap-3 pt-1">
                <Text tone="muted">{t('locationSharing.noFriends')}</Text>
                <FindFriendsButton />
              </View>
            )
          }
        </Loaded>
      </ScrollView>
    </View>
  );
}
