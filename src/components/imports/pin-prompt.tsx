import { inLanguage } from '@varda/core/language';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PointPicker } from '@/components/map/point-picker';
import type { ItemFieldsProps } from '@/components/trips/item-schedule-fields';
import { StatusRow } from '@/components/ui/status-row';
import { usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';

/** Asks for a map tap while the booking has no location, or only its town. */
export function PinPrompt({ control }: Pick<ItemFieldsProps, 'control'>): ReactNode {
  const { t, language } = useWording();
  const { value, onChange } = useController({ control, name: 'location' }).field;
  const place = usePlace(value?.placeId);
  const [isMapOpen, setIsMapOpen] = useState(false);

  if (isMapOpen) {
    return (
      <PointPicker
        value={value}
        onChange={({ lat, lng }) => onChange({ lat, lng, placeId: null })}
      />
    );
  }
  if (value && place?.kind !== 'town') return null;
  return (
    <StatusRow
      icon={MapPin}
      title={
        place
          ? t('imports.pin.townOnly', { town: inLanguage(place.name, language) })
          : t('imports.pin.missing')
      }
      action={{ label: t('imports.pin.action'), onPress: () => setIsMapOpen(true) }}
    />
  );
}
