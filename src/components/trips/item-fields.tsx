import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import type { ItemFormValues } from '@varda/core/trips/forms';
import { BOOKING_KINDS } from '@varda/core/trips/items';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormField } from '@/components/ui/field';
import { usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { ItemScheduleFields, type ItemFieldsProps } from './item-schedule-fields';
import { LocationField } from './location-field';

/** The fields of a form over `itemFormSchema`. */
export function ItemFields({ control, kind }: ItemFieldsProps): ReactNode {
  const { t, language } = useWording();
  const title = useController({ control, name: 'title' }).field;
  const location = useController({ control, name: 'location' }).field;
  const currentPlace = usePlace(location.value?.placeId);

  /** The title follows the selected place unless the user has entered a different one. */
  function changeLocation(newLocation: ItemFormValues['location'], place?: Place): void {
    const defaultTitles = ['', currentPlace && inLanguage(currentPlace.name, language)];
    location.onChange(newLocation);
    if (place && defaultTitles.includes(title.value.trim())) {
      title.onChange(inLanguage(place.name, language));
    }
  }

  return (
    <>
      {kind !== 'note' && (
        <LocationField
          label={t(kind === 'drive' ? 'trips.item.destination' : 'trips.item.location')}
          value={location.value}
          onChange={changeLocation}
        />
      )}
      <FormField control={control} name="title" label={t('trips.item.title')} />
      <ItemScheduleFields control={control} kind={kind} />
      {BOOKING_KINDS.includes(kind) && (
        <>
          <FormField
            control={control}
            name="bookingRef"
            label={t('trips.item.reference')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="address"
            label={t('trips.item.address')}
            autoCorrect={false}
          />
        </>
      )}
      <FormField control={control} name="note" label={t('trips.item.notes')} multiline />
    </>
  );
}
