import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { searchCountries } from '@/lib/countries';
import { goBack } from '@/lib/go-back';

export function HomeCountryScreen(): ReactNode {
  const { account } = useApp();
  const { t, language } = useWording();
  const selectedCode = useUser()?.homeCountry;
  const [query, setQuery] = useState('');
  const countries = useMemo(() => searchCountries(query, language), [query, language]);
  const save = useAction(async (homeCountry: string | null) => {
    await account.updateProfile({ homeCountry });
    goBack();
  });

  return (
    <Screen
      fill
      title={t('settings.homeCountry')}
      footer={
        selectedCode ? (
          <Button
            variant="outline"
            label={t('settings.removeCountry')}
            onPress={() => save.run(null)}
          />
        ) : null
      }>
      <SearchField
        className="m-3"
        label={t('settings.searchCountries')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={countries}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('settings.noCountry')}
            body={t('settings.noCountryBody')}
          />
        }
        renderItem={({ item: { code, name } }) => (
          <View className="px-3">
            <Row
              title={name}
              tone={code === selectedCode ? 'primary' : undefined}
              chevron={false}
              trailing={code === selectedCode && <Icon glyph={Check} tone="primary" />}
              onPress={() => save.run(code)}
            />
          </View>
        )}
      />
    </Screen>
  );
}
