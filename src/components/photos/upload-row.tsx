import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/button';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { IMAGE_FAILURE_TEXTS } from '@/constants/image-failure-texts';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useOnline } from '@/hooks/use-online';
import { useStored } from '@/hooks/use-stored';
import { useWording } from '@/hooks/use-wording';
import type { TextKey } from '@/i18n/translate';
import type { FailureTexts } from '@/lib/failure-text';
import { ApiError } from '@/services/api/api-client';
import type { PhotoUpload } from '@/services/db/repositories/photo-uploads.repo';
import type { UploadState } from '@/services/photos/upload-worker';

const FAILURE_TEXTS: FailureTexts = {
  ...IMAGE_FAILURE_TEXTS,
  too_many_photos: 'photos.failure.tooMany',
  not_found: 'photos.failure.placeRemoved',
  signed_out: 'common.failure.signedOut',
};

interface UploadStatus {
  title: TextKey;
  detail?: TextKey;
  canRetry?: boolean;
}

function getUploadStatus(
  { id, rejectionCode }: PhotoUpload,
  { activeId, error }: UploadState,
  online: boolean
): UploadStatus {
  if (rejectionCode) {
    return {
      title: 'photos.upload.rejected',
      detail: FAILURE_TEXTS[rejectionCode],
      canRetry: true,
    };
  }
  if (!online) return { title: 'common.needsConnection', detail: 'photos.upload.automaticRetry' };
  if (id === activeId) return { title: 'photos.upload.progress' };
  if (!error) return { title: 'photos.upload.waiting' };

  const knownFailure = error instanceof ApiError ? FAILURE_TEXTS[error.code] : undefined;
  return {
    title: knownFailure ?? 'photos.failure.interrupted',
    detail: 'photos.upload.automaticRetry',
    canRetry: true,
  };
}

export function UploadRow({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useWording();
  const { device, photos } = useApp();
  const state = useStore(photos.uploads.state);
  const { title, detail, canRetry } = getUploadStatus(upload, state, useOnline());
  const { data: imageUri } = useStored(['upload-image', upload.id], [], () =>
    device.photos.uploadStore.findUri(upload.id)
  );
  const retry = useAction(() => photos.uploads.retryUpload(upload.id));
  const cancel = useAction(() => photos.uploads.cancelUpload(upload.id));
  const titleText = t(title, { percent: Math.round(state.progress * 100) });

  return (
    <View testID="photo-upload" className="flex-row items-center border-b border-border py-2">
      <View className="size-14 overflow-hidden rounded-md bg-sunken">
        <Image
          source={imageUri}
          cachePolicy="none"
          accessibilityLabel={t('photos.own')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="flex-1 gap-1 pl-3">
        <Text variant="label" tone={canRetry ? 'warning' : 'foreground'}>
          {titleText}
        </Text>
        {detail && (
          <Text variant="small" tone="muted">
            {t(detail)}
          </Text>
        )}
        {state.activeId === upload.id && <Progress label={titleText} fraction={state.progress} />}
      </View>
      {canRetry && <IconButton icon={RotateCw} label={t('common.retry')} onPress={retry.run} />}
      <IconButton icon={X} label={t('photos.upload.cancel')} onPress={cancel.run} />
    </View>
  );
}
