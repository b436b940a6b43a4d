import { router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { FeedView } from '@/components/feed/feed-view';
import { FriendsView } from '@/components/friends/friends-view';
import { Screen } from '@/components/layout/screen';
import { LocationsView } from '@/components/location-sharing/locations-view';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { IconButton } from '@/components/ui/button';
import { useFriendList } from '@/hooks/use-friends';
import { useNextFrameValue } from '@/hooks/use-next-frame-value';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { COMMUNITY_VIEWS, ViewTabs } from './view-tabs';

function CommunityViews(): ReactNode {
  const params = useLocalSearchParams<{ view?: string; friendId?: string }>();
  const selectedView = COMMUNITY_VIEWS.find((view) => view === params.view) ?? 'feed';
  const renderedView = useNextFrameValue(selectedView);
  const friendList = useFriendList();

  return (
    <>
      <ViewTabs
        selectedView={selectedView}
        onSelect={(view) => router.setParams({ view, friendId: undefined })}
      />
      {renderedView === 'feed' && <FeedView friendList={friendList} />}
      {renderedView === 'friends' && <FriendsView friendList={friendList} />}
      {renderedView === 'locations' && (
        <LocationsView
          key={params.friendId}
          friendList={friendList}
          initialFriendId={params.friendId}
        />
      )}
    </>
  );
}

export function CommunityScreen(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  const title = t('common.tabs.community');

  if (!user) {
    return (
      <Screen tab title={title}>
        <SignInPrompt
          icon={Users}
          title={t('friends.guest.title')}
          body={t('friends.guest.body')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      tab
      fill
      title={title}
      actions={
        <IconButton
          icon={UserPlus}
          label={t('friends.addFriend')}
          onPress={() => router.push('/find-friends')}
        />
      }>
      <CommunityViews key={user.id} />
    </Screen>
  );
}
