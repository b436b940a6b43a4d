import type { ItemFormValues } from '@varda/core/trips/forms';
import { BOOKING_KINDS, type ItemDraft } from '@varda/core/trips/items';
import { parseTime } from '@varda/core/trips/parse-time';
import type { ItemKind } from '@varda/core/trips/trip';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { DateField, DateRangeField } from '@/components/ui/date-field';
import { Text } from '@/components/ui/text';
import { TimeField } from '@/components/ui/time-field';
import { TIME_LABELS } from '@/constants/item-fields';
import { useWording } from '@/hooks/use-wording';

export interface ItemFieldsProps {
  control: Control<ItemFormValues, unknown, ItemDraft>;
  kind: ItemKind;
}

export function ItemScheduleFields({ control, kind }: ItemFieldsProps): ReactNode {
  const { t } = useWording();
  const dates = useController({ control, name: 'dates' });
  const start = useController({ control, name: 'startTime' });
  const end = useController({ control, name: 'endTime' });
  const { startDate, endDate } = dates.field.value;

  function endsNextDay(): boolean {
    if (kind === 'hotel' || kind === 'car_rental' || startDate !== endDate) return false;
    const startTime = parseTime(start.field.value);
    const endTime = parseTime(end.field.value);
    return startTime !== null && endTime !== null && endTime < startTime;
  }

  return (
    <>
      {BOOKING_KINDS.includes(kind) ? (
        <DateRangeField
          label={t('trips.form.dates')}
          nights={kind === 'hotel'}
          value={dates.field.value}
          onChange={dates.field.onChange}
          error={dates.fieldState.error?.message}
        />
      ) : (
        <DateField
          label={t('trips.item.day')}
          value={startDate}
          onChange={(date) => dates.field.onChange({ startDate: date, endDate: date })}
          error={dates.fieldState.error?.message}
        />
      )}
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TimeField
              optional
              label={t(TIME_LABELS[kind].start)}
              value={start.field.value}
              onChange={start.field.onChange}
              error={start.fieldState.error?.message}
            />
          </View>
          <View className="flex-1">
            <TimeField
              optional
              label={t(TIME_LABELS[kind].end)}
              hint={endsNextDay() ? t('trips.item.nextDay') : undefined}
              value={end.field.value}
              onChange={end.field.onChange}
              error={end.fieldState.error?.message}
            />
          </View>
        </View>
        <Text variant="small" tone="muted">
          {t('trips.item.icelandTime')}
        </Text>
      </View>
    </>
  );
}
