import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/use-wording';
import { failureText } from '@/lib/failure-text';
import { NoConnection } from '@/services/api/api-client';
import { Spinner } from './spinner';
import { StatusRow } from './status-row';

interface Props<T> {
  /** The result of `useStored`, `useRemote` or `useRemotePages`. */
  from: { data: T | undefined; error: Error | null; refetch(): unknown };
  children(data: T): ReactNode;
}

/** Shows data once it is there, and until then that it is loading or why it failed. */
export function Loaded<T>({ from: { data, error, refetch }, children }: Props<T>): ReactNode {
  const { t } = useWording();
  if (data !== undefined) return children(data);
  if (!error) return <Spinner className="p-8" />;

  const offline = error instanceof NoConnection;
  return (
    <StatusRow
      status={offline ? 'info' : 'warning'}
      icon={offline ? WifiOff : undefined}
      title={t(failureText(error))}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
