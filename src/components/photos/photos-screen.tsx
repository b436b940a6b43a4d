import { FlashList } from '@shopify/flash-list';
import { inLanguage } from '@varda/core/language';
import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { NextPageStatus } from '@/components/places/next-page-status';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { usePlace } from '@/hooks/use-places';
import { useUserPhotos } from '@/hooks/use-user-photos';
import { useWording } from '@/hooks/use-wording';
import { PhotoTile } from './photo-tile';

export function PhotosScreen(): ReactNode {
  const { t, language } = useWording();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const place = usePlace(placeId);
  const pages = useUserPhotos(placeId);

  return (
    <Screen
      fill={pages.data !== undefined}
      title={place ? inLanguage(place.name, language) : t('photos.title')}>
      <Loaded from={pages}>
        {() => (
          <FlashList
            data={pages.photos}
            numColumns={3}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PhotoTile photo={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={Images}
                title={t('photos.empty.title')}
                body={t('photos.empty.body')}
              />
            }
            ListFooterComponent={<NextPageStatus pages={pages} />}
            onEndReached={pages.loadNextPage}
            contentContainerStyle={{ padding: 10 }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
