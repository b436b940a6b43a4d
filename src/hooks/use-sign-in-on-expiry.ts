import { useEffect } from 'react';
import { useStore } from 'zustand';
import { openSignIn } from '@/stores/sign-in-store';
import { useApp } from './use-app';

/** Opens Sign in on the first 401. The user can dismiss it and keep using the offline data. */
export function useSignInOnExpiry(): void {
  const isExpired = useStore(useApp().session.state, (state) => state.expired);
  useEffect(() => {
    if (isExpired) openSignIn();
  }, [isExpired]);
}
