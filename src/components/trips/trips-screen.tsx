import { includesDate } from '@varda/core/trips/date-range';
import type { Trip } from '@varda/core/trips/trip';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { SyncStatus } from '@/components/sync/sync-status';
import { Button } from '@/components/ui/button';
import { DeferredRows } from '@/components/ui/deferred';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useToday } from '@/hooks/use-today';
import { useItinerary, useTrips } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { PlanningShortcuts } from './planning-shortcuts';
import { TripRow } from './trip-row';

function NoTrips(): ReactNode {
  const { t } = useWording();
  const requireSignIn = useSignInGate();
  return (
    <EmptyState icon={Route} title={t('trips.list.emptyTitle')} body={t('trips.list.emptyBody')}>
      <Button
        icon={Sparkles}
        label={t('trips.list.withAi')}
        onPress={() => requireSignIn(() => router.push('/planner'))}
      />
      <Button
        variant="outline"
        icon={Plus}
        label={t('trips.list.manual')}
        onPress={() => requireSignIn(() => router.push('/trip/new'))}
      />
      <Button
        variant="plain"
        icon={Mail}
        label={t('trips.list.import')}
        onPress={() => requireSignIn(() => router.push('/imports'))}
      />
    </EmptyState>
  );
}

function TripList({ trips }: { trips: Trip[] }): ReactNode {
  const { t } = useWording();
  const today = useToday();
  const groups = [
    { name: 'current', trips: trips.filter((trip) => includesDate(trip, today)) },
    { name: 'upcoming', trips: trips.filter((trip) => trip.startDate > today) },
    { name: 'past', trips: trips.filter((trip) => trip.endDate < today).reverse() },
  ] as const;
  // Keeps the trip that is most likely opened in the query cache.
  useItinerary(trips.find((trip) => trip.endDate >= today)?.id);

  return (
    <>
      {groups
        .filter((group) => group.trips.length > 0)
        .map((group) => (
          <Section key={group.name} title={t(`trips.list.${group.name}`)}>
            <DeferredRows>
              {group.trips.map((trip) => (
                <TripRow key={trip.id} trip={trip} today={today} />
              ))}
            </DeferredRows>
          </Section>
        ))}
      <Section title={t('trips.list.shortcuts')}>
        <PlanningShortcuts />
      </Section>
    </>
  );
}

export function TripsScreen(): ReactNode {
  const { t } = useWording();
  const query = useTrips();
  const hasTrips = Boolean(query.data?.length);

  return (
    <Screen
      tab
      title={t('common.tabs.trips')}
      footer={
        hasTrips && (
          <Button
            icon={Plus}
            label={t('trips.form.new')}
            onPress={() => router.push('/trip/new')}
          />
        )
      }>
      <SyncStatus />
      <Loaded from={query}>
        {(trips) => (hasTrips ? <TripList trips={trips} /> : <NoTrips />)}
      </Loaded>
    </Screen>
  );
}
