import { inLanguage } from '@varda/core/language';
import { listLegs, type TripDay } from '@varda/core/trips/days';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { createPlaceDraft, listSuggestions, type Suggestion } from '@varda/core/trips/suggestions';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryTile } from '@/components/places/category-tile';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { usePlaces } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import { formatSubtitle } from '@/i18n/place-labels';
import { showToast } from '@/stores/toast-store';

interface Props {
  itinerary: Itinerary;
  day: TripDay;
}

export function DaySuggestions({ itinerary: { trip, items }, day }: Props): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const { trips } = useApp();
  const places = usePlaces();
  const suggestions = useMemo(() => listSuggestions(day, items, places), [day, items, places]);
  const addSuggestion = useAction(async ({ place, itemIndex }: Suggestion) => {
    const draft = createPlaceDraft(place, day.date, language);
    await trips.addItemAtIndex(trip.id, draft, itemIndex);
    showToast(t('trips.item.added', { title: draft.title }));
  });

  function renderSuggestion(suggestion: Suggestion): ReactNode {
    const { place } = suggestion;
    const title = inLanguage(place.name, language);
    return (
      <Row
        key={place.id}
        leading={<CategoryTile category={place.category} />}
        title={title}
        detail={formatSubtitle(place, wording)}
        onPress={() => router.push(`/place/${place.id}`)}
        trailing={
          <IconButton
            icon={Plus}
            label={t('trips.day.addSuggestion', { title })}
            onPress={() => addSuggestion.run(suggestion)}
          />
        }
      />
    );
  }

  if (suggestions.length === 0) return null;
  return (
    <View className="px-3 pt-4">
      <Section title={t(listLegs([day]).length > 0 ? 'trips.day.alongRoute' : 'trips.day.nearby')}>
        {suggestions.map(renderSuggestion)}
      </Section>
    </View>
  );
}
