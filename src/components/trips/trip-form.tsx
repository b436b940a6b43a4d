import { tripFormSchema, type TripDetails } from '@varda/core/trips/forms';
import type { Itinerary } from '@varda/core/trips/itinerary';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { DateRangeField } from '@/components/ui/date-field';
import { FormField } from '@/components/ui/field';
import { useAction } from '@/hooks/use-action';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { useWording } from '@/hooks/use-wording';
import { RescheduleNotice } from './reschedule-notice';
import { VehicleField } from './vehicle-field';

interface Props<Result> {
  /** The trip to edit. Omitted for a new trip. */
  itinerary?: Itinerary;
  saveTrip(details: TripDetails): Promise<Result>;
  onSaved(result: Result): void;
}

export function TripForm<Result>({ itinerary, saveTrip, onSaved }: Props<Result>): ReactNode {
  const { t } = useWording();
  const trip = itinerary?.trip;
  const { control, handleSubmit, formState } = useCheckedForm(
    tripFormSchema,
    {
      title: trip?.title ?? t('trips.form.defaultName'),
      vehicle: trip?.vehicle ?? '2wd',
      dates: trip && { startDate: trip.startDate, endDate: trip.endDate },
    },
    { dates: 'trips.form.invalidDates' }
  );
  const dates = useController({ control, name: 'dates' });
  const vehicle = useController({ control, name: 'vehicle' }).field;
  const requireSignIn = useSignInGate();
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const save = useAction(async (details: TripDetails) => {
    const result = await saveTrip(details);
    allowLeaving();
    onSaved(result);
  });

  return (
    <Screen
      title={t(trip ? 'trips.form.edit' : 'trips.form.new')}
      footer={
        <Button
          label={t(trip ? 'common.save' : 'trips.form.create')}
          busy={save.busy}
          onPress={handleSubmit((details) => requireSignIn(() => save.run(details)))}
        />
      }>
      <FormField control={control} name="title" label={t('trips.form.name')} selectTextOnFocus />
      <DateRangeField
        label={t('trips.form.dates')}
        value={dates.field.value}
        onChange={dates.field.onChange}
        error={dates.fieldState.error?.message}
      />
      {itinerary && <RescheduleNotice itinerary={itinerary} newRange={dates.field.value} />}
      <VehicleField value={vehicle.value} onChange={vehicle.onChange} />
    </Screen>
  );
}
