import Timer from 'lucide-react-native/icons/timer';
import { useId, type ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { Loaded } from '@/components/ui/loaded';
import { useApp } from '@/hooks/use-app';
import { useRemote } from '@/hooks/use-remote';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { NoConnection } from '@/services/api/api-client';

/** Shows the empty state in `children` only after the server has confirmed that it applies. */
export function EmptyTrackingScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useWording();
  const { tracking } = useApp();
  const isSignedIn = useUser() !== null;
  // The id keeps the result of an earlier screen from counting as a confirmation.
  const instanceId = useId();

  async function refreshTracking(): Promise<true> {
    if (await tracking.refresh()) return true;
    throw new NoConnection('GET /safety-trips failed');
  }
  const confirmation = useRemote(['tracking', instanceId], refreshTracking, {
    enabled: isSignedIn,
  });

  return (
    <Screen title={t('tracking.title')}>
      {isSignedIn ? (
        <Loaded from={confirmation}>{() => children}</Loaded>
      ) : (
        <SignInPrompt icon={Timer} title={t('tracking.signIn')} body={t('tracking.explanation')} />
      )}
    </Screen>
  );
}
