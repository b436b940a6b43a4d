import { MINUTE_MS } from '@varda/core/clock';
import type { FriendList, UserSearchResult } from '@varda/core/community/friendship';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getRelationship, type Relationship } from '@/services/friends/relationship';
import { useApp } from './use-app';
import { useRemote } from './use-remote';

export interface FriendListQuery {
  data: FriendList | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Returns the stored list without a request. */
export function useCachedFriendList(): FriendList | undefined {
  return useStore(useApp().friends.state, ({ list }) => list);
}

/** Returns the stored list, and keeps it current while the screen is focused. */
export function useFriendList({ enabled = true } = {}): FriendListQuery {
  const { friends } = useApp();
  // React Query rejects an undefined result.
  const refreshList = (): Promise<null> => friends.refreshList().then(() => null);
  const options = { enabled, refetchInterval: MINUTE_MS };
  const { error, refetch } = useRemote(['friendList'], refreshList, options);
  return { data: useCachedFriendList(), error, refetch };
}

export function useRelationship(userId: string): Relationship {
  return getRelationship(useCachedFriendList(), userId);
}

export function useUserSearch(query: string): UseQueryResult<UserSearchResult> {
  const { friends } = useApp();
  return useRemote(['userSearch', query], (signal) => friends.searchUsers(query, signal), {
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function useCommunityBadges(): { unreadCount: number; requestCount: number } {
  const { feed, friends } = useApp();
  return {
    unreadCount: useStore(feed.state, (state) => state.unreadCount),
    requestCount: useStore(friends.state, ({ list }) => list?.incomingRequests.length ?? 0),
  };
}
