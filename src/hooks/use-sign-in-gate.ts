import { router } from 'expo-router';
import { useApp } from './use-app';

/** Runs an action at once for a traveller, and leads a guest to Sign in first. */
export function useSignInGate(): (action?: () => void) => void {
  const { session } = useApp();
  return (action) => (session.state.getState().user ? action?.() : router.push('/sign-in'));
}
