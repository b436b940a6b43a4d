import { useState, type ReactNode } from 'react';
import { StatusRow } from '@/components/ui/status-row';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { SyncSheet } from './sync-sheet';
import { useSyncStanding } from './use-sync-standing';

/** Renders a status row only while changes are blocked or rejected, or before the first pull. */
export function SyncStatus(): ReactNode {
  const { t } = useWording();
  const { calm: isHealthy, ...statusProps } = useSyncStanding();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!useUser()) return null;

  const action = { label: t('sync.show'), onPress: () => setSheetOpen(true) };
  return (
    <>
      {!isHealthy && <StatusRow {...statusProps} action={action} />}
      <SyncSheet open={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </>
  );
}
