import { FlashList } from '@shopify/flash-list';
import { MINUTE_MS } from '@varda/core/clock';
import { feedScopeSchema, getFeedItemKey, type FeedScope } from '@varda/core/community/feed';
import type { PublicUser } from '@varda/core/community/friendship';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { UserSection } from '@/components/friends/user-section';
import { UserSheet } from '@/components/friends/user-sheet';
import { SyncStatus } from '@/components/sync/sync-status';
import { ChooseOne } from '@/components/ui/chips';
import { Loaded } from '@/components/ui/loaded';
import { Spinner } from '@/components/ui/spinner';
import { StatusRow } from '@/components/ui/status-row';
import { useFeed } from '@/hooks/use-feed';
import type { FriendListQuery } from '@/hooks/use-friends';
import { useLoadNextPage } from '@/hooks/use-load-next-page';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useWording } from '@/hooks/use-wording';
import { failureText } from '@/lib/failure-text';
import { EmptyFeed } from './empty-feed';
import { FeedRow } from './feed-row';
import { useReadMarks } from './use-read-marks';

/** The Friends view lists all of them. */
const MAX_PREVIEWED_REQUESTS = 2;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 500 };

function RetryRow({ error, onRetry }: { error: Error | null; onRetry(): unknown }): ReactNode {
  const { t } = useWording();
  const action = { label: t('common.retry'), onPress: onRetry };
  return <StatusRow title={t(failureText(error))} action={action} />;
}

export function FeedView({ friendList }: { friendList: FriendListQuery }): ReactNode {
  const { t } = useWording();
  const isOnline = useOnline();
  const now = useNow(MINUTE_MS);
  const [scope, setScope] = useState<FeedScope>('friends');
  const [selectedUser, setSelectedUser] = useState<PublicUser | null>(null);
  const query = useFeed(scope);
  const loadNextPage = useLoadNextPage(query, query.data?.length ?? 0);
  const handleViewableItemsChanged = useReadMarks(query.data);
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), friendList.refetch()]));

  const header = (
    <View className="gap-4 pb-3">
      <SyncStatus />
      <UserSection
        title={t('friends.sections.incoming')}
        users={friendList.data?.incomingRequests.slice(0, MAX_PREVIEWED_REQUESTS) ?? []}
        onPressUser={setSelectedUser}
      />
      <ChooseOne
        label={t('feed.scope.label')}
        choices={feedScopeSchema.options.map((value) => ({
          value,
          label: t(`feed.scope.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      {isOnline && query.isRefetchError && <RetryRow error={query.error} onRetry={query.refetch} />}
    </View>
  );
  const footer = (
    <View className="pt-3">
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && <RetryRow error={query.error} onRetry={loadNextPage} />}
    </View>
  );

  return (
    <>
      <FlashList
        data={query.data ?? []}
        keyExtractor={getFeedItemKey}
        renderItem={({ item }) => <FeedRow item={item} now={now} onPressAuthor={setSelectedUser} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Loaded from={query}>
            {() => <EmptyFeed scope={scope} onShowAll={() => setScope('all')} />}
          </Loaded>
        }
        ListFooterComponent={footer}
        {...refreshProps}
        onEndReached={loadNextPage}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 12 }}
      />
      <UserSheet user={selectedUser} onClose={() => setSelectedUser(null)} />
    </>
  );
}
