import { distanceKm } from '@varda/core/geo';
import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getCategoryColor } from '@/constants/category-colors';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { usePalette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import { formatSubtitle } from '@/i18n/place-labels';

interface AttributeProps {
  icon: Glyph;
  text: string;
  color?: string;
  filled?: boolean;
}

function Attribute({ icon, text, color, filled }: AttributeProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon glyph={icon} size={16} tone="muted" color={color} filled={filled} />
      <Text variant="small" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface Props {
  place: Place;
  onRatingPress(): void;
}

export function PlaceSummary({ place, onRatingPress }: Props): ReactNode {
  const wording = useWording();
  const { t, format, language } = wording;
  const palette = usePalette();
  const { fix } = usePosition();
  const { category, ratingAvg, ratingCount } = place;
  const name = inLanguage(place.name, language);
  const icelandicName = inLanguage(place.name, 'is');
  // Every other category is evident from the kind in the subtitle.
  const categoryPrefix =
    category === 'hidden_gem' ? `${t('places.categorySingular.hidden_gem')} · ` : '';

  return (
    <View className="gap-1.5">
      <Text variant="title" className="text-2xl" selectable>
        {name}
      </Text>
      {icelandicName !== name && (
        <Text tone="muted" selectable>
          {t('places.signName', { name: icelandicName })}
        </Text>
      )}
      <Attribute
        icon={CATEGORY_ICONS[category]}
        color={getCategoryColor(category, palette.isDark)}
        text={categoryPrefix + formatSubtitle(place, wording)}
      />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
        <Pressable
          role="button"
          onPress={onRatingPress}
          className="-my-3 min-h-11 max-w-full justify-center active:opacity-60">
          {ratingCount > 0 ? (
            <Attribute
              filled
              icon={Star}
              color={palette.star}
              text={t('places.rating', {
                average: format.number(ratingAvg, 1),
                count: ratingCount,
                total: format.number(ratingCount),
              })}
            />
          ) : (
            <Attribute icon={Star} text={t('places.noRatings')} />
          )}
        </Pressable>
        {fix && (
          <Attribute
            icon={LocateFixed}
            text={t('places.away', { distance: format.distance(distanceKm(fix, place)) })}
          />
        )}
      </View>
    </View>
  );
}
