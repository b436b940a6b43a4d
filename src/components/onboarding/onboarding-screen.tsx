import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

export function OnboardingScreen(): ReactNode {
  const { preferences } = useApp();
  return (
    <Button
      label={useWording().t('common.done')}
      onPress={() => preferences.change({ onboarded: true })}
    />
  );
}
