import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useLocationPermission } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

interface Props {
  /** Translated sentence that says what the screen needs the position for. */
  reason?: string;
}

/** Offers the permission prompt or the system settings. Renders nothing once access is granted. */
export function LocationPrompt({ reason }: Props): ReactNode {
  const { t } = useWording();
  const { position } = useApp();
  const { granted, canRequest } = useLocationPermission();
  const enableLocation = useAction(position.enableLocation);
  if (granted) return null;

  return (
    <StatusRow
      icon={LocateOff}
      title={t('position.off')}
      detail={reason ?? t('position.defaultReason')}
      action={{
        label: t(canRequest ? 'position.allow' : 'common.openPhoneSettings'),
        onPress: enableLocation.run,
      }}
    />
  );
}
