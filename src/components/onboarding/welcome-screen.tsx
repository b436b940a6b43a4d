import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CairnMark } from '@/components/brand/cairn-mark';
import { LanguagePicker } from '@/components/settings/language-picker';
import { Button } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';
import { Landscape } from './landscape';
import { OnboardingStep } from './onboarding-step';

export function WelcomeScreen(): ReactNode {
  const { t } = useWording();
  return (
    <OnboardingStep
      stepNumber={1}
      illustration={
        <Landscape>
          <CairnMark size={140} />
        </Landscape>
      }
      title={t('onboarding.welcome.title')}
      body={t('onboarding.welcome.body')}
      footer={
        <Button
          label={t('onboarding.continue')}
          onPress={() => router.navigate('/onboarding/location')}
        />
      }>
      <LanguagePicker />
    </OnboardingStep>
  );
}
