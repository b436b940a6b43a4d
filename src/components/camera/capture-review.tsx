import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { StatusRow } from '@/components/ui/status-row';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { JournalImage } from './journal-image';

interface Props {
  captureId: string;
  /** Null while the request is pending. */
  failure: string | null;
  onRetry(): void;
  onDiscard(): void;
}

export function CaptureReview({ captureId, failure, onRetry, onDiscard }: Props): ReactNode {
  const { t } = useWording();
  const footer = failure ? (
    <>
      <StatusRow status="warning" title={failure} />
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button variant="outline" label={t('camera.newPhoto')} onPress={onDiscard} />
    </>
  ) : (
    <>
      <View role="status" className="flex-row items-center justify-center gap-3 py-2">
        <Spinner />
        <Text variant="strong" className="shrink">
          {t('camera.progress')}
        </Text>
      </View>
      <Button variant="outline" label={t('common.cancel')} onPress={onDiscard} />
    </>
  );

  return (
    <Screen fill title={t('camera.title')} footer={footer}>
      <JournalImage
        id={captureId}
        label={t('camera.photo')}
        contentFit="contain"
        className="flex-1 bg-black"
      />
    </Screen>
  );
}
