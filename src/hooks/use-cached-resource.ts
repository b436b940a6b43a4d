import { MINUTE_MS } from '@varda/core/clock';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { CachedResource } from '@/services/safety/cached-resource';
import { useStored } from './use-stored';

/** `data` is null until the first download. */
export function useCachedResource<T>(resource: CachedResource<T>): UseQueryResult<T | null> {
  return useStored([resource.topic], [resource.topic], resource.readCache);
}

/** Checks for a new version when the screen gains focus, and every minute while it has it. */
export function useRefreshWhileFocused({ refreshCache }: CachedResource<unknown>): void {
  useFocusEffect(
    useCallback(() => {
      void refreshCache();
      const timer = setInterval(refreshCache, MINUTE_MS);
      return () => clearInterval(timer);
    }, [refreshCache])
  );
}
