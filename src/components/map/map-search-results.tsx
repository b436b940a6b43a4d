import type { Place } from '@varda/core/places/place';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { NoPlaces } from '@/components/places/no-places';
import { PlaceRow } from '@/components/places/place-row';
import { DeferredRows } from '@/components/ui/deferred';
import { usePlaceResults } from '@/hooks/use-filtered-places';
import { useSortOrigin } from '@/hooks/use-places';

const MAX_RESULT_COUNT = 20;

interface Props {
  query: string;
  onSelect(place: Place): void;
}

export function MapSearchResults({ query, onSelect }: Props): ReactNode {
  const deferredQuery = useDeferredValue(query);
  const results = usePlaceResults(deferredQuery).slice(0, MAX_RESULT_COUNT);
  const origin = useSortOrigin();
  const rows = results.map((place) => (
    <PlaceRow key={place.id} place={place} origin={origin} onPress={onSelect} />
  ));

  return (
    <View className="shrink overflow-hidden rounded-lg border border-border bg-card">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="-mb-px px-3">
        <DeferredRows>{rows}</DeferredRows>
        {results.length === 0 && <NoPlaces query={deferredQuery} />}
      </ScrollView>
    </View>
  );
}
