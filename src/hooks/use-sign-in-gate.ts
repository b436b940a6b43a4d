import { openSignIn } from '@/stores/sign-in-store';
import { useApp } from './use-app';

/**
 * Returns a function that runs `action` immediately for a signed-in user. For a guest it opens
 * Sign in, and runs `action` only after a successful sign-in.
 */
export function useSignInGate(): (action?: () => void) => void {
  const { session } = useApp();
  return (action) => {
    if (session.state.getState().user) action?.();
    else openSignIn(action);
  };
}
