import type { UserPhoto } from '@varda/core/media/user-photo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { RemotePhoto } from './remote-photo';

interface Props {
  photos: UserPhoto[];
  index: number;
  onIndexChange(index: number): void;
  onEndReached(): void;
}

export function PhotoPager({ photos, index, onIndexChange, onEndReached }: Props): ReactNode {
  const { t } = useWording();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [initialIndex] = useState(index);
  const listRef = useRef<FlatList<UserPhoto>>(null);
  const visibleIndexRef = useRef(index);

  // `index` also changes without a swipe: by a button, or when a refetch shifts the photos.
  useEffect(() => {
    if (index === visibleIndexRef.current) return;
    visibleIndexRef.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(offsetX: number): void {
    const visibleIndex = Math.round(offsetX / width);
    if (visibleIndex === visibleIndexRef.current || !photos[visibleIndex]) return;
    visibleIndexRef.current = visibleIndex;
    onIndexChange(visibleIndex);
  }

  return (
    <View className="flex-1 bg-black" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          data={photos}
          keyExtractor={({ id }) => id}
          getItemLayout={(_photos, itemIndex) => ({
            index: itemIndex,
            length: width,
            offset: width * itemIndex,
          })}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
          onEndReached={onEndReached}
          renderItem={({ item, index: itemIndex }) => (
            <View className="items-center justify-center p-5" style={{ width, height }}>
              <RemotePhoto
                url={item.url}
                thumbnailUrl={item.thumbnailUrl}
                label={t('places.photo.label', { position: itemIndex + 1, total: photos.length })}
                contentFit="contain">
                {(isUnavailable) =>
                  isUnavailable && (
                    <Text className="text-center text-white">{t('places.photo.unavailable')}</Text>
                  )
                }
              </RemotePhoto>
            </View>
          )}
        />
      )}
    </View>
  );
}
