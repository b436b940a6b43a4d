import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { FeedItem, FeedScope } from '@varda/core/community/feed';
import { useEffect } from 'react';
import { report } from '@/lib/report';
import { useApp } from './use-app';
import { useRemotePages } from './use-remote';

/** Pages through the feed. It reloads when a share arrives, and keeps the unread count current. */
export function useFeed(scope: FeedScope): UseInfiniteQueryResult<FeedItem[]> {
  const { feed, push } = useApp();
  const query = useRemotePages(['feed', scope], (cursor, signal) => {
    if (!cursor) feed.refreshUnreadCount().catch(report);
    return feed.fetchPage(scope, cursor, signal);
  });

  const { refetch } = query;
  useEffect(
    () =>
      push.onReceive(({ kind }) => {
        if (kind === 'place_shared' || kind === 'friend_accepted') void refetch();
      }),
    [push, refetch]
  );
  return query;
}
