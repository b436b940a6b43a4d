import type { UserPhoto } from '@varda/core/media/user-photo';
import { wallDateOf } from '@varda/core/wall-time';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/friends/avatar';
import { Screen } from '@/components/layout/screen';
import { ReportButton } from '@/components/reports/report-button';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { RowBody } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useUserId } from '@/hooks/use-user';
import { useUserPhotos } from '@/hooks/use-user-photos';
import { useWording } from '@/hooks/use-wording';
import { formatUserName } from '@/i18n/format-user-name';
import { goBack } from '@/lib/go-back';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';
import { PhotoPager } from './photo-pager';

function DeletePhotoButton({ photo }: { photo: UserPhoto }): ReactNode {
  const { t } = useWording();
  const { photos } = useApp();
  const { run, busy } = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('photos.delete.title'),
      body: t('photos.delete.body'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await photos.deletePhoto(photo);
    goBack();
    showToast(t('photos.delete.done'));
  });
  return <IconButton icon={Trash} label={t('photos.delete.action')} busy={busy} onPress={run} />;
}

export function PhotoViewerScreen(): ReactNode {
  const { t, format } = useWording();
  const app = useApp();
  const userId = useUserId();
  const params = useLocalSearchParams<{ placeId: string; photoId: string }>();
  const pages = useUserPhotos(params.placeId);
  const [photoId, setPhotoId] = useState(params.photoId);
  const { photos, hasNextPage } = pages;
  const index = photos.findIndex(({ id }) => id === photoId);

  if (index === -1) {
    return (
      <Screen title={t('photos.title')}>
        <Loaded from={pages}>
          {() => (
            <EmptyState icon={ImageOff} title={t('common.failure.gone')}>
              <Button variant="outline" label={t('common.close')} onPress={goBack} />
            </EmptyState>
          )}
        </Loaded>
      </Screen>
    );
  }

  const photo = photos[index];
  const author = { id: photo.userId, displayName: formatUserName(photo, t) };
  const selectIndex = (newIndex: number): void => setPhotoId(photos[newIndex].id);

  return (
    <Screen
      fill
      title={`${index + 1} / ${photos.length}${hasNextPage ? '+' : ''}`}
      actions={
        photo.userId === userId ? (
          <DeletePhotoButton photo={photo} />
        ) : (
          <ReportButton
            title={t('reports.photo')}
            author={author}
            sendReport={(reason) => app.photos.reportPhoto(photo, reason)}
          />
        )
      }
      footer={
        <View className="flex-row items-center gap-2">
          <RowBody
            leading={<Avatar name={author.displayName} />}
            title={author.displayName}
            detail={format.date(wallDateOf(new Date(photo.createdAt)))}
          />
          <IconButton
            variant="outline"
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => selectIndex(index - 1)}
          />
          <IconButton
            variant="outline"
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => selectIndex(index + 1)}
          />
        </View>
      }>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={selectIndex}
        onEndReached={pages.loadNextPage}
      />
    </Screen>
  );
}
