import { VEHICLES, type Vehicle } from '@varda/core/roads/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChooseOne } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

interface Props {
  value: Vehicle;
  onChange(vehicle: Vehicle): void;
}

export function VehicleField({ value, onChange }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-1.5">
      <ChooseOne
        label={t('trips.form.vehicle')}
        choices={VEHICLES.map((vehicle) => ({
          value: vehicle,
          label: t(`trips.vehicle.${vehicle}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="small" tone="muted">
        {t(`trips.vehicleHint.${value}`)}
      </Text>
    </View>
  );
}
