import { MINUTE_MS } from '@varda/core/clock';
import { EMERGENCY_NUMBER_FROM_ABROAD } from '@varda/core/emergency';
import { formatCoordinates } from '@varda/core/format-coordinates';
import { getDestinationPoint } from '@varda/core/tracking/arrival';
import { isOpen, type SafetyStatus, type SafetyTrip } from '@varda/core/tracking/safety-trip';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { NotificationPrompt } from '@/components/push/notification-prompt';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { StatusRow, type StatusRowProps } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useEmergencyCall } from '@/hooks/use-emergency-call';
import { useNow } from '@/hooks/use-now';
import { useSortOrigin } from '@/hooks/use-places';
import { useRouteActiveEffect } from '@/hooks/use-route-activity';
import { useTracking } from '@/hooks/use-tracking';
import { useWording } from '@/hooks/use-wording';
import { goBack } from '@/lib/go-back';
import { openNavigate } from '@/lib/open-navigate';
import { report } from '@/lib/report';
import { getEffectiveStatus } from '@/services/tracking/trip-phase';
import { EmptyTrackingScreen } from '../empty-tracking-screen';
import { AlarmSteps, LastPosition, TripMap } from './alarm-details';

const STALE_STATUS_AGE_MS = 2 * MINUTE_MS;

const ROW_STATUS: Record<SafetyStatus, StatusRowProps['status']> = {
  active: 'info',
  overdue: 'warning',
  alerted: 'danger',
  arrived: 'ready',
  cancelled: 'info',
};

/** Abroad, 112 reaches the local service, so it is the main action only with a fix in Iceland. */
function EmergencyCallActions(): ReactNode {
  const { t } = useWording();
  const callEmergency = useEmergencyCall();
  const isContactInIceland = useSortOrigin() !== null;
  return (
    <View className="gap-2">
      <Button
        variant={isContactInIceland ? 'danger' : 'outline'}
        icon={Phone}
        label={t('watch.callInIceland')}
        onPress={callEmergency}
      />
      <Button
        variant={isContactInIceland ? 'outline' : 'danger'}
        icon={Phone}
        label={t('watch.callFromAbroad', { number: EMERGENCY_NUMBER_FROM_ABROAD })}
        onPress={() => callEmergency(EMERGENCY_NUMBER_FROM_ABROAD)}
      />
    </View>
  );
}

function WatchedTrip({ trip, fetchedAt }: { trip: SafetyTrip; fetchedAt: string }): ReactNode {
  const { t, format } = useWording();
  const { tracking } = useApp();
  const now = useNow();
  const status = getEffectiveStatus(trip, now);
  const isAlerted = status === 'alerted';
  const isStale = isOpen(trip) && now.getTime() - Date.parse(fetchedAt) > STALE_STATUS_AGE_MS;
  const name = trip.travellerName;

  useRouteActiveEffect(
    useCallback(() => {
      if (isOpen(trip) && !trip.noticeOpenedAt) tracking.markNoticeOpened(trip).catch(report);
    }, [tracking, trip])
  );

  return (
    <Screen title={t('tracking.title')} footer={isAlerted && <EmergencyCallActions />}>
      {isStale && (
        <StatusRow
          status="warning"
          title={t('watch.stale', { age: format.age(fetchedAt, now) })}
          detail={t('watch.staleDetail')}
          action={{ label: t('common.retry'), onPress: tracking.refresh }}
        />
      )}
      <StatusRow
        status={ROW_STATUS[status]}
        title={t(`watch.status.${status}`, { name })}
        detail={t(`watch.detail.${status}`, { time: format.moment(trip.alertAt) })}
      />
      {isAlerted && <LastPosition trip={trip} />}
      <View>
        <Row
          icon={MapPin}
          title={trip.destName}
          detail={formatCoordinates(getDestinationPoint(trip))}
          onPress={() => openNavigate({ ...getDestinationPoint(trip), name: trip.destName })}
        />
        <Row
          icon={Clock}
          title={format.moment(trip.expectedArrival)}
          detail={t('watch.expected')}
        />
      </View>
      {isAlerted && <AlarmSteps name={name} />}
      {isOpen(trip) && <NotificationPrompt />}
      <TripMap trip={trip} />
      {isOpen(trip) && (
        <Text variant="small" tone="muted">
          {t('push.iphoneNote')}
        </Text>
      )}
    </Screen>
  );
}

/** The emergency contact's view of a friend's trip. */
export function WatchScreen(): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { watchedTrips, fetchedAt } = useTracking();
  const trip = watchedTrips.find((candidate) => candidate.id === id);
  if (trip && fetchedAt) return <WatchedTrip trip={trip} fetchedAt={fetchedAt} />;

  return (
    <EmptyTrackingScreen key={id}>
      <EmptyState icon={EyeOff} title={t('watch.missing')} body={t('watch.missingDetail')}>
        <Button label={t('common.done')} onPress={goBack} />
      </EmptyState>
    </EmptyTrackingScreen>
  );
}
