import { FlashList } from '@shopify/flash-list';
import { inLanguage } from '@varda/core/language';
import { useLocalSearchParams } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { NextPageStatus } from '@/components/places/next-page-status';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { usePlace } from '@/hooks/use-places';
import { useRatingPages } from '@/hooks/use-ratings';
import { useWording } from '@/hooks/use-wording';
import { RatingOverview } from './rating-overview';
import { PublicRatingRow } from './rating-row';

export function RatingsScreen(): ReactNode {
  const { t, language } = useWording();
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const place = usePlace(placeId);
  const pages = useRatingPages(placeId);

  return (
    <Screen
      fill={pages.data !== undefined}
      title={place ? inLanguage(place.name, language) : t('ratings.title')}>
      <Loaded from={pages}>
        {(loadedPages) => (
          <FlashList
            data={loadedPages.flatMap((page) => page.ratings)}
            keyExtractor={({ userId }) => userId}
            renderItem={({ item }) => <PublicRatingRow rating={item} />}
            ListHeaderComponent={<RatingOverview summary={loadedPages[0].summary} />}
            ListEmptyComponent={
              <EmptyState
                icon={MessageSquare}
                title={t('ratings.noComments.title')}
                body={t('ratings.noComments.body')}
              />
            }
            ListFooterComponent={<NextPageStatus pages={pages} />}
            onEndReached={pages.loadNextPage}
            contentContainerStyle={{ padding: 12 }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
