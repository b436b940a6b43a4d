import { formatCoordinates } from '@varda/core/format-coordinates';
import type { Point } from '@varda/core/geo';
import { inLanguage, type Language } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { estimateDrive } from '@varda/core/roads/estimate';
import { isStartFix } from '@varda/core/tracking/arrival';
import type { NamedPoint } from '@varda/core/tracking/start-form';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { PointPicker } from '@/components/map/point-picker';
import { PlacePicker } from '@/components/places/place-picker';
import { PickerField } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/hooks/use-app';
import { useCurrentTripDay } from '@/hooks/use-current-trip-day';
import { useNow } from '@/hooks/use-now';
import { useSortOrigin } from '@/hooks/use-places';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import { describePosition } from '@/i18n/describe-position';
import { TodayStops } from './today-stops';

interface Props {
  value: NamedPoint | undefined;
  onChange(destination: NamedPoint): void;
  error?: string;
}

export function toNamedPoint({ lat, lng, name }: Place, language: Language): NamedPoint {
  return { lat, lng, name: inLanguage(name, language) };
}

export function DestinationField({ value, onChange, error }: Props): ReactNode {
  const wording = useWording();
  const { t, format, language } = wording;
  const { places } = useApp();
  const { fix } = usePosition();
  const now = useNow();
  const { day } = useCurrentTripDay();
  const origin = useSortOrigin();
  const driveMinutes = origin && value ? estimateDrive(origin, value).minutes : 0;
  const [picker, setPicker] = useState<'search' | 'map' | null>(null);

  function switchPicker(nextPicker: typeof picker): void {
    Keyboard.dismiss();
    setPicker(nextPicker);
  }

  function selectPoint({ lat, lng }: Point): void {
    const [description] = describePosition({ lat, lng }, places.listPlaces(), wording);
    onChange({ lat, lng, name: description ?? formatCoordinates({ lat, lng }) });
  }

  return (
    <>
      <PickerField
        icon={MapPin}
        label={t('trackingForm.destination.label')}
        placeholder={t('trackingForm.destination.placeholder')}
        value={value?.name}
        hint={
          driveMinutes > 0
            ? t('trackingForm.destination.driveEstimate', {
                duration: format.duration(driveMinutes),
              })
            : undefined
        }
        error={error}
        onPress={() => switchPicker('search')}
      />
      {picker === 'map' && <PointPicker value={value ?? null} onChange={selectPoint} />}
      <Sheet
        open={picker === 'search'}
        onClose={() => switchPicker(null)}
        title={t('trackingForm.destination.label')}>
        <PlacePicker
          onSelect={(place) => {
            onChange(toNamedPoint(place, language));
            switchPicker(null);
          }}
        />
        <View>
          <Row
            icon={MapIcon}
            title={t('trackingForm.destination.onMap')}
            onPress={() => switchPicker('map')}
          />
          {fix && isStartFix(fix, now) && (
            <Row
              icon={RotateCcw}
              title={t('trackingForm.destination.loop')}
              detail={t('trackingForm.destination.loopDetail')}
              chevron={false}
              onPress={() => {
                selectPoint(fix);
                switchPicker(null);
              }}
            />
          )}
        </View>
        <TodayStops
          day={day}
          onSelect={(destination) => {
            onChange(destination);
            switchPicker(null);
          }}
        />
      </Sheet>
    </>
  );
}
