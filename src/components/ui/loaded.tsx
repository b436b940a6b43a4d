import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/use-wording';
import { failureText, isUnauthorizedError } from '@/lib/failure-text';
import { openSignIn } from '@/stores/sign-in-store';
import { Spinner } from './spinner';
import { StatusRow } from './status-row';

interface Props<T> {
  /** The result of `useStored`, `useRemote` or `useRemotePages`. */
  from: { data: T | undefined; error: Error | null; refetch(): unknown };
  children(data: T): ReactNode;
}

/** Renders `children` with the query's data, else a spinner or the error with its recovery action. */
export function Loaded<T>({ from: { data, error, refetch }, children }: Props<T>): ReactNode {
  const { t } = useWording();
  if (data !== undefined) return children(data);
  if (!error) return <Spinner className="p-8" />;

  const textKey = failureText(error);
  const isOffline = textKey === 'common.needsConnection';
  const action = isUnauthorizedError(error)
    ? { label: t('common.signIn'), onPress: () => openSignIn() }
    : { label: t('common.retry'), onPress: refetch };
  return (
    <StatusRow
      status={isOffline ? 'info' : 'warning'}
      icon={isOffline ? WifiOff : undefined}
      title={t(textKey === 'common.failure.general' ? 'common.loadFailed' : textKey)}
      action={action}
    />
  );
}
