import { STAR_VALUES, type RatingSummary } from '@varda/core/ratings/rating';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { StarDisplay } from './stars';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

export function RecommendLabel({ text }: { text: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon glyph={ThumbsUp} tone="primary" size={14} />
      <Text variant="small" tone="primary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** The average, the count and the histogram. Renders nothing for a place without ratings. */
export function RatingOverview({ summary }: { summary: RatingSummary }): ReactNode {
  const { t, format } = useWording();
  const { ratingAvg, ratingCount, starCounts, recommendCount } = summary;
  if (ratingCount === 0) return null;

  return (
    <View testID="rating-overview" className="gap-2 border-b border-border pt-1 pb-3">
      <View className="flex-row items-center gap-5">
        <View className="max-w-[55%] items-start gap-1">
          <Text variant="display">{format.number(ratingAvg, 1)}</Text>
          <StarDisplay value={ratingAvg} />
          <Text variant="small" tone="muted">
            {t('ratings.count', { count: ratingCount, total: format.number(ratingCount) })}
          </Text>
        </View>
        <View className="flex-1">
          {DESCENDING_STAR_VALUES.map((stars) => (
            <View key={stars} className="flex-row items-center gap-2">
              <Text aria-hidden variant="caption" tone="muted" className="min-w-2.5 text-center">
                {stars}
              </Text>
              <View className="flex-1">
                <Progress
                  label={t('ratings.stars', { count: stars })}
                  fraction={starCounts[stars - 1] / ratingCount}
                />
              </View>
            </View>
          ))}
        </View>
      </View>
      {recommendCount > 0 && (
        <RecommendLabel
          text={t('ratings.recommendCount', {
            count: recommendCount,
            total: format.number(recommendCount),
          })}
        />
      )}
    </View>
  );
}
