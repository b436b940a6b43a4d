import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useHasOfflineMap } from '@/hooks/use-offline-regions';
import { useOnline } from '@/hooks/use-online';
import { useSavedPlaceIds } from '@/hooks/use-saved-places';
import { useWording } from '@/hooks/use-wording';
import { clearFilter, useFilterStore } from '@/stores/filter-store';

/** Explains a map without pins or without tiles. */
export function MapStatus({ placeCount }: { placeCount: number }): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const hasOfflineMap = useHasOfflineMap();
  const savedOnly = useFilterStore((filter) => filter.savedOnly);
  const savedIds = useSavedPlaceIds();
  const clearAction = { label: t('places.filter.clear'), onPress: clearFilter };

  if (savedOnly && savedIds?.size === 0) {
    return (
      <StatusRow
        icon={Heart}
        title={t('places.empty.savedTitle')}
        detail={t('places.empty.savedBody')}
        action={clearAction}
      />
    );
  }
  if (placeCount === 0) {
    return <StatusRow icon={SearchX} title={t('places.empty.filterTitle')} action={clearAction} />;
  }
  if (online || hasOfflineMap) return null;
  return (
    <StatusRow
      status="warning"
      title={t('maps.notDownloaded')}
      action={{ label: t('maps.chooseRegions'), onPress: () => router.push('/offline-maps') }}
    />
  );
}
