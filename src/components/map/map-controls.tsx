import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';
import { PositionButton } from './position-button';
import type { FollowCamera } from './use-follow-camera';

const LINKS = [
  { href: '/places', icon: List, label: 'maps.controls.list' },
  { href: '/offline-maps', icon: Download, label: 'maps.controls.offline' },
  { href: '/camera', icon: Camera, label: 'maps.controls.camera' },
] as const;

export function MapControls({ camera }: { camera: FollowCamera }): ReactNode {
  const { t } = useWording();
  return (
    <View className="absolute right-3 bottom-3 gap-2">
      <PositionButton camera={camera} />
      {LINKS.map(({ href, icon, label }) => (
        <IconButton
          key={href}
          icon={icon}
          variant="outline"
          label={t(label)}
          onPress={() => router.push(href)}
        />
      ))}
    </View>
  );
}
