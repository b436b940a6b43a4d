import { router, useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useItinerary } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import type { RoutedItinerary } from '@/services/trips/trips.service';

export function NotFoundState(): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState
      icon={Route}
      title={t('trips.trip.notFoundTitle')}
      body={t('trips.trip.notFoundBody')}>
      <Button label={t('trips.trip.toList')} onPress={() => router.dismissTo('/trips')} />
    </EmptyState>
  );
}

interface Props {
  children(itinerary: RoutedItinerary): ReactNode;
}

/** Loads the trip named by the route's `id`, and renders the loading, error and not-found states. */
export function ItineraryLoader({ children }: Props): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useItinerary(id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('trips.trip.title')}>
      <Loaded from={query}>{() => <NotFoundState />}</Loaded>
    </Screen>
  );
}
