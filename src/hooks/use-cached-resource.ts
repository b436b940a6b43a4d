import { MINUTE_MS } from '@varda/core/clock';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CachedResource } from '@/services/safety/cached-resource';
import { useRouteActiveEffect } from './use-route-activity';
import { useStored } from './use-stored';

/** `data` is null until the first download. */
export function useCachedResource<T>(resource: CachedResource<T>): UseQueryResult<T | null> {
  return useStored([resource.topic], [resource.topic], resource.readCache);
}

/** Checks for a new version when the screen gains focus, and every minute while it has it. */
export function useRefreshWhileFocused({ refreshCache }: CachedResource<unknown>): void {
  useRouteActiveEffect(
    useCallback(() => {
      void refreshCache();
      const timer = setInterval(refreshCache, MINUTE_MS);
      return () => clearInterval(timer);
    }, [refreshCache])
  );
}
