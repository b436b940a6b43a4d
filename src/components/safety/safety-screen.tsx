import type { ReactNode } from 'react';
import { ArticlesSection } from '@/components/articles/articles-section';
import { Screen } from '@/components/layout/screen';
import { QuakesSection } from '@/components/quakes/quakes-section';
import { TrackingSection } from '@/components/tracking/tracking-section';
import { Deferred } from '@/components/ui/deferred';
import { WarningsSection } from '@/components/warnings/warnings-section';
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
      <WarningsSection />
      <QuakesSection />
      <Deferred>
        <ArticlesSection />
      </Deferred>
    </Screen>
  );
}
