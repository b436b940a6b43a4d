import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { AIRPORT_PLACE_ID, isStartPlace } from '@varda/core/planner/plan';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { PickerField } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { StatusRow } from '@/components/ui/status-row';
import { useCatalogue, usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';

const SUGGESTED_PLACE_IDS = [
  'reykjavik',
  AIRPORT_PLACE_ID,
  'akureyri',
  'egilsstadir',
  'seydisfjordur',
  'isafjordur',
];
const MAX_SEARCH_RESULTS = 8;

function TownSearch({ onSelect }: { onSelect(place: Place): void }): ReactNode {
  const { t, language } = useWording();
  const catalogue = useCatalogue();
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const places = query
    ? catalogue.searchPlaces(query, null, isStartPlace).slice(0, MAX_SEARCH_RESULTS)
    : SUGGESTED_PLACE_IDS.flatMap((id) => catalogue.findPlace(id) ?? []);

  return (
    <View className="gap-2">
      <SearchField
        label={t('planner.form.searchTowns')}
        value={inputText}
        onChangeText={setInputText}
      />
      {places.length === 0 && (
        <StatusRow
          title={t('planner.form.noTownTitle', { query })}
          detail={t('planner.form.noTownBody')}
        />
      )}
      <View>
        {places.map((place) => (
          <Row
            key={place.id}
            icon={place.id === AIRPORT_PLACE_ID ? Plane : MapPin}
            title={inLanguage(place.name, language)}
            detail={t(`places.region.${place.region}`)}
            chevron={false}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    </View>
  );
}

interface Props {
  placeId: string;
  onChange(placeId: string): void;
}

export function StartTownField({ placeId, onChange }: Props): ReactNode {
  const { t, language } = useWording();
  const place = usePlace(placeId);
  const [isOpen, setIsOpen] = useState(false);

  function selectPlace({ id }: Place): void {
    Keyboard.dismiss();
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('planner.form.startTown')}
        icon={placeId === AIRPORT_PLACE_ID ? Plane : MapPin}
        value={place && inLanguage(place.name, language)}
        placeholder={t('planner.form.searchTowns')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={t('planner.form.startTown')}>
        <TownSearch onSelect={selectPlace} />
      </Sheet>
    </>
  );
}
