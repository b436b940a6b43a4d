import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PageSource } from '@/services/places/page-source';
import { useLoadNextPage } from './use-load-next-page';
import { useIsRouteActive } from './use-route-activity';
import { useStored } from './use-stored';
import { useUserId } from './use-user';

export interface PlacePages<Page> {
  /** The fetched pages, else the cached first page, else undefined. */
  data: Page[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  refetch(): void;
  /** Does nothing on the last page. */
  loadNextPage(): void;
}

/** A write to the database topic `topic` refetches the pages. */
export function usePlacePages<Page extends { next: string | null }>(
  source: PageSource<Page>,
  topic: string,
  placeId: string
): PlacePages<Page> {
  const userId = useUserId();
  const { data: cachedPage, isPending: isReadingCache } = useStored(
    ['cached-place-page', topic, placeId],
    [],
    () => source.readCachedPage(placeId)
  );
  const query = useInfiniteQuery({
    queryKey: ['place-pages', topic, placeId, { userId }],
    queryFn: ({ pageParam, signal }) => source.fetchPage(placeId, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    meta: { topics: [topic] },
    subscribed: useIsRouteActive(),
  });
  const { data, error, refetch } = query;
  const pages = useMemo(
    () => data?.pages ?? (cachedPage ? [cachedPage] : undefined),
    [data, cachedPage]
  );
  const loadNextPage = useLoadNextPage(query, pages?.length ?? 0);

  return {
    data: pages,
    error: isReadingCache ? null : error,
    hasNextPage: Boolean(pages?.at(-1)?.next),
    refetch: () => void refetch(),
    loadNextPage,
  };
}
