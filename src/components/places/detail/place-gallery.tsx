import type { Place } from '@varda/core/places/place';
import { useState, type ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { RemotePhoto } from '@/components/photos/remote-photo';
import { PlaceIllustration } from '@/components/places/illustration/place-illustration';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/places/illustration/scene';
import { Text } from '@/components/ui/text';
import { usePlacePhotos, type GalleryPhoto } from '@/hooks/use-place-photos';
import { useWording } from '@/hooks/use-wording';
import { openPhoto } from '@/lib/open-photo';

const PHOTO_ASPECT_RATIO = 3 / 2;

function Caption({ text }: { text: string }): ReactNode {
  return (
    <View className="shrink rounded-md bg-black/75 px-2 py-1">
      <Text variant="caption" className="text-white">
        {text}
      </Text>
    </View>
  );
}

interface SlideProps {
  photo: GalleryPhoto;
  width: number;
  /** 1-based. */
  position: number;
  total: number;
}

function Slide({ photo, width, position, total }: SlideProps): ReactNode {
  const { t } = useWording();
  const { url, credit, userPhoto } = photo;
  const label = t('places.photo.label', { position, total });
  const style = { width, height: width / PHOTO_ASPECT_RATIO };

  function renderCaptions(isUnavailable: boolean): ReactNode {
    const caption = isUnavailable
      ? t('places.photo.unavailable')
      : credit && t('places.photo.credit', { credit });
    return (
      <View className="flex-1 justify-between p-2">
        <View className="items-end">
          {total > 1 && <Caption text={`${position} / ${total}`} />}
        </View>
        <View className="flex-row">{caption ? <Caption text={caption} /> : null}</View>
      </View>
    );
  }

  const content = (
    <RemotePhoto url={url} thumbnailUrl={userPhoto?.thumbnailUrl} label={label}>
      {renderCaptions}
    </RemotePhoto>
  );
  if (!userPhoto) return <View style={style}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => openPhoto(userPhoto)}
      className="active:opacity-90"
      style={style}>
      {content}
    </Pressable>
  );
}

/** A photo pager. The illustration behind it shows while a photo is loading or unavailable. */
export function PlaceGallery({ place }: { place: Place }): ReactNode {
  const photos = usePlacePhotos(place);
  const [width, setWidth] = useState(0);
  const hasPhotos = photos.length > 0;

  return (
    <View
      style={{ aspectRatio: hasPhotos ? PHOTO_ASPECT_RATIO : SCENE_WIDTH / SCENE_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <PlaceIllustration place={place} />
      {hasPhotos && width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={3}
          data={photos}
          keyExtractor={({ url }, index) => `${index}:${url}`}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          renderItem={({ item, index }) => (
            <Slide photo={item} width={width} position={index + 1} total={photos.length} />
          )}
        />
      )}
    </View>
  );
}
