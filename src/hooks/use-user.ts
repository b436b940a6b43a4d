import type { User } from '@varda/core/account/user';
import { useStore } from 'zustand';
import { useApp } from './use-app';

/** Null for a guest. */
export function useUser(): User | null {
  return useStore(useApp().session.state, ({ user }) => user);
}

/** Undefined for a guest. Unlike `useUser`, a profile change causes no re-render. */
export function useUserId(): string | undefined {
  return useStore(useApp().session.state, ({ user }) => user?.id);
}
