import type { Place } from '@varda/core/places/place';
import type { RatingsPage } from '@varda/core/ratings/rating';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { StatusRow } from '@/components/ui/status-row';
import { useOnline } from '@/hooks/use-online';
import { useRatingPages } from '@/hooks/use-ratings';
import { useUserId } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { OwnRating } from './own-rating';
import { RatingOverview } from './rating-overview';
import { PublicRatingRow } from './rating-row';

const PREVIEW_COUNT = 3;

function CommentPreview({ placeId, page }: { placeId: string; page: RatingsPage }): ReactNode {
  const { t } = useWording();
  const userId = useUserId();
  const otherRatings = page.ratings.filter((rating) => rating.userId !== userId);

  return (
    <>
      {otherRatings.slice(0, PREVIEW_COUNT).map((rating) => (
        <PublicRatingRow key={rating.userId} rating={rating} />
      ))}
      {otherRatings.length > PREVIEW_COUNT && (
        <Row
          icon={MessageSquare}
          title={t('ratings.showAll')}
          onPress={() => router.push(`/ratings/${placeId}`)}
        />
      )}
    </>
  );
}

export function RatingsSection({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const pages = useRatingPages(place.id);
  const firstPage = pages.data?.[0];
  const isListMissing = !firstPage && place.ratingCount > 0;

  return (
    <Section title={t('ratings.title')}>
      {firstPage && <RatingOverview summary={firstPage.summary} />}
      <OwnRating place={place} />
      {firstPage && <CommentPreview placeId={place.id} page={firstPage} />}
      {isListMissing && online && <Loaded from={pages}>{() => null}</Loaded>}
      {isListMissing && !online && <StatusRow icon={WifiOff} title={t('ratings.offline')} />}
    </Section>
  );
}
