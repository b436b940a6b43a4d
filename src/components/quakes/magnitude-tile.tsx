import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatMagnitude } from '@/i18n/quake-labels';
import { cn } from '@/lib/cn';

const BACKGROUNDS = { muted: 'bg-sunken', warning: 'bg-warning-tint', danger: 'bg-danger-tint' };

export function getMagnitudeTone(magnitude: number): keyof typeof BACKGROUNDS {
  if (magnitude >= 4) return 'danger';
  return magnitude >= 2 ? 'warning' : 'muted';
}

export function MagnitudeTile({ magnitude }: { magnitude: number }): ReactNode {
  const { format } = useWording();
  const tone = getMagnitudeTone(magnitude);
  return (
    <View
      className={cn(
        'min-h-10 min-w-14 items-center justify-center rounded-md px-1',
        BACKGROUNDS[tone]
      )}>
      <Text variant="label" tone={tone}>
        {formatMagnitude(magnitude, format)}
      </Text>
    </View>
  );
}
