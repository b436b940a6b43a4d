import { findNearbyPlaces } from '@varda/core/places/nearby';
import type { Place } from '@varda/core/places/place';
import { useMemo, type ReactNode } from 'react';
import { PlaceRow } from '@/components/places/place-row';
import { Section } from '@/components/ui/section';
import { usePlaces } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';

export function NearbySection({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const places = usePlaces();
  const nearbyPlaces = useMemo(() => findNearbyPlaces(places, place), [places, place]);
  if (nearbyPlaces.length === 0) return null;

  return (
    <Section title={t('places.nearby')} note={t('places.nearbyNote')}>
      {nearbyPlaces.map((nearbyPlace) => (
        <PlaceRow key={nearbyPlace.id} place={nearbyPlace} origin={place} />
      ))}
    </Section>
  );
}
