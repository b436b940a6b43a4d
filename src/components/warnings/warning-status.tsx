import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useMetOfficeLink } from '@/hooks/use-met-office-link';
import { useOnline } from '@/hooks/use-online';
import type { WarningsState } from '@/hooks/use-warnings';
import { useWording } from '@/hooks/use-wording';

/** Explains why the list may lack warnings. Renders nothing for a fresh, complete list. */
export function WarningStatus({ state }: { state: WarningsState }): ReactNode {
  const { t, format } = useWording();
  const online = useOnline();
  const metOfficeLink = useMetOfficeLink();
  const { status, fetchedAt, now } = state;
  if (status === 'fresh' || status === 'loading') return null;

  return (
    <StatusRow
      status="warning"
      icon={CloudOff}
      title={t(`warnings.status.${status}`, { age: fetchedAt ? format.age(fetchedAt, now) : '' })}
      detail={t(online ? 'warnings.status.onlineAdvice' : 'warnings.status.offlineAdvice')}
      action={online ? metOfficeLink : undefined}
    />
  );
}
