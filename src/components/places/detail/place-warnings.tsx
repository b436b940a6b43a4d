import type { Hazard, Place } from '@varda/core/places/place';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusRow, type StatusRowProps } from '@/components/ui/status-row';
import { HAZARD_ARTICLE_SLUGS } from '@/constants/hazard-articles';
import { useWording } from '@/hooks/use-wording';

const BATHING_STYLES = {
  managed: { status: 'info', icon: ShowerHead },
  unchecked: { status: 'warning', icon: Thermometer },
  no: { status: 'danger', icon: Ban },
} as const;

/** The bathing status and the hazards of `place`, with links to the safety articles. */
export function PlaceWarnings({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const { bathing } = place;
  const hazards = [...new Set(place.hazards)];
  if (!bathing && hazards.length === 0) return null;

  // The `thin_crust` row already links to the same article.
  const hasBathingLink = bathing !== 'managed' && !hazards.includes('thin_crust');

  function createArticleLink(
    slug: (typeof HAZARD_ARTICLE_SLUGS)[Hazard]
  ): StatusRowProps['action'] {
    return { label: t(`places.article.${slug}`), onPress: () => router.push(`/article/${slug}`) };
  }

  return (
    <View className="gap-2">
      {bathing && (
        <StatusRow
          {...BATHING_STYLES[bathing]}
          title={t(`places.bathing.${bathing}.title`)}
          detail={t(`places.bathing.${bathing}.body`)}
          action={hasBathingLink ? createArticleLink('hot-springs') : undefined}
        />
      )}
      {hazards.map((hazard) => (
        <StatusRow
          key={hazard}
          status="warning"
          title={t(`places.hazard.${hazard}.title`)}
          detail={t(`places.hazard.${hazard}.body`)}
          action={createArticleLink(HAZARD_ARTICLE_SLUGS[hazard])}
        />
      ))}
    </View>
  );
}
