import { listDestinations } from '@varda/core/imports/destinations';
import { IMPORT_KINDS, type ImportDetail } from '@varda/core/imports/imported-email';
import { findSavedBooking } from '@varda/core/imports/review';
import { itemFormSchema, toItemFormValues } from '@varda/core/trips/forms';
import type { ItemDraft } from '@varda/core/trips/items';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Screen } from '@/components/layout/screen';
import { ItemFields } from '@/components/trips/item-fields';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/chips';
import { Row } from '@/components/ui/row';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useApp } from '@/hooks/use-app';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useImportAction } from '@/hooks/use-imports';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';
import { formatImportTitle } from '@/i18n/import-labels';
import { joinLabels } from '@/i18n/trip-labels';
import { showToast } from '@/stores/toast-store';
import { BookingWarnings } from './booking-warnings';
import { DestinationField } from './destination-field';
import { ImportMenu } from './import-menu';
import { MailButton } from './mail-button';
import { PinPrompt } from './pin-prompt';

interface Props {
  email: ImportDetail;
  initialDraft: ItemDraft;
  itineraries: readonly Itinerary[];
  /** Called when the form has unsaved input or is being saved. */
  onEdit(): void;
}

export function BookingForm({ email, initialDraft, itineraries, onEdit }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { imports } = useApp();
  const { control, handleSubmit, formState } = useCheckedForm(
    itemFormSchema,
    toItemFormValues(initialDraft),
    {
      dates: 'imports.form.invalidDates',
      startTime: 'trips.picker.invalidTime',
      endTime: 'trips.picker.invalidTime',
    }
  );
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const [title, dates, bookingRef] = useWatch({ control, name: ['title', 'dates', 'bookingRef'] });

  const saved = findSavedBooking(
    email,
    { kind, title, bookingRef, date: dates.startDate },
    itineraries
  );
  const trips = itineraries.map(({ trip }) => trip);
  const destinations = listDestinations(dates, trips, saved);
  const [destinationKey, setDestinationKey] = useState<string>();
  const destination = destinations.find(({ key }) => key === destinationKey) ?? destinations[0];
  const isUpdate = destination.action === 'update';

  const allowLeaving = useDiscardGuard(formState.isDirty);
  const confirmBooking = useImportAction(async (draft: ItemDraft) => {
    const tripId = await imports.confirmBooking(email, draft, destination);
    allowLeaving();
    showToast(
      isUpdate ? t('imports.form.updated') : t('trips.add.added', { day: format.day(draft.date) }),
      {
        label: t('trips.item.show'),
        onPress: () => router.push(`/trip/${tripId}?date=${draft.date}`),
      }
    );
  });

  const isInUse = formState.isDirty || confirmBooking.busy;
  useEffect(() => {
    if (isInUse) onEdit();
  }, [isInUse, onEdit]);

  return (
    <Screen
      title={t('imports.form.title')}
      actions={
        <>
          <MailButton email={email} />
          <ImportMenu email={email} onDeleted={allowLeaving} />
        </>
      }
      footer={
        <Button
          label={t(isUpdate ? 'imports.form.update' : 'imports.form.confirm')}
          busy={confirmBooking.busy}
          onPress={handleSubmit(
            (draft) => confirmBooking.run(draft),
            () => showToast(t('imports.form.invalid'))
          )}
        />
      }>
      <Row
        icon={ITEM_ICONS[kind]}
        title={formatImportTitle(email, wording)}
        detail={joinLabels(formatDateRange(dates, format), bookingRef)}
      />
      <BookingWarnings email={email} saved={saved} endDate={dates.endDate} />
      <DestinationField
        destinations={destinations}
        value={destination}
        onChange={setDestinationKey}
      />
      <ChooseOne
        label={t('imports.form.kind')}
        choices={IMPORT_KINDS.map((value) => ({ value, label: t(`trips.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <PinPrompt control={control} />
      <ItemFields control={control} kind={kind} />
    </Screen>
  );
}
