import type { CameraView } from 'expo-camera';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Action } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import type { ImageSource } from '@/hooks/use-identify';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import { tick } from '@/lib/touch-feedback';
import { CameraPreview } from './camera-preview';

const openJournal = (): void => router.push('/journal');

export function Viewfinder({ capture }: { capture: Action<[ImageSource]> }): ReactNode {
  const { t } = useWording();
  const { photos } = useApp().device;
  const online = useOnline();
  const [camera, setCamera] = useState<CameraView | null>(null);

  const pickImage: ImageSource = async () => (await photos.pickImages(1))[0];
  const takePicture: ImageSource = async () => {
    tick();
    return (await camera?.takePictureAsync({ quality: 0.9 }))?.uri;
  };

  if (!online && !capture.busy) {
    return (
      <Screen title={t('camera.title')}>
        <EmptyState icon={WifiOff} title={t('common.needsConnection')} body={t('camera.offline')}>
          <Button
            variant="outline"
            icon={BookOpen}
            label={t('camera.journal.open')}
            onPress={openJournal}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      fill
      title={t('camera.title')}
      footer={
        <View className="flex-row items-center justify-around">
          <IconButton
            variant="outline"
            icon={Images}
            label={t('camera.gallery')}
            disabled={capture.busy}
            onPress={() => capture.run(pickImage)}
          />
          <View className="rounded-full border-2 border-outline p-1">
            <IconButton
              variant="primary"
              icon={Camera}
              label={t('camera.capture')}
              busy={capture.busy}
              disabled={!camera}
              className="size-16 rounded-full"
              onPress={() => capture.run(takePicture)}
            />
          </View>
          <IconButton
            variant="outline"
            icon={BookOpen}
            label={t('camera.journal.open')}
            disabled={capture.busy}
            onPress={openJournal}
          />
        </View>
      }>
      <CameraPreview onCameraChange={setCamera} />
    </Screen>
  );
}
