import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Place } from '@varda/core/places/place';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { LocationPrompt } from '@/components/position/location-prompt';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { usePlaceResults } from '@/hooks/use-filtered-places';
import { useCatalogue, useSortOrigin } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { useFilterStore } from '@/stores/filter-store';
import { FilterButton } from './filter-button';
import { NoPlaces } from './no-places';
import { PlaceRow } from './place-row';

interface HeaderProps {
  placeCount: number;
  order: 'relevance' | 'distance' | 'notability';
}

function ResultsHeader({ placeCount, order }: HeaderProps): ReactNode {
  const { t, format } = useWording();
  if (placeCount === 0) return null;
  const countText = t('places.count', { count: placeCount, total: format.number(placeCount) });
  return (
    <View className="gap-3 pb-1">
      {order === 'notability' && <LocationPrompt reason={t('places.locationReason')} />}
      <Text variant="small" tone="muted">
        {`${countText} · ${t(`places.order.${order}`)}`}
      </Text>
    </View>
  );
}

function PlaceList(): ReactNode {
  const { t } = useWording();
  const { focus } = useLocalSearchParams<{ focus?: 'search' }>();
  const [inputText, setInputText] = useState('');
  // No `useDeferredValue`: FlashList mutates its state during render, so a discarded concurrent
  // render leaves it with row indexes outside `data`.
  const query = inputText.trim();
  const catalogue = useCatalogue();
  const filter = useFilterStore();
  const origin = useSortOrigin();
  const places = usePlaceResults(query);
  const defaultOrder = origin ? 'distance' : 'notability';
  const listRef = useRef<FlashListRef<Place>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <>
      <View className="flex-row gap-2 p-3">
        <SearchField
          className="flex-1"
          label={t('places.search')}
          autoFocus={focus === 'search'}
          value={inputText}
          onChangeText={setInputText}
          onFocus={catalogue.buildSearchIndex}
        />
        <FilterButton />
      </View>
      <FlashList
        ref={listRef}
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => <PlaceRow place={item} origin={origin} />}
        ListHeaderComponent={
          <ResultsHeader placeCount={places.length} order={query ? 'relevance' : defaultOrder} />
        }
        ListEmptyComponent={<NoPlaces query={query} />}
        // By default the list scrolls to follow its first visible row when the order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 24 }}
      />
    </>
  );
}

export function PlacesScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen fill title={t('places.title')}>
      <PlaceList />
    </Screen>
  );
}
