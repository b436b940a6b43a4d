import { describeLocation } from '@varda/content/describe-location';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Locate from 'lucide-react-native/icons/locate';
import type { ReactNode } from 'react';
import { StatusRow, type StatusRowProps } from '@/components/ui/status-row';
import { useNow } from '@/hooks/use-now';
import { useQuakeAlertStatus } from '@/hooks/use-quake-alert-status';
import { useWording } from '@/hooks/use-wording';
import { openSignIn } from '@/stores/sign-in-store';

const ROW_STYLES = {
  off: { icon: BellOff },
  unsent: { icon: CloudUpload },
  all_iceland: { status: 'ready' },
  locating: { icon: Locate },
  no_origin: { status: 'warning', icon: BellOff },
  radius: { status: 'ready' },
} satisfies Record<string, Partial<StatusRowProps>>;

export function AlertStatusRow(): ReactNode {
  const { t, format, language } = useWording();
  const now = useNow();
  const status = useQuakeAlertStatus();
  // `NotificationPrompt` reports this case.
  if (status.type === 'notifications_denied') return null;
  if (status.type === 'signed_out') {
    const action = { label: t('common.signIn'), onPress: () => openSignIn() };
    return <StatusRow status="warning" title={t('quakes.alerts.signIn.title')} action={action} />;
  }

  const values =
    status.type === 'radius'
      ? {
          place: describeLocation(status.origin)[language],
          age: format.age(status.origin.fixAt, now),
        }
      : undefined;

  return (
    <StatusRow
      {...ROW_STYLES[status.type]}
      title={t(`quakes.alerts.status.${status.type}.title`)}
      detail={t(`quakes.alerts.status.${status.type}.detail`, values)}
    />
  );
}
