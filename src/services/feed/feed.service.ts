import {
  feedPageSchema,
  unreadCountSchema,
  type FeedItem,
  type FeedPage,
  type FeedScope,
  type ReadMarks,
} from '@varda/core/community/feed';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Method } from '@/services/api/api-client';
import type { Foundation, Startable } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import type { Push } from '@/services/push/push.service';
import type { Sync } from '@/services/sync/sync.service';
import { createShares, type Shares } from './shares';

export interface Feed extends Shares, Startable {
  state: StoreApi<{ unreadCount: number }>;
  fetchPage(scope: FeedScope, cursor?: string, signal?: AbortSignal): Promise<FeedPage>;
  /** Does nothing for a guest. */
  refreshUnreadCount(): Promise<void>;
  markItemsRead(items: readonly FeedItem[]): Promise<void>;
}

function toReadMarks(items: readonly FeedItem[]): ReadMarks {
  return {
    shareIds: items.flatMap(({ shareId }) => shareId ?? []),
    recommendations: items
      .filter(({ shareId }) => shareId === null)
      .map(({ author, placeId }) => ({ authorId: author.id, placeId })),
  };
}

export function createFeed(dependencies: Foundation & { push: Push; sync: Sync }): Feed {
  const { api, push, session } = dependencies;
  const state = createStore(() => ({ unreadCount: 0 }));
  const enqueue = createSerialQueue();

  /** Requests run one at a time, so an older count cannot overwrite a newer one. */
  function updateUnreadCount(method: Method, path: string, body?: ReadMarks): Promise<void> {
    const userId = session.getUserId();
    return enqueue(async () => {
      if (!userId || userId !== session.getUserId()) return;
      const response = await api.call(method, path, { body, reply: unreadCountSchema });
      if (userId === session.getUserId()) state.setState(response);
    });
  }

  const refreshUnreadCount = (): Promise<void> => updateUnreadCount('GET', '/feed/unread');

  session.onUserChange(() => state.setState({ unreadCount: 0 }));

  return {
    ...createShares(dependencies),
    state,
    refreshUnreadCount,
    fetchPage: (scope, cursor, signal) =>
      api.call('GET', '/feed', { params: { scope, cursor }, signal, reply: feedPageSchema }),
    async markItemsRead(items) {
      const unreadItems = items.filter(({ isUnread }) => isUnread);
      if (unreadItems.length === 0) return;
      await updateUnreadCount('POST', '/feed/read', toReadMarks(unreadItems));
    },
    run: () =>
      combineUnsubscribes([
        onEachOccasion(dependencies, () => void refreshUnreadCount().catch(report)),
        push.onReceive(({ kind }) => {
          if (kind === 'place_shared') refreshUnreadCount().catch(report);
        }),
      ]),
  };
}
