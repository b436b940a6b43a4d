import type { ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useUser } from '@/hooks/use-user';
import { useSyncStanding } from './use-sync-standing';

/** One row while changes are held up or refused, and nothing while all is well. */
export function SyncStatus(): ReactNode {
  const { calm, ...standing } = useSyncStanding();
  return useUser() && !calm && <StatusRow {...standing} />;
}
