import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useWording } from '@/hooks/use-wording';
import type { Tone } from './text';

export function Spinner({
  tone = 'muted',
  className,
}: {
  tone?: Tone;
  className?: string;
}): ReactNode {
  const { t } = useWording();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette()[tone]}
      className={className}
    />
  );
}
