import { FlashList } from '@shopify/flash-list';
import type { FriendList, PublicUser } from '@varda/core/community/friendship';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useFriendLocations } from '@/hooks/use-friend-locations';
import type { FriendListQuery } from '@/hooks/use-friends';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useWording } from '@/hooks/use-wording';
import { describeFriendLocation } from '@/i18n/describe-friend-location';
import { FindFriendsButton, NoFriends } from './no-friends';
import { UserRow } from './user-row';
import { UserSection } from './user-section';
import { UserSheet } from './user-sheet';

interface SectionProps {
  list: FriendList;
  onPressUser(user: PublicUser): void;
}

function ListHeader({ list, onPressUser }: SectionProps): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-4">
      <UserSection
        title={t('friends.sections.incoming')}
        users={list.incomingRequests}
        onPressUser={onPressUser}
      />
      {list.friends.length > 0 && (
        <Text variant="heading" className="pt-2 pb-1">
          {t('friends.sections.friends', { total: list.friends.length })}
        </Text>
      )}
    </View>
  );
}

function ListFooter({ list, onPressUser }: SectionProps): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-4 pt-4">
      {list.friends.length > 0 && <FindFriendsButton variant="outline" />}
      <UserSection
        title={t('friends.sections.outgoing')}
        users={list.outgoingRequests}
        onPressUser={onPressUser}
      />
      <UserSection
        title={t('friends.sections.blocked')}
        users={list.blockedUsers}
        onPressUser={onPressUser}
      />
    </View>
  );
}

export function FriendsView({ friendList }: { friendList: FriendListQuery }): ReactNode {
  const wording = useWording();
  const locations = useFriendLocations();
  const [selectedUser, setSelectedUser] = useState<PublicUser | null>(null);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([friendList.refetch(), locations.refetch()])
  );
  const list = friendList.data;
  const isSelectedUserLocated = locations.markers.some(({ id }) => id === selectedUser?.id);

  function describeLocation(friendId: string): string {
    const location = locations.data?.find(({ userId }) => userId === friendId);
    return location ? describeFriendLocation(location, wording, locations.now) : '';
  }

  function showSelectedLocation(): void {
    router.setParams({ view: 'locations', friendId: selectedUser?.id });
  }

  return (
    <>
      <FlashList
        data={list?.friends ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <UserRow user={item} detail={describeLocation(item.id)} onPress={setSelectedUser} />
        )}
        ListHeaderComponent={list && <ListHeader list={list} onPressUser={setSelectedUser} />}
        ListEmptyComponent={<Loaded from={friendList}>{() => <NoFriends />}</Loaded>}
        ListFooterComponent={list && <ListFooter list={list} onPressUser={setSelectedUser} />}
        {...refreshProps}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 12, paddingBottom: 24 }}
      />
      <UserSheet
        user={selectedUser}
        onClose={() => setSelectedUser(null)}
        onShowLocation={isSelectedUserLocated ? showSelectedLocation : undefined}
      />
    </>
  );
}
