import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useLocationPermission } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import type { LocationPermission } from '@/services/position/location-provider';

function getLimitation(
  permission: LocationPermission
): 'denied' | 'foreground' | 'approximate' | null {
  if (!permission.granted) return 'denied';
  if (!permission.background) return 'foreground';
  return permission.precise ? null : 'approximate';
}

export function LocationWarning(): ReactNode {
  const { t } = useWording();
  const limitation = getLimitation(useLocationPermission());
  const enableLocation = useAction(useApp().position.enableBackgroundLocation);
  if (!limitation) return null;

  return (
    <StatusRow
      status="warning"
      icon={LocateOff}
      title={t('trackingForm.location.title')}
      detail={t(`trackingForm.location.${limitation}.detail`)}
      action={{
        label: t(`trackingForm.location.${limitation}.action`),
        onPress: enableLocation.run,
      }}
    />
  );
}
