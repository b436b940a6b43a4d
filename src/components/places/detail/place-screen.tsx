import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ShareButton } from '@/components/feed/share-button';
import { Screen } from '@/components/layout/screen';
import { TrackToPlaceRow } from '@/components/tracking/track-to-place-row';
import { PhotosSection } from '@/components/photos/photos-section';
import { RatingsSection } from '@/components/ratings/ratings-section';
import { AddToTripButton } from '@/components/trips/add-to-trip-button';
import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { EmptyState } from '@/components/ui/empty-state';
import { usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { openNavigate } from '@/lib/open-navigate';
import { ContactSection } from './contact-section';
import { HoursSection } from './hours-section';
import { NearbySection } from './nearby-section';
import { PlaceDescription } from './place-description';
import { PlaceGallery } from './place-gallery';
import { PlaceSummary } from './place-summary';
import { PlaceWarnings } from './place-warnings';
import { SaveButton } from './save-button';
import { VisitSection } from './visit-section';

/** The scroll offset at which the top bar shows the name instead of the region. */
const TITLE_SCROLL_OFFSET = 210;

function PlaceDetail({ place }: { place: Place }): ReactNode {
  const { t, language } = useWording();
  const [isScrolled, setIsScrolled] = useState(false);
  const name = inLanguage(place.name, language);
  const scrollViewRef = useRef<ScrollView>(null);
  /** `ratings` is relative to `content`. */
  const offsetsRef = useRef({ content: 0, ratings: 0 });

  function scrollToRatings(): void {
    const { content, ratings } = offsetsRef.current;
    scrollViewRef.current?.scrollTo({ y: content + ratings });
  }

  return (
    <Screen
      fill
      title={isScrolled ? name : t(`places.region.${place.region}`)}
      actions={
        <>
          <ShareButton place={place} />
          <SaveButton placeId={place.id} />
        </>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon={Navigation}
            label={t('places.navigate')}
            className="grow"
            onPress={() => openNavigate({ lat: place.lat, lng: place.lng, name })}
          />
          <AddToTripButton place={place} />
        </View>
      }>
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }>
        <PlaceGallery place={place} />
        <View
          className="gap-4 p-3 pb-6"
          onLayout={({ nativeEvent }) => {
            offsetsRef.current.content = nativeEvent.layout.y;
          }}>
          <PlaceSummary place={place} onRatingPress={scrollToRatings} />
          <PlaceWarnings place={place} />
          <PlaceDescription place={place} />
          <View>
            <VisitSection place={place} />
            <TrackToPlaceRow placeId={place.id} />
          </View>
          <HoursSection place={place} />
          <ContactSection place={place} />
          <Deferred>
            <View
              onLayout={({ nativeEvent }) => {
                offsetsRef.current.ratings = nativeEvent.layout.y;
              }}>
              <RatingsSection place={place} />
            </View>
            <PhotosSection placeId={place.id} />
            <NearbySection place={place} />
          </Deferred>
        </View>
      </ScrollView>
    </Screen>
  );
}

export function PlaceScreen(): ReactNode {
  const { t } = useWording();
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  if (place) return <PlaceDetail key={place.id} place={place} />;

  return (
    <Screen title={t('places.title')}>
      <EmptyState
        icon={MapPinOff}
        title={t('places.missing.title')}
        body={t('places.missing.body')}>
        <Button label={t('places.missing.action')} onPress={() => router.replace('/places')} />
      </EmptyState>
    </Screen>
  );
}
