import { MINUTE_MS } from '@varda/core/clock';
import { REGIONS } from '@varda/core/places/place';
import { useStore } from 'zustand';
import { getOfflineRegion, type OfflineRegion } from '@/services/maps/download-status';
import { useApp } from './use-app';
import { useNow } from './use-now';

export function useOfflineRegions(): OfflineRegion[] {
  const app = useApp();
  const packsState = useStore(app.packs.state);
  const conditions = useStore(app.conditions);
  const now = useNow(MINUTE_MS);
  return REGIONS.map((region) => getOfflineRegion(region, packsState, conditions, now));
}

export function useHasOfflineMap(): boolean {
  return useStore(useApp().packs.state, ({ downloads }) =>
    downloads.some(({ installed }) => installed !== null)
  );
}
