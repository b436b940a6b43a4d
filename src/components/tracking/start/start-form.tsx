import { createStartFormSchema } from '@varda/core/tracking/start-form';
import { wallDateOf } from '@varda/core/wall-time';
import { useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Screen } from '@/components/layout/screen';
import { NotificationPrompt } from '@/components/push/notification-prompt';
import { Button } from '@/components/ui/button';
import { PickerField } from '@/components/ui/field';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { usePlace } from '@/hooks/use-places';
import { useWording } from '@/hooks/use-wording';
import type { TrackingState } from '@/services/tracking/tracking-store';
import { ContactSheet } from '../contact-sheet';
import { LocationWarning } from '../location-warning';
import { RescueNotice } from '../rescue-notice';
import { ArrivalField, ArrivalSummary } from './arrival-field';
import { DestinationField, toNamedPoint } from './destination-field';

const DEFAULT_DURATION_MINUTES = 120;

/** The only friend, else the previous trip's contact. */
function getDefaultContactId({ contacts, trip }: TrackingState): string | undefined {
  return contacts.find(({ id }) => contacts.length === 1 || id === trip?.contactUserId)?.id;
}

export function StartForm({ state }: { state: TrackingState }): ReactNode {
  const { t, language } = useWording();
  const { clock, tracking } = useApp();
  const place = usePlace(useLocalSearchParams<{ placeId?: string }>().placeId);
  const [isContactSheetOpen, setIsContactSheetOpen] = useState(false);
  const { control, handleSubmit } = useCheckedForm(
    createStartFormSchema(clock),
    {
      destination: place && toNamedPoint(place, language),
      arrival: {
        durationMinutes: DEFAULT_DURATION_MINUTES,
        date: wallDateOf(clock.now()),
        time: '',
      },
      contactUserId: getDefaultContactId(state),
    },
    { arrival: 'trackingForm.arrival.outOfRange' }
  );
  const destination = useController({ control, name: 'destination' });
  const arrival = useController({ control, name: 'arrival' });
  const contact = useController({ control, name: 'contactUserId' });
  const startTrip = useAction(tracking.startTrip);

  return (
    <Screen
      title={t('tracking.title')}
      footer={
        <>
          <ArrivalSummary value={arrival.field.value} />
          <Button
            label={t('tracking.start')}
            busy={startTrip.busy}
            onPress={handleSubmit((plan) => startTrip.run(plan))}
          />
        </>
      }>
      <DestinationField
        value={destination.field.value}
        onChange={destination.field.onChange}
        error={destination.fieldState.error && t('trackingForm.destination.required')}
      />
      <PickerField
        icon={UserRound}
        label={t('trackingForm.contact.label')}
        placeholder={t('trackingForm.contact.placeholder')}
        hint={t('trackingForm.contact.hint')}
        value={state.contacts.find(({ id }) => id === contact.field.value)?.displayName}
        error={contact.fieldState.error && t('trackingForm.contact.required')}
        onPress={() => setIsContactSheetOpen(true)}
      />
      <ContactSheet
        open={isContactSheetOpen}
        onClose={() => setIsContactSheetOpen(false)}
        selectedId={contact.field.value}
        onSelect={contact.field.onChange}
      />
      <ArrivalField
        value={arrival.field.value}
        onChange={arrival.field.onChange}
        error={arrival.fieldState.error?.message}
      />
      <LocationWarning />
      <NotificationPrompt />
      <RescueNotice />
    </Screen>
  );
}
