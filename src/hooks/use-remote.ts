import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { OBSERVED_PROPERTIES } from '@/stores/query-cache';
import { useIsRouteActive } from './use-route-activity';
import { useUserId } from './use-user';

type Options<T> = Pick<UseQueryOptions<T>, 'enabled' | 'refetchInterval' | 'placeholderData'>;

/** Loads online-only data, and again when its screen, the app or the network comes back. */
export function useRemote<T>(
  key: readonly unknown[],
  load: (signal: AbortSignal) => Promise<T>,
  options: Options<T> = {}
): UseQueryResult<T> {
  const userId = useUserId();
  return useQuery({
    queryKey: [...key, { userId }],
    queryFn: ({ signal }) => load(signal),
    subscribed: useIsRouteActive(),
    notifyOnChangeProps: OBSERVED_PROPERTIES,
    ...options,
  });
}

export interface Page<T> {
  items: T[];
  /** The cursor of the next page; null on the last. */
  next: string | null;
}

/** `useRemote` for a paged list. `data` is every item so far; call `fetchNextPage` for more. */
export function useRemotePages<T>(
  key: readonly unknown[],
  load: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<T>>
): UseInfiniteQueryResult<T[]> {
  const userId = useUserId();
  return useInfiniteQuery({
    queryKey: [...key, { userId }],
    queryFn: ({ pageParam, signal }) => load(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    subscribed: useIsRouteActive(),
  });
}
