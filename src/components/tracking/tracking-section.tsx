import type { SafetyTrip } from '@varda/core/tracking/safety-trip';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useNow } from '@/hooks/use-now';
import { useTracking } from '@/hooks/use-tracking';
import { useWording } from '@/hooks/use-wording';
import { getEffectiveStatus, getTripPhase } from '@/services/tracking/trip-phase';
import { PHASE_STATUS } from './phase-status';

/** The Safety tab's entry to the user's own trip and to the trips whose contact they are. */
export function TrackingSection(): ReactNode {
  const { t, format } = useWording();
  const state = useTracking();
  const now = useNow();
  const phase = getTripPhase(state, now);

  function formatTrip(trip: Pick<SafetyTrip, 'destName' | 'expectedArrival' | 'endedAt'>): string {
    return `${trip.destName} · ${format.moment(trip.endedAt ?? trip.expectedArrival)}`;
  }

  return (
    <Section title={t('tracking.title')}>
      {phase ? (
        <Row
          icon={phase === 'protected' ? ShieldCheck : ShieldAlert}
          tone={phase === 'protected' ? 'primary' : PHASE_STATUS[phase]}
          title={t(`tracking.phase.${phase}`)}
          detail={state.failedStart?.destName ?? (state.trip ? formatTrip(state.trip) : undefined)}
          onPress={() => router.push('/tracking')}
        />
      ) : (
        <Row
          icon={Timer}
          title={t('tracking.setUp')}
          detail={t('tracking.summary')}
          onPress={() => router.push('/tracking/new')}
        />
      )}
      {state.watchedTrips.map((trip) => (
        <Row
          key={trip.id}
          icon={Eye}
          tone={trip.status === 'alerted' ? 'danger' : undefined}
          title={t(`watch.status.${getEffectiveStatus(trip, now)}`, {
            name: trip.travellerName,
          })}
          detail={formatTrip(trip)}
          onPress={() => router.push(`/watch/${trip.id}`)}
        />
      ))}
    </Section>
  );
}
