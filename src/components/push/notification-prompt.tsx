import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';

/** Shows the most serious system setting that keeps alerts from arriving, if there is one. */
export function NotificationPrompt(): ReactNode {
  const { t } = useWording();
  const { push, device } = useApp();
  const permission = useStore(push.permission);
  const enableNotifications = useAction(push.enableNotifications);
  const openSettings = useAction(device.alerts.openSettings);
  if (!permission) return null;

  if (!permission.granted) {
    return (
      <StatusRow
        status="warning"
        icon={BellOff}
        title={t('push.denied.title')}
        detail={t('push.denied.detail')}
        action={{ label: t('push.denied.action'), onPress: enableNotifications.run }}
      />
    );
  }
  if (!permission.lacksExactAlarms && !permission.isBatteryOptimized) return null;

  const page = permission.isBatteryOptimized ? 'battery' : 'exact_alarms';
  return (
    <StatusRow
      title={t('push.delayed.title')}
      detail={t(`push.delayed.${page}`)}
      action={{ label: t('common.openPhoneSettings'), onPress: () => openSettings.run(page) }}
    />
  );
}
