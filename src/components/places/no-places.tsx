import { countConditions } from '@varda/core/places/filter';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useEffectiveFilter } from '@/hooks/use-filtered-places';
import { useSavedPlaceIds } from '@/hooks/use-saved-places';
import { useWording } from '@/hooks/use-wording';
import { clearFilter } from '@/stores/filter-store';

/** The empty state for the current filter and `query`. */
export function NoPlaces({ query }: { query?: string }): ReactNode {
  const { t } = useWording();
  const filter = useEffectiveFilter();
  const savedIds = useSavedPlaceIds();
  const isFiltered = countConditions(filter) > 0;
  const clearButton = (
    <Button variant="outline" label={t('places.filter.clear')} onPress={clearFilter} />
  );

  if (filter.savedOnly && !savedIds) return <Spinner className="p-8" />;
  if (filter.savedOnly && savedIds?.size === 0) {
    return (
      <EmptyState
        icon={Heart}
        title={t('places.empty.savedTitle')}
        body={t('places.empty.savedBody')}>
        {clearButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={query ? t('places.empty.searchTitle', { query }) : t('places.empty.filterTitle')}
      body={t(isFiltered ? 'places.empty.filterBody' : 'places.empty.searchBody')}>
      {isFiltered && clearButton}
    </EmptyState>
  );
}
