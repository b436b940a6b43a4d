import type { Language } from '@varda/core/language';
import type { ReactNode } from 'react';
import { ChooseOne, type Choice } from '@/components/ui/chips';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

// Not translated, so that users can find their language whichever one is active.
const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
  { value: 'is', label: 'Íslenska' },
];

export function LanguagePicker(): ReactNode {
  const { t, language } = useWording();
  const setLanguage = useAction(useApp().account.setLanguage, { allowsOverlap: true });
  return (
    <ChooseOne
      label={t('settings.language')}
      choices={LANGUAGE_CHOICES}
      value={language}
      onChange={setLanguage.run}
    />
  );
}
