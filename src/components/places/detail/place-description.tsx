import { inLanguage } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

export function PlaceDescription({ place }: { place: Place }): ReactNode {
  const { t, language } = useWording();
  return (
    <View className="gap-3">
      <Text selectable>{inLanguage(place.description, language)}</Text>
      {place.tip && (
        <View className="flex-row gap-2.5 rounded-lg border border-border bg-card p-3">
          <Icon glyph={Lightbulb} tone="muted" />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t('places.tip')}</Text>
            <Text variant="small">{inLanguage(place.tip, language)}</Text>
          </View>
        </View>
      )}
    </View>
  );
}
