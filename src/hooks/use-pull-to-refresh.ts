import { useState } from 'react';
import { report } from '@/lib/report';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Returns a list's refresh props. RefreshControl resets unless `refreshing` is set synchronously. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh()
        .catch(report)
        .finally(() => setRefreshing(false));
    },
  };
}
