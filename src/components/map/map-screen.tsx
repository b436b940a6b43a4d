import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { FilterButton } from '@/components/places/filter-button';
import { PlaceRow } from '@/components/places/place-row';
import { SearchField } from '@/components/ui/search-field';
import { useFilteredPlaces } from '@/hooks/use-filtered-places';
import { useCatalogue } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { ICELAND_FOCUS } from '@/services/maps/focus';
import type { MapMarker } from '@/services/maps/overlay';
import { MapCanvas } from './map-canvas';
import { MapControls } from './map-controls';
import { MapSearchResults } from './map-search-results';
import { MapStatus } from './map-status';
import { useFollowCamera } from './use-follow-camera';
import { useMapTabOverlay } from './use-map-tab-overlay';

const INITIAL_ZOOM = 9;
const SEARCH_RESULT_ZOOM = 12;
const SEARCH_MARKER_ID = 'search-result';
/** Fits the island between the search field and the controls. */
const MAP_PADDING = { top: 60, right: 48, bottom: 170, left: 48 };
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

function openPlace(placeId: string): void {
  Keyboard.dismiss();
  router.push(`/place/${placeId}`);
}

function PlaceMap(): ReactNode {
  const { t, language } = useWording();
  const catalogue = useCatalogue();
  // The filter's controls respond before the pins are rebuilt.
  const places = useDeferredValue(useFilteredPlaces());
  const overlay = useMapTabOverlay();
  const camera = useFollowCamera({
    initialTarget: { followZoom: INITIAL_ZOOM },
    overview: ICELAND_FOCUS,
  });
  const [searchText, setSearchText] = useState('');
  const [searchResult, setSearchResult] = useState<Place | null>(null);
  const isSearching = searchText.trim() !== '' && !searchResult;

  const markers = useMemo((): readonly MapMarker[] => {
    if (!searchResult) return overlay.markers;
    const { lat, lng, name } = searchResult;
    const label = inLanguage(name, language);
    return [{ id: SEARCH_MARKER_ID, kind: 'destination', lat, lng, label }, ...overlay.markers];
  }, [overlay.markers, searchResult, language]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setSearchResult(null);
  }

  function selectSearchResult(place: Place): void {
    Keyboard.dismiss();
    setSearchResult(place);
    camera.setTarget({ center: { lat: place.lat, lng: place.lng }, zoom: SEARCH_RESULT_ZOOM });
  }

  function handleMarkerPress(markerId: string): void {
    if (searchResult && markerId === SEARCH_MARKER_ID) openPlace(searchResult.id);
    else overlay.onPressMarker?.(markerId);
  }

  return (
    <>
      <MapCanvas
        label={t('maps.label')}
        focus={camera.focus}
        padding={MAP_PADDING}
        places={places}
        markers={markers}
        lines={overlay.lines}
        position={camera.position}
        onPress={() => Keyboard.dismiss()}
        onPressPlace={openPlace}
        onPressMarker={handleMarkerPress}
        onUserMove={() => camera.setTarget(null)}
      />
      {!isSearching && <MapControls camera={camera} />}
      <View className="absolute inset-0 gap-2 px-3 pt-3 pb-10" style={styles.passThrough}>
        <View className="flex-row gap-2">
          <SearchField
            className="flex-1"
            label={t('places.search')}
            value={searchText}
            onChangeText={changeSearchText}
            onFocus={catalogue.buildSearchIndex}
          />
          <FilterButton />
        </View>
        {isSearching && (
          <MapSearchResults query={searchText.trim()} onSelect={selectSearchResult} />
        )}
        {searchResult && (
          <View className="overflow-hidden rounded-lg border border-border bg-card px-3">
            <View className="-mb-px">
              <PlaceRow place={searchResult} origin={camera.position} />
            </View>
          </View>
        )}
        {!isSearching && !searchResult && <MapStatus placeCount={places.length} />}
      </View>
    </>
  );
}

export function MapScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen tab fill title={t('common.tabs.map')}>
      <PlaceMap />
    </Screen>
  );
}
