import { INTERESTS, type Interest } from '@varda/core/places/place';
import type { PlanOptions } from '@varda/core/planner/form';
import { MAX_DRIVE_MINUTES, MAX_PLAN_DAY_COUNT, PACES } from '@varda/core/planner/plan';
import type { Itinerary } from '@varda/core/trips/itinerary';
import Bird from 'lucide-react-native/icons/bird';
import Camera from 'lucide-react-native/icons/camera';
import Mountain from 'lucide-react-native/icons/mountain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { VehicleField } from '@/components/trips/vehicle-field';
import { Button } from '@/components/ui/button';
import { ChooseMany, ChooseOne } from '@/components/ui/chips';
import { DateRangeField } from '@/components/ui/date-field';
import type { Glyph } from '@/components/ui/icon';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { useOnline } from '@/hooks/use-online';
import type { PlanFormState } from '@/hooks/use-plan-form';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { joinLabels } from '@/i18n/trip-labels';
import { StartTownField } from './start-town-field';

const INTEREST_ICONS: Record<Interest, Glyph> = {
  nature: Mountain,
  hot_springs: CATEGORY_ICONS.hot_spring,
  hiking: CATEGORY_ICONS.hike,
  food: CATEGORY_ICONS.restaurant,
  culture: CATEGORY_ICONS.museum,
  photography: Camera,
  wildlife: Bird,
};

interface Props {
  form: PlanFormState;
  /** The trip that the plan is added to. */
  itinerary?: Itinerary;
  failure: string | null;
  onSubmit(options: PlanOptions): void;
}

export function PlanForm({
  form: { control, handleSubmit },
  itinerary,
  failure,
  onSubmit,
}: Props): ReactNode {
  const { t, format } = useWording();
  const isOnline = useOnline();
  const today = useToday();
  const trip = itinerary?.trip;
  const dates = useController({ control, name: 'dates' });
  const interests = useController({ control, name: 'interests' });
  const pace = useController({ control, name: 'pace' }).field;
  const startTown = useController({ control, name: 'startTown' }).field;
  const vehicle = useController({ control, name: 'vehicle' }).field;

  return (
    <Screen
      title={t('planner.title')}
      footer={
        <>
          {!isOnline && <StatusRow icon={WifiOff} title={t('common.needsConnection')} />}
          {isOnline && failure !== null && <StatusRow status="warning" title={failure} />}
          <Button
            icon={Sparkles}
            label={t('planner.form.submit')}
            disabled={!isOnline}
            onPress={handleSubmit((options) => onSubmit(options))}
          />
        </>
      }>
      {trip && (
        <StatusRow
          title={joinLabels(trip.title, t(`trips.vehicle.${trip.vehicle}`))}
          detail={t('planner.form.tripHint')}
        />
      )}
      <DateRangeField
        label={t('trips.form.dates')}
        hint={t('planner.form.datesHint')}
        value={dates.field.value}
        onChange={dates.field.onChange}
        error={dates.fieldState.error?.message}
        minDate={trip?.startDate ?? today}
        maxDate={trip?.endDate}
        maxDays={MAX_PLAN_DAY_COUNT}
      />
      <ChooseMany
        label={t('planner.form.interests')}
        choices={INTERESTS.map((value) => ({
          value,
          label: t(`places.interest.${value}`),
          icon: INTEREST_ICONS[value],
        }))}
        values={interests.field.value}
        onChange={interests.field.onChange}
        error={interests.fieldState.error?.message}
      />
      <View className="gap-1.5">
        <ChooseOne
          label={t('planner.form.pace')}
          choices={PACES.map((value) => ({ value, label: t(`planner.pace.${value}`) }))}
          value={pace.value}
          onChange={pace.onChange}
        />
        <Text variant="small" tone="muted">
          {t('planner.form.paceHint', { time: format.duration(MAX_DRIVE_MINUTES[pace.value]) })}
        </Text>
      </View>
      <StartTownField placeId={startTown.value} onChange={startTown.onChange} />
      {!trip && <VehicleField value={vehicle.value} onChange={vehicle.onChange} />}
    </Screen>
  );
}
