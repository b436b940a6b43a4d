import { openSignIn } from '@/stores/sign-in-store';
import { useApp } from './use-app';

/**
 * Returns a function that runs `action` immediately for a signed-in user. For a guest, or a user
 * with no display name yet, it opens Sign in and runs `action` once that is completed.
 */
export function useSignInGate(): (action?: () => void) => void {
  const { session } = useApp();
  return (action) => {
    if (session.state.getState().user?.displayName) action?.();
    else openSignIn(action);
  };
}
