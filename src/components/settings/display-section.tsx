import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ChooseOne } from '@/components/ui/chips';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { THEMES } from '@/services/preferences/preferences.service';
import { LanguagePicker } from './language-picker';

export function DisplaySection(): ReactNode {
  const { preferences } = useApp();
  const { t } = useWording();
  const selectedTheme = useStore(preferences.state, (state) => state.theme);
  const changePreferences = useAction(preferences.change, { allowsOverlap: true });

  return (
    <Section title={t('settings.display')}>
      <View className="gap-3 border-b border-border pt-1 pb-3">
        <LanguagePicker />
        <ChooseOne
          label={t('settings.theme')}
          choices={THEMES.map((theme) => ({ value: theme, label: t(`settings.themes.${theme}`) }))}
          value={selectedTheme}
          onChange={(theme) => changePreferences.run({ theme })}
        />
      </View>
      <Row icon={Ruler} title={t('settings.units')} detail={t('settings.unitsDetail')} value="km" />
    </Section>
  );
}
