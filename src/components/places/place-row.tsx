import { distanceKm, type Point } from '@varda/core/geo';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/use-wording';
import { formatSubtitle } from '@/i18n/place-labels';
import { CategoryTile } from './category-tile';

interface Props {
  place: Place;
  /** If set, the row shows the distance from this point. */
  origin?: Point | null;
  /** Defaults to opening Place detail. */
  onPress?(place: Place): void;
}

function openPlace({ id }: Place): void {
  Keyboard.dismiss();
  router.push(`/place/${id}`);
}

export const PlaceRow = memo(function PlaceRow({
  place,
  origin,
  onPress = openPlace,
}: Props): ReactNode {
  const wording = useWording();
  return (
    <Row
      testID="place-row"
      leading={<CategoryTile category={place.category} />}
      title={inLanguage(place.name, wording.language)}
      detail={formatSubtitle(place, wording)}
      value={origin ? wording.format.distance(distanceKm(origin, place)) : undefined}
      onPress={() => onPress(place)}
    />
  );
});
