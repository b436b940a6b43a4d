import { SECOND_MS } from '@varda/core/clock';
import { calculateAlertAt, MAX_LEAD_MS } from '@varda/core/tracking/deadlines';
import { resolveArrival, type ArrivalInput } from '@varda/core/tracking/start-form';
import { datesFromTo, wallDateOf, wallTimeOf } from '@varda/core/wall-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChooseOne } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { TimeField } from '@/components/ui/time-field';
import { useNow } from '@/hooks/use-now';
import { useWording } from '@/hooks/use-wording';

const DURATIONS_MINUTES = [15, 60, 120, 180, 240, 360, 480];

interface Props {
  value: ArrivalInput;
  onChange(value: ArrivalInput): void;
  error?: string;
}

export function ArrivalField({ value, onChange, error }: Props): ReactNode {
  const { t, format } = useWording();
  const now = useNow();
  const dates = datesFromTo(wallDateOf(now), wallDateOf(new Date(now.getTime() + MAX_LEAD_MS)));

  return (
    <View className="gap-3">
      <ChooseOne
        label={t('trackingForm.arrival.label')}
        choices={[
          ...DURATIONS_MINUTES.map((minutes) => ({
            value: minutes,
            label: format.duration(minutes),
          })),
          { value: null, label: t('trackingForm.arrival.setTime') },
        ]}
        value={value.durationMinutes}
        onChange={(durationMinutes) => onChange({ ...value, durationMinutes })}
      />
      {value.durationMinutes === null && (
        <>
          <ChooseOne
            label={t('trackingForm.arrival.day')}
            choices={dates.map((date) => ({ value: date, label: format.day(date) }))}
            value={value.date}
            onChange={(date) => onChange({ ...value, date })}
          />
          <TimeField
            label={t('trackingForm.arrival.time')}
            value={value.time}
            error={error}
            onChange={(time) => onChange({ ...value, time })}
          />
        </>
      )}
      <Text variant="small" tone="muted">
        {t('trackingForm.arrival.signalAdvice')}
      </Text>
    </View>
  );
}

/** The arrival and alarm times that `value` results in. */
export function ArrivalSummary({ value }: Pick<Props, 'value'>): ReactNode {
  const { t, format } = useWording();
  const now = useNow(SECOND_MS);
  const expectedArrival = resolveArrival(value, now);
  if (!expectedArrival) return null;

  return (
    <Text variant="label" className="text-center">
      {t('trackingForm.arrival.summary', {
        arrival: format.moment(expectedArrival),
        alarm: wallTimeOf(calculateAlertAt(expectedArrival, now)),
      })}
    </Text>
  );
}
