import { isOpen } from '@varda/core/tracking/safety-trip';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { useTracking } from '@/hooks/use-tracking';
import { useWording } from '@/hooks/use-wording';
import type { TextKey } from '@/i18n/translate';
import type { FailureTexts } from '@/lib/failure-text';
import { goBack } from '@/lib/go-back';
import type { LocalTrip } from '@/services/tracking/projection';
import type { FailedStart } from '@/services/tracking/tracking-store';
import { EmptyTrackingScreen } from './empty-tracking-screen';
import { OpenTripScreen } from './open-trip-screen';
import { PhaseRow } from './phase-row';

const START_FAILURES: FailureTexts = {
  contact_not_friend: 'tracking.failure.notFriend',
  trip_already_open: 'tracking.failure.alreadyOpen',
  tapped_at_out_of_range: 'tracking.failure.clock',
};

const openStartForm = (): void => router.replace('/tracking/new');

function FailedStartScreen({ failedStart }: { failedStart: FailedStart }): ReactNode {
  const { t } = useWording();
  const dismissFailure = useAction(useApp().tracking.dismissFailedStart);
  const consequence = t('tracking.failure.general', { destination: failedStart.destName });
  const reason = t(START_FAILURES[failedStart.code] ?? 'common.failure.general');
  return (
    <Screen
      title={t('tracking.title')}
      footer={<Button label={t('tracking.failure.dismiss')} onPress={dismissFailure.run} />}>
      <StatusRow
        status="danger"
        title={t('tracking.phase.failed')}
        detail={`${consequence} ${reason}`}
      />
    </Screen>
  );
}

function getEndTextKey(trip: LocalTrip, isUnsent: boolean): TextKey {
  if (isUnsent) return 'tracking.ended.unsent';
  const hadAlarm = trip.contactUserId && trip.endedAt && trip.endedAt > trip.alertAt;
  if (hadAlarm) return 'tracking.ended.afterAlarm';
  return trip.arrivedAutomatically ? 'tracking.ended.automatic' : 'tracking.ended.sent';
}

function EndedTripScreen({ trip, isUnsent }: { trip: LocalTrip; isUnsent: boolean }): ReactNode {
  const { t } = useWording();
  const hasArrived = trip.status === 'arrived';
  const sentIcon = hasArrived ? CircleCheck : ShieldOff;
  return (
    <Screen title={t('tracking.title')}>
      <PhaseRow now={useNow()} />
      <EmptyState
        icon={isUnsent ? CloudUpload : sentIcon}
        title={t(hasArrived ? 'tracking.notification.arrivedTitle' : 'tracking.ended.cancelled', {
          destination: trip.destName,
        })}
        body={t(getEndTextKey(trip, isUnsent))}>
        <Button label={t('common.done')} onPress={goBack} />
        <Button
          variant="outline"
          label={t('tracking.ended.startAnother')}
          onPress={openStartForm}
        />
      </EmptyState>
    </Screen>
  );
}

export function TrackingScreen(): ReactNode {
  const { t } = useWording();
  const state = useTracking();
  const { trip, failedStart, hasUnsentCheckIn } = state;
  if (failedStart) return <FailedStartScreen failedStart={failedStart} />;
  if (trip && isOpen(trip)) return <OpenTripScreen trip={trip} state={state} />;
  if (trip) return <EndedTripScreen trip={trip} isUnsent={hasUnsentCheckIn || !trip.isConfirmed} />;

  return (
    <EmptyTrackingScreen>
      <EmptyState icon={ShieldOff} title={t('tracking.off')} body={t('tracking.explanation')}>
        <Button label={t('tracking.setUp')} onPress={openStartForm} />
      </EmptyState>
    </EmptyTrackingScreen>
  );
}
