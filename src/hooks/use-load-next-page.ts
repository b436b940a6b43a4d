import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns a function that requests the page after the `loadedCount` pages or items. A list reports
 * its end only once, so the request waits for a running refetch and is repeated if one cancels it.
 */
export function useLoadNextPage(
  { data, hasNextPage, isFetching, isError, fetchNextPage }: UseInfiniteQueryResult,
  loadedCount: number
): () => void {
  const [countAtRequest, setCountAtRequest] = useState<number>();
  const isDue = countAtRequest === loadedCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, fetchNextPage]);

  return () => {
    setCountAtRequest(loadedCount);
    // On the last page `fetchNextPage` would clear the error without a request.
    if (isError && !isFetching && (hasNextPage || !data)) void fetchNextPage();
  };
}
