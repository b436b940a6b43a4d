import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { LocationPrompt } from '@/components/position/location-prompt';
import { StatusRow } from '@/components/ui/status-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useOnline } from '@/hooks/use-online';
import { useLocationPermission } from '@/hooks/use-position';
import { useUnsentProfileChange } from '@/hooks/use-unsent-profile-change';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';

/** Prevents the warning from flashing during a normal request. */
const WARNING_DELAY_MS = 1500;

/** Warns while the server has not received the change to `shareLocation: false`. */
function UnsentStopWarning(): ReactNode {
  const { t } = useWording();
  const isOnline = useOnline();
  const isUnsent = useUnsentProfileChange().shareLocation === false;
  const [isDelayed] = useDebounce(isUnsent, WARNING_DELAY_MS);
  if (!isUnsent || (isOnline && !isDelayed)) return null;

  return (
    <StatusRow
      status="warning"
      icon={WifiOff}
      title={t('locationSharing.unsent.title')}
      detail={t('locationSharing.unsent.detail')}
    />
  );
}

function PermissionStatus(): ReactNode {
  const { t } = useWording();
  const { granted, background } = useLocationPermission();
  const enableBackground = useAction(useApp().position.enableBackgroundLocation);
  if (!granted) return <LocationPrompt reason={t('locationSharing.permissionReason')} />;
  if (background) return null;

  return (
    <StatusRow
      title={t('locationSharing.foregroundOnly.title')}
      action={{ label: t('locationSharing.foregroundOnly.action'), onPress: enableBackground.run }}
    />
  );
}

export function SharingSwitch(): ReactNode {
  const { t } = useWording();
  const { account, position } = useApp();
  const isSharing = useUser()?.shareLocation ?? false;
  const { granted } = useLocationPermission();
  const setSharing = useAction(async (shareLocation: boolean) => {
    if (shareLocation && !granted) await position.requestPermission();
    await account.updateProfile({ shareLocation });
  });

  return (
    <View className="gap-2">
      <SwitchRow
        icon={LocateFixed}
        title={t('locationSharing.switch')}
        detail={t(isSharing ? 'locationSharing.on' : 'locationSharing.off')}
        on={isSharing}
        onChange={setSharing.run}
      />
      {isSharing ? <PermissionStatus /> : <UnsentStopWarning />}
    </View>
  );
}
