import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';
import type { FollowCamera } from './use-follow-camera';

export function PositionButton({ camera }: { camera: FollowCamera }): ReactNode {
  const { t } = useWording();
  const { isFollowing, followPosition } = camera;
  return (
    <IconButton
      icon={isFollowing ? LocateFixed : Locate}
      variant={isFollowing ? 'selected' : 'outline'}
      label={t('maps.controls.position')}
      busy={followPosition.busy}
      onPress={followPosition.run}
    />
  );
}
