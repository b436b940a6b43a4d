import type { UserPhoto } from '@varda/core/media/user-photo';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useWording } from '@/hooks/use-wording';
import { formatUserName } from '@/i18n/format-user-name';
import { openPhoto } from '@/lib/open-photo';
import { RemotePhoto } from './remote-photo';

/** A square thumbnail that fills the width of its parent and opens the viewer. */
export function PhotoTile({ photo }: { photo: UserPhoto }): ReactNode {
  const { t } = useWording();
  const label = t('photos.by', { name: formatUserName(photo, t) });
  return (
    <View className="aspect-square w-full p-0.5">
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => openPhoto(photo)}
        className="flex-1 items-center justify-center overflow-hidden rounded-md bg-sunken active:opacity-70">
        <RemotePhoto url={photo.thumbnailUrl} label={label}>
          {(isUnavailable) => isUnavailable && <Icon glyph={ImageOff} tone="muted" />}
        </RemotePhoto>
      </Pressable>
    </View>
  );
}
