import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCachedResource, useRefreshWhileFocused } from '@/hooks/use-cached-resource';
import { useMetOfficeLink } from '@/hooks/use-met-office-link';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import { QuakeBrowser } from './quake-browser';

function MissingQuakeList(): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const metOfficeLink = useMetOfficeLink();
  const refreshQuakes = useAction(useApp().quakes.refreshCache);
  return (
    <EmptyState icon={CloudOff} title={t('quakes.missing.title')} body={t('quakes.missing.body')}>
      {online && (
        <>
          <Button label={t('common.retry')} busy={refreshQuakes.busy} onPress={refreshQuakes.run} />
          <Button variant="outline" {...metOfficeLink} />
        </>
      )}
    </EmptyState>
  );
}

export function QuakesScreen(): ReactNode {
  const { t } = useWording();
  const { quakes } = useApp();
  const query = useCachedResource(quakes);
  useRefreshWhileFocused(quakes);

  return (
    <Screen
      fill
      title={t('quakes.title')}
      actions={
        <>
          <IconButton
            icon={BookOpen}
            label={t('quakes.advice')}
            onPress={() => router.push('/article/earthquakes')}
          />
          <IconButton
            icon={Bell}
            label={t('quakes.alerts.title')}
            onPress={() => router.push('/quake-alerts')}
          />
        </>
      }>
      <Loaded from={query}>
        {(list) =>
          list?.fetchedAt ? (
            <QuakeBrowser allQuakes={list.quakes} fetchedAt={list.fetchedAt} />
          ) : (
            <MissingQuakeList />
          )
        }
      </Loaded>
    </Screen>
  );
}
