import { QUAKE_MIN_MAG } from '@varda/core/account/profile';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Labelled } from '@/components/ui/labelled';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatMagnitude } from '@/i18n/quake-labels';

const STEP = 0.5;

interface Props {
  magnitude: number;
  onChange(magnitude: number): void;
}

export function MagnitudeStepper({ magnitude, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <Labelled label={t('quakes.alerts.minMagnitude')}>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="outline"
          icon={Minus}
          label={t('quakes.alerts.decrease')}
          disabled={magnitude <= QUAKE_MIN_MAG.min}
          onPress={() => onChange((Math.ceil(magnitude / STEP) - 1) * STEP)}
        />
        <Text aria-live="polite" variant="strong" className="flex-1 text-center text-xl">
          {t('quakes.alerts.atLeast', { magnitude: formatMagnitude(magnitude, format) })}
        </Text>
        <IconButton
          variant="outline"
          icon={Plus}
          label={t('quakes.alerts.increase')}
          disabled={magnitude >= QUAKE_MIN_MAG.max}
          onPress={() => onChange((Math.floor(magnitude / STEP) + 1) * STEP)}
        />
      </View>
    </Labelled>
  );
}
