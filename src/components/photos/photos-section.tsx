import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { IMAGE_FAILURE_TEXTS } from '@/constants/image-failure-texts';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { usePhotoUploads, useUserPhotos } from '@/hooks/use-user-photos';
import { useWording } from '@/hooks/use-wording';
import { GALLERY_PHOTO_COUNT } from '@/services/photos/offline-photos';
import { PhotoTile } from './photo-tile';
import { UploadRow } from './upload-row';

const MAX_PHOTOS_PER_PICK = 10;

function AddPhotoButton({ placeId }: { placeId: string }): ReactNode {
  const { t } = useWording();
  const { device, photos } = useApp();
  const requireSignIn = useSignInGate();

  async function addPhotos(): Promise<void> {
    const sourceUris = await device.photos.pickImages(MAX_PHOTOS_PER_PICK);
    // All are enqueued at once, so an unreadable file does not stop the others.
    await Promise.all(sourceUris.map((uri) => photos.uploads.enqueueUpload(placeId, uri)));
  }
  const { run, busy } = useAction(addPhotos, { failures: IMAGE_FAILURE_TEXTS });

  return (
    <Button
      variant="outline"
      icon={ImagePlus}
      label={t('photos.add')}
      busy={busy}
      className="mt-2"
      onPress={() => requireSignIn(run)}
    />
  );
}

export function PhotosSection({ placeId }: { placeId: string }): ReactNode {
  const { t } = useWording();
  const { photos } = useUserPhotos(placeId);
  const uploads = usePhotoUploads(placeId);

  return (
    <Section title={t('photos.title')} note={t('photos.visibility')}>
      <View className="-mx-0.5 flex-row flex-wrap">
        {photos.slice(0, GALLERY_PHOTO_COUNT).map((photo) => (
          <View key={photo.id} className="w-[33.33%]">
            <PhotoTile photo={photo} />
          </View>
        ))}
      </View>
      {photos.length > GALLERY_PHOTO_COUNT && (
        <Row
          icon={Images}
          title={t('photos.showAll')}
          onPress={() => router.push(`/photos/${placeId}`)}
        />
      )}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      <AddPhotoButton placeId={placeId} />
    </Section>
  );
}
