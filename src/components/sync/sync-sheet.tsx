import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { StatusRow } from '@/components/ui/status-row';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';
import { openSignIn } from '@/stores/sign-in-store';
import { showToast } from '@/stores/toast-store';
import { RejectedChanges } from './rejected-changes';
import { useQueueStanding } from './use-sync-standing';
import { WaitingChanges } from './waiting-changes';

interface Props {
  open: boolean;
  onClose(): void;
}

/** The queue's status and contents, with the action that resumes it. */
export function SyncSheet({ open, onClose }: Props): ReactNode {
  const { sync, session } = useApp();
  const { t } = useWording();
  const { status, icon, title, detail } = useQueueStanding();
  const isExpired = useStore(session.state, ({ expired }) => expired);
  const hasRejections = useStore(sync.state, ({ rejected }) => rejected.length > 0);
  // "Everything is synced" would contradict a list of rejected changes.
  const isStatusVisible = status !== 'ready' || !hasRejections;
  const isOnline = useOnline();
  const flush = useAction(async () => {
    if (!(await sync.flush())) showToast(t('sync.stillWaiting'));
  });

  const footer = isExpired ? (
    <Button label={t('common.signIn')} onPress={openSignIn} />
  ) : (
    <Button label={t('sync.syncNow')} busy={flush.busy} onPress={flush.run} />
  );

  return (
    <Sheet open={open} onClose={onClose} title={t('sync.title')} footer={isOnline && footer}>
      {isStatusVisible && <StatusRow status={status} icon={icon} title={title} detail={detail} />}
      <RejectedChanges />
      <WaitingChanges />
    </Sheet>
  );
}
