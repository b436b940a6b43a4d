import Mail from 'lucide-react-native/icons/mail';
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
  const { handover, operator } = useApp().device;
  const openSettings = useAction(handover.openSettings);
  const composeEmail = useAction(() => handover.openUrl(`mailto:${operator.email}`));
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
      <Section title={t('privacy.operator.title')}>
        <Text selectable>{operator.name}</Text>
        <Text selectable>{operator.email}</Text>
        <Text selectable tone="muted" className="pt-2">
          {t('privacy.operator.body')}
        </Text>
      </Section>
      <Button
        variant="outline"
        icon={Mail}
        label={t('privacy.operator.contact')}
        onPress={composeEmail.run}
      />
      <Button
        variant="outline"
        icon={Settings}
        label={t('privacy.permissions')}
        onPress={openSettings.run}
      />
    </Screen>
  );
}
