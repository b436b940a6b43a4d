import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

const TOPICS = ['account', 'location', 'visibility', 'ai', 'thirdParties', 'deletion'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useWording();
  const openSettings = useAction(useApp().device.handover.openSettings);
  return (
    <Screen title={t('privacy.title')}>
      <Text>{t('privacy.summary')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <Text selectable tone="muted">
            {t(`privacy.${topic}.body`)}
          </Text>
        </Section>
      ))}
      <Button
        variant="outline"
        icon={Settings}
        label={t('privacy.permissions')}
        onPress={openSettings.run}
      />
    </Screen>
  );
}
