import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/use-wording';

export function TrackToPlaceRow({ placeId }: { placeId: string }): ReactNode {
  const { t } = useWording();
  return (
    <Row
      icon={Timer}
      title={t('tracking.title')}
      detail={t('tracking.summary')}
      onPress={() => router.push({ pathname: '/tracking/new', params: { placeId } })}
    />
  );
}
