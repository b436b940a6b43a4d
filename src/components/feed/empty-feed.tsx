import type { FeedScope } from '@varda/core/community/feed';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { NoFriends } from '@/components/friends/no-friends';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useCachedFriendList } from '@/hooks/use-friends';
import { useWording } from '@/hooks/use-wording';

export function EmptyFeed({
  scope,
  onShowAll,
}: {
  scope: FeedScope;
  onShowAll(): void;
}): ReactNode {
  const { t } = useWording();
  const hasFriends = Boolean(useCachedFriendList()?.friends.length);

  if (scope === 'all') {
    return (
      <EmptyState icon={ThumbsUp} title={t('feed.emptyAll.title')} body={t('feed.emptyAll.body')}>
        <Button label={t('feed.emptyAll.action')} onPress={() => router.push('/places')} />
      </EmptyState>
    );
  }

  const showAllButton = <Button variant="outline" label={t('feed.showAll')} onPress={onShowAll} />;
  if (!hasFriends) return <NoFriends>{showAllButton}</NoFriends>;
  return (
    <EmptyState
      icon={Inbox}
      title={t('feed.emptyFriends.title')}
      body={t('feed.emptyFriends.body')}>
      {showAllButton}
    </EmptyState>
  );
}
