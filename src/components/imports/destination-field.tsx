import type { Destination } from '@varda/core/imports/destinations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChooseOne } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';

interface Props {
  destinations: readonly Destination[];
  value: Destination;
  onChange(key: string): void;
}

export function DestinationField({ destinations, value, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const hasUpdate = destinations.some(({ action }) => action === 'update');

  function formatLabel(destination: Destination): string {
    if (destination.action === 'create') return t('imports.destination.create');
    const isSecondBooking = hasUpdate && destination.action !== 'update';
    const textName = isSecondBooking ? 'addSecond' : destination.action;
    return t(`imports.destination.${textName}`, { trip: destination.trip.title });
  }

  return (
    <View className="gap-1.5">
      <ChooseOne
        label={t('trips.trip.title')}
        choices={destinations.map((destination) => ({
          value: destination.key,
          label: formatLabel(destination),
        }))}
        value={value.key}
        onChange={onChange}
      />
      <Text variant="small" tone="muted">
        {t(`imports.destination.${value.action === 'extend' ? 'extendedDates' : 'dates'}`, {
          dates: formatDateRange(value.range, format),
        })}
      </Text>
    </View>
  );
}
