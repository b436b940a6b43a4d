import { useMemo } from 'react';
import { useApp } from './use-app';
import { useStored } from './use-stored';

/** Undefined until the first read completes. Empty for a guest. */
export function useSavedPlaceIds(): ReadonlySet<string> | undefined {
  const { places } = useApp();
  const { data: ids } = useStored(['saved-place-ids'], ['savedPlace'], places.listSavedIds);
  return useMemo(() => ids && new Set(ids), [ids]);
}
