import type { Place } from '@varda/core/places/place';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { PlaceIllustration } from '@/components/places/illustration/place-illustration';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/places/illustration/scene';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { usePlacePhotos, type GalleryPhoto } from '@/hooks/use-place-photos';
import { useWording } from '@/hooks/use-wording';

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

function Slide({ photo: { url, credit }, width, position, total }: SlideProps): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const caption = hasFailed
    ? t('places.photo.unavailable')
    : credit && t('places.photo.credit', { credit });

  return (
    <View className="justify-between p-2" style={{ width, height: width / PHOTO_ASPECT_RATIO }}>
      <Image
        // Remounting retries a failed load when connectivity changes.
        key={String(online)}
        source={url}
        accessible
        accessibilityLabel={t('places.photo.label', { position, total })}
        contentFit="cover"
        transition={150}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
        style={[StyleSheet.absoluteFill, { opacity: hasFailed ? 0 : 1 }]}
      />
      <View className="items-end">{total > 1 && <Caption text={`${position} / ${total}`} />}</View>
      <View className="flex-row">{caption ? <Caption text={caption} /> : null}</View>
    </View>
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
