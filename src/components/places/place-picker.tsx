import type { Place } from '@varda/core/places/place';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { StatusRow } from '@/components/ui/status-row';
import { useCatalogue, usePlaceSearch, useSortOrigin } from '@/hooks/use-places';
import { useSavedPlaceIds } from '@/hooks/use-saved-places';
import { useWording } from '@/hooks/use-wording';
import { PlaceRow } from './place-row';

/** The rows are not virtualized, so that the picker can be nested in a scroll view. */
const MAX_SEARCH_RESULTS = 12;
const MAX_SAVED_PLACES = 50;

/** A search field with its results. Lists the saved places while the query is blank. */
export function PlacePicker({ onSelect }: { onSelect(place: Place): void }): ReactNode {
  const { t } = useWording();
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const origin = useSortOrigin();
  const catalogue = useCatalogue();
  const results = usePlaceSearch(query);
  const savedPlaces = [...(useSavedPlaceIds() ?? [])].flatMap(
    (id) => catalogue.findPlace(id) ?? []
  );

  function renderRow(place: Place): ReactNode {
    return <PlaceRow key={place.id} place={place} origin={origin} onPress={onSelect} />;
  }

  return (
    <View className="gap-2">
      <SearchField
        label={t('places.search')}
        value={inputText}
        onChangeText={setInputText}
        onFocus={catalogue.buildSearchIndex}
      />
      {results.length > 0 && <View>{results.slice(0, MAX_SEARCH_RESULTS).map(renderRow)}</View>}
      {query !== '' && results.length === 0 && (
        <StatusRow
          title={t('places.empty.searchTitle', { query })}
          detail={t('places.empty.searchBody')}
        />
      )}
      {query === '' && savedPlaces.length > 0 && (
        <Section title={t('places.saved')}>
          {savedPlaces.slice(0, MAX_SAVED_PLACES).map(renderRow)}
        </Section>
      )}
    </View>
  );
}
