import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

export function PlanProgress({ onCancel }: { onCancel(): void }): ReactNode {
  const { t } = useWording();
  return (
    <Screen
      title={t('planner.title')}
      footer={<Button variant="outline" label={t('common.cancel')} onPress={onCancel} />}>
      <View role="status" className="grow items-center justify-center gap-2 px-5">
        <Spinner className="p-4" />
        <Text variant="title" className="text-center">
          {t('planner.progress.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('planner.progress.body')}
        </Text>
      </View>
    </Screen>
  );
}
