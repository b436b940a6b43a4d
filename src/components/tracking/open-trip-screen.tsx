import { MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import { getDestinationPoint } from '@varda/core/tracking/arrival';
import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { NotificationPrompt } from '@/components/push/notification-prompt';
import { Row } from '@/components/ui/row';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { useWording } from '@/hooks/use-wording';
import type { TextKey } from '@/i18n/translate';
import { openNavigate } from '@/lib/open-navigate';
import type { LocalTrip } from '@/services/tracking/projection';
import type { TrackingState } from '@/services/tracking/tracking-store';
import { CheckInActions } from './check-in-actions';
import { ContactSheet } from './contact-sheet';
import { Countdown } from './countdown';
import { LocationWarning } from './location-warning';
import { PhaseRow } from './phase-row';
import { RescueNotice } from './rescue-notice';

/** If the phone's clock is further ahead than this, the alarm is noticeably later than shown. */
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

function getNoticeTextKey({ isConfirmed, noticeOpenedAt }: LocalTrip): TextKey {
  if (!isConfirmed) return 'tracking.notice.unsent';
  return noticeOpenedAt ? 'tracking.notice.opened' : 'tracking.notice.unopened';
}

export function OpenTripScreen({
  trip,
  state,
}: {
  trip: LocalTrip;
  state: TrackingState;
}): ReactNode {
  const { t, format } = useWording();
  const { tracking } = useApp();
  const now = useNow(SECOND_MS);
  const [isContactSheetOpen, setIsContactSheetOpen] = useState(false);
  const openContactSheet = (): void => setIsContactSheetOpen(true);
  const changeContact = useAction(tracking.changeContact, {
    failures: { contact_not_friend: 'tracking.failure.notFriend' },
  });
  const trackOnThisDevice = useAction(tracking.trackOnThisDevice);

  const isDeviceTrip = state.deviceTripId === trip.id;
  const hasDeparted = trip.departedAt !== null || (isDeviceTrip && state.deviceDepartedAt !== null);
  const canChangeContact = trip.isConfirmed && trip.status !== 'alerted';
  const isClockAhead = Date.parse(trip.tappedAt) - Date.parse(trip.createdAt) > MAX_CLOCK_LEAD_MS;

  return (
    <Screen title={t('tracking.title')} footer={<CheckInActions trip={trip} now={now} />}>
      <PhaseRow now={now} onChooseContact={openContactSheet} />
      {state.hasUnsentCheckIn && !trip.isConfirmed && (
        <StatusRow status="warning" title={t('tracking.phase.unconfirmed')} />
      )}
      {isClockAhead && <StatusRow status="warning" title={t('tracking.failure.clock')} />}
      <Countdown expectedArrival={trip.expectedArrival} now={now} />
      <View>
        <Row
          icon={MapPin}
          title={trip.destName}
          detail={t(
            hasDeparted ? 'trackingForm.destination.label' : 'trackingForm.destination.loopDetail'
          )}
          onPress={() => openNavigate({ ...getDestinationPoint(trip), name: trip.destName })}
        />
        {trip.contactUserId && (
          <Row
            icon={trip.noticeOpenedAt ? UserRoundCheck : UserRound}
            title={trip.contactName ?? t('trackingForm.contact.label')}
            detail={t(getNoticeTextKey(trip))}
            onPress={canChangeContact ? openContactSheet : undefined}
          />
        )}
        <Row
          icon={Locate}
          title={t(trip.lastFixAt ? 'tracking.positionSent' : 'tracking.noPositionSent')}
          detail={trip.lastFixAt ? format.age(trip.lastFixAt, now) : undefined}
        />
      </View>
      {isDeviceTrip ? (
        <LocationWarning />
      ) : (
        <StatusRow
          icon={Smartphone}
          title={t('tracking.otherDevice.title')}
          action={{
            label: t('tracking.otherDevice.action'),
            onPress: () => trackOnThisDevice.run(trip.id),
          }}
        />
      )}
      <NotificationPrompt />
      <RescueNotice />
      <ContactSheet
        open={isContactSheetOpen}
        onClose={() => setIsContactSheetOpen(false)}
        selectedId={trip.contactUserId}
        onSelect={(contactUserId) => changeContact.run(trip.id, contactUserId)}
      />
    </Screen>
  );
}
