import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { OBSERVED_PROPERTIES } from '@/stores/query-cache';
import { useUserId } from './use-user';

/** Reads from SQLite, and again after each write to one of `topics`. */
export function useStored<T>(
  key: readonly unknown[],
  topics: readonly string[],
  read: () => Promise<T>
): UseQueryResult<T> {
  const userId = useUserId();
  return useQuery({
    queryKey: [...key, { userId }],
    queryFn: read,
    meta: { topics },
    notifyOnChangeProps: OBSERVED_PROPERTIES,
    staleTime: Infinity,
    // A kept copy would show a form the values from before its last save.
    gcTime: 0,
  });
}
