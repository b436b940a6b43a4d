import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWording } from '@/hooks/use-wording';

export function NotFoundScreen(): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState icon={Signpost} title={t('common.notFound.title')}>
      <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
  return (
    <EmptyState icon={CircleAlert} title={t('common.crash.title')} body={t('common.crash.body')}>
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}
