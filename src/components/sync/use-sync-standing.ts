import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useStore } from 'zustand';
import type { StatusRowProps } from '@/components/ui/status-row';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useWording } from '@/hooks/use-wording';

export interface SyncStanding extends Omit<StatusRowProps, 'action'> {
  /** Nothing is held up, so only Settings mentions it. */
  calm?: boolean;
}

/** How sending and fetching stand, in words. Refused changes are a matter of their own. */
export function useQueueStanding(): SyncStanding {
  const { sync, session } = useApp();
  const { t, format } = useWording();
  const { waiting, failing, syncedAt } = useStore(sync.state);
  const expired = useStore(session.state, (state) => state.expired);
  const online = useOnline();
  const now = useNow();
  const stalled = !online || failing;
  const title = waiting > 0 ? t('sync.waiting', { count: waiting }) : t('sync.nothingWaiting');

  if (expired) return { status: 'warning', icon: CloudOff, title, detail: t('sync.why.expired') };
  if (waiting > 0 && stalled)
    return { icon: CloudOff, title, detail: t(online ? 'sync.why.failing' : 'sync.why.offline') };
  if (waiting > 0) return { icon: CloudUpload, title, detail: t('sync.why.sending'), calm: true };
  if (!syncedAt && stalled)
    return { icon: CloudOff, title: t('sync.notFetched'), detail: t('common.needsConnection') };
  if (!syncedAt) return { icon: CloudDownload, title: t('sync.fetching') };

  const detail = t('sync.checked', { age: format.age(syncedAt, now) });
  if (stalled) return { icon: CloudOff, title, detail, calm: true };
  return { status: 'ready', icon: CloudCheck, title: t('sync.upToDate'), detail, calm: true };
}

/** The one thing that the user most needs to know about sync. */
export function useSyncStanding(): SyncStanding {
  const { t } = useWording();
  const count = useStore(useApp().sync.state, ({ rejected }) => rejected.length);
  const queue = useQueueStanding();
  if (count === 0) return queue;
  const detail = queue.calm ? undefined : queue.title;
  return { status: 'warning', icon: CloudAlert, title: t('sync.rejected', { count }), detail };
}
