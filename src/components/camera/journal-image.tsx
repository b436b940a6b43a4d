import { Image, type ImageContentFit } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useJournalImageUri } from '@/hooks/use-journal';
import { cn } from '@/lib/cn';

interface Props {
  id: string;
  /** Omit for a decorative image. */
  label?: string;
  contentFit?: ImageContentFit;
  className: string;
}

export function JournalImage({ id, label = '', contentFit, className }: Props): ReactNode {
  const uri = useJournalImageUri(id);
  return (
    <View className={cn('items-center justify-center overflow-hidden bg-sunken', className)}>
      {uri ? (
        <Image
          source={uri}
          recyclingKey={id}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          // A copy in the disk cache would outlive the deletion of this private image.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon glyph={ImageIcon} tone="muted" />
      )}
    </View>
  );
}
