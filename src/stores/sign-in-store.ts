import { router } from 'expo-router';

let pendingAction: (() => void) | undefined;

/** Opens Sign in on top of the current screen. `action` runs after a successful sign-in. */
export function openSignIn(action?: () => void): void {
  pendingAction = action;
  router.navigate('/sign-in');
}

export function clearPendingAction(): void {
  pendingAction = undefined;
}

export function runPendingAction(): void {
  const action = pendingAction;
  clearPendingAction();
  action?.();
}
