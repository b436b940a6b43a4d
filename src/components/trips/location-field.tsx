import { findNearestTown } from '@varda/content/towns';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import type { ItemFormValues } from '@varda/core/trips/forms';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { PointPicker } from '@/components/map/point-picker';
import { PlacePicker } from '@/components/places/place-picker';
import { PickerField } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';

type ItemLocation = ItemFormValues['location'];

interface Props {
  label: string;
  value: ItemLocation;
  /** `place` is set if the location was selected from the catalogue. */
  onChange(location: ItemLocation, place?: Place): void;
}

/** Selects a catalogue place in a sheet, or any point on an inline map. */
export function LocationField({ label, value, onChange }: Props): ReactNode {
  const { t, language } = useWording();
  const [picker, setPicker] = useState<'search' | 'map' | null>(null);
  const selectedPlace = usePlace(value?.placeId);

  function describeLocation(): string | null {
    if (selectedPlace) return inLanguage(selectedPlace.name, language);
    return value && t('trips.item.pointNear', { town: findNearestTown(value).name });
  }

  function showPicker(nextPicker: typeof picker): void {
    Keyboard.dismiss();
    setPicker(nextPicker);
  }

  function selectPlace(place?: Place): void {
    onChange(place ? { lat: place.lat, lng: place.lng, placeId: place.id } : null, place);
    showPicker(null);
  }

  return (
    <>
      <PickerField
        icon={MapPin}
        label={label}
        hint={value ? undefined : t('trips.item.locationHint')}
        value={describeLocation()}
        placeholder={t('trips.item.chooseLocation')}
        onPress={() => showPicker('search')}
      />
      {picker === 'map' && (
        <PointPicker
          value={value}
          onChange={({ lat, lng }) => onChange({ lat, lng, placeId: null })}
        />
      )}
      <Sheet open={picker === 'search'} onClose={() => showPicker(null)} title={label}>
        <View className="min-h-80">
          <PlacePicker onSelect={selectPlace} />
          <Row icon={MapIcon} title={t('trips.item.pickOnMap')} onPress={() => showPicker('map')} />
          {value && (
            <Row
              icon={MapPinOff}
              title={t('trips.item.removeLocation')}
              chevron={false}
              onPress={() => selectPlace()}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}
