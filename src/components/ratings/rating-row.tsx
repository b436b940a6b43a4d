import type { PublicRating, Rating } from '@varda/core/ratings/rating';
import { wallDateOf } from '@varda/core/wall-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/friends/avatar';
import { ReportButton } from '@/components/reports/report-button';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useUserId } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { formatUserName } from '@/i18n/format-user-name';
import { RecommendLabel } from './rating-overview';
import { StarDisplay } from './stars';

interface Props {
  rating: Omit<Rating, 'id'>;
  authorName: string;
  /** Defaults to `authorName`. */
  title?: string;
  action?: ReactNode;
}

export function RatingRow({ rating, authorName, title = authorName, action }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <View testID="rating-row" className="gap-1.5 border-b border-border pt-2 pb-3">
      <View className="min-h-12 flex-row items-center gap-3">
        <Avatar name={authorName} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {format.date(wallDateOf(new Date(rating.updatedAt)))}
          </Text>
        </View>
        {action}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <StarDisplay value={rating.stars} />
        {rating.recommend && <RecommendLabel text={t('ratings.recommends')} />}
      </View>
      {rating.comment ? <Text selectable>{rating.comment.replace(/\n\s*\n/g, '\n')}</Text> : null}
    </View>
  );
}

export function PublicRatingRow({ rating }: { rating: PublicRating }): ReactNode {
  const { t } = useWording();
  const { ratings } = useApp();
  const isReportable = useUserId() !== rating.userId && rating.comment !== '';
  const author = { id: rating.userId, displayName: formatUserName(rating, t) };

  return (
    <RatingRow
      rating={rating}
      authorName={author.displayName}
      action={
        isReportable && (
          <ReportButton
            key={author.id}
            title={t('reports.comment')}
            author={author}
            sendReport={(reason) => ratings.reportComment(rating, reason)}
          />
        )
      }
    />
  );
}
