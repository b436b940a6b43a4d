import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { TrackingSection } from '@/components/tracking/tracking-section';
import { useWording } from '@/hooks/use-wording';
import { EmergencyCallButton } from './emergency-call-button';
import { OwnPosition } from './own-position';

export function SafetyScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen tab title={t('common.tabs.safety')}>
      <EmergencyCallButton />
      <OwnPosition />
      <TrackingSection />
    </Screen>
  );
}
