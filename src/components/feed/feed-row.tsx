import type { FeedItem } from '@varda/core/community/feed';
import type { PublicUser } from '@varda/core/community/friendship';
import { inLanguage } from '@varda/core/language';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CategoryTile } from '@/components/places/category-tile';
import { StarDisplay } from '@/components/ratings/stars';
import { IconButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePlace } from '@/hooks/use-places';
import { useUserId } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { formatUserName } from '@/i18n/format-user-name';
import type { TextKey } from '@/i18n/translate';

function getBylineKey(item: FeedItem, isOwnItem: boolean): TextKey {
  if (item.shareId) return 'feed.sharedBy';
  return isOwnItem ? 'feed.recommendedByYou' : 'feed.recommendedBy';
}

interface Props {
  item: FeedItem;
  now: Date;
  onPressAuthor(author: PublicUser): void;
}

export const FeedRow = memo(function FeedRow({ item, now, onPressAuthor }: Props): ReactNode {
  const { t, format, language } = useWording();
  const place = usePlace(item.placeId);
  const isOwnItem = useUserId() === item.author.id;
  const name = formatUserName(item.author, t);

  return (
    <View testID="feed-row" className="flex-row items-start border-b border-border">
      <Pressable
        role="button"
        onPress={() => router.push(`/place/${item.placeId}`)}
        className="flex-1 flex-row gap-3 py-3 active:opacity-60">
        {place ? <CategoryTile category={place.category} /> : <IconTile glyph={MapPinOff} />}
        <View className="flex-1 gap-1">
          <View>
            <Text variant="strong">
              {place ? inLanguage(place.name, language) : t('feed.unknownPlace')}
            </Text>
            <Text variant="small" tone="muted">
              {t(getBylineKey(item, isOwnItem), { name })}
            </Text>
          </View>
          {item.text !== '' && (
            // A comment is complete on Place detail, but a note appears only here.
            <Text numberOfLines={item.shareId ? undefined : 4}>{item.text}</Text>
          )}
          <View className="flex-row flex-wrap items-center gap-x-2">
            {item.isUnread && (
              <View className="rounded-md bg-primary-tint px-1.5 py-0.5">
                <Text variant="caption" tone="primary" className="font-strong">
                  {t('feed.unread')}
                </Text>
              </View>
            )}
            {item.stars !== null && <StarDisplay value={item.stars} />}
            <Text variant="small" tone="muted">
              {format.age(item.postedAt, now)}
            </Text>
          </View>
        </View>
      </Pressable>
      {!isOwnItem && (
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={t('feed.authorActions', { name })}
          className="mt-2 size-11"
          onPress={() => onPressAuthor(item.author)}
        />
      )}
    </View>
  );
});
