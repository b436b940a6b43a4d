import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApp } from './use-app';
import { useOptimisticValue } from './use-optimistic-value';
import { useStored } from './use-stored';

const QUERY_KEY = ['saved-place-ids'];

/** Undefined until the first read completes. Empty for a guest. */
export function useSavedPlaceIds(): ReadonlySet<string> | undefined {
  const { places } = useApp();
  const { data: ids } = useStored(QUERY_KEY, ['savedPlace'], places.listSavedIds);
  return useMemo(() => ids && new Set(ids), [ids]);
}

export function useIsPlaceSaved(
  placeId: string
): [isSaved: boolean, setIsSaved: (isSaved: boolean) => void] {
  const { places } = useApp();
  const queryClient = useQueryClient();
  return useOptimisticValue(useSavedPlaceIds()?.has(placeId) ?? false, async (isSaved) => {
    await places.setSaved(placeId, isSaved);
    // Joins the read that the write has started.
    await queryClient.refetchQueries({ queryKey: QUERY_KEY }, { cancelRefetch: false });
  });
}
