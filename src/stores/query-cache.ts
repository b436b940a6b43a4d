import {
  focusManager,
  notifyManager,
  onlineManager,
  QueryClient,
  type NotifyOnChangeProps,
} from '@tanstack/react-query';
import type { Foundation } from '@/services/foundation';

/**
 * The result properties whose change re-renders a caller of `useStored` or `useRemote`. By default
 * only those already read would, and `Screen` mounts the `Loaded` that reads `error` a frame late.
 */
export const OBSERVED_PROPERTIES: NotifyOnChangeProps = ['data', 'error', 'isPending', 'isLoading'];

export function createQueryCache(): QueryClient {
  // The default scheduler is a timer, which delays each result by up to a frame.
  notifyManager.setScheduler(queueMicrotask);
  // With no signal a request should fail and say so, rather than wait unseen.
  const shared = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...shared, refetchOnReconnect: true },
      mutations: { ...shared, gcTime: 0 },
    },
  });
}

/** Keeps what screens have loaded in step with the database, the network and the session. */
export function keepFresh(cache: QueryClient, { db, conditions, session }: Foundation): () => void {
  const stops = [
    db.watch((written) => {
      for (const query of cache.getQueryCache().getAll()) {
        const topics = query.meta?.topics as readonly string[] | undefined;
        if (!topics?.some((topic) => written.includes(topic))) continue;
        // A first read that is still under way may predate this write.
        void query.cancel({ silent: true });
        void cache.invalidateQueries({ queryKey: query.queryKey, exact: true });
      }
    }),
    conditions.subscribe(({ online, foreground }, before) => {
      onlineManager.setOnline(before.online);
      onlineManager.setOnline(online);
      focusManager.setFocused(foreground);
    }),
    session.state.subscribe((now, before) => {
      if (before.expired && !now.expired && now.user) void cache.invalidateQueries();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    cache.clear();
  };
}
