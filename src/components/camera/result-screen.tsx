import type { Identification } from '@varda/core/identify/identification';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useIdentification } from '@/hooks/use-journal';
import { useWording } from '@/hooks/use-wording';
import { goBack } from '@/lib/go-back';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';
import { ResultDetails } from './result-details';

const openJournal = (): void => router.dismissTo('/journal');

function Result({ identification }: { identification: Identification }): ReactNode {
  const { t } = useWording();
  const { journal } = useApp();
  const save = useAction(() => journal.saveIdentification(identification));
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('camera.delete.title'),
      body: t('camera.delete.body'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await journal.deleteIdentification(identification);
    goBack();
    showToast(t('camera.delete.done'));
  });

  return (
    <Screen
      title={t('camera.result')}
      actions={<IconButton icon={Trash} label={t('camera.delete.action')} onPress={remove.run} />}
      footer={
        identification.isSaved ? (
          <StatusRow
            status="ready"
            title={t('camera.saved')}
            action={{ label: t('camera.journal.open'), onPress: openJournal }}
          />
        ) : (
          <Button icon={Bookmark} label={t('camera.save')} busy={save.busy} onPress={save.run} />
        )
      }>
      <ResultDetails identification={identification} />
    </Screen>
  );
}

export function ResultScreen(): ReactNode {
  const { t } = useWording();
  const query = useIdentification(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <Result identification={query.data} />;

  return (
    <Screen title={t('camera.result')}>
      <Loaded from={query}>
        {() => (
          <EmptyState icon={BookOpen} title={t('common.failure.gone')}>
            <Button label={t('camera.journal.open')} onPress={openJournal} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
