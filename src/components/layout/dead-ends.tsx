import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWording } from '@/hooks/use-wording';

export function NotFoundScreen(): ReactNode {
  const { t } = useWording();
  return (
    <View className="flex-1 bg-background p-3">
      <EmptyState icon={Signpost} title={t('common.notFound.title')}>
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </View>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
  return (
    <View className="flex-1 bg-background p-3">
      <EmptyState icon={CircleAlert} title={t('common.crash.title')} body={t('common.crash.body')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
