import type { Foundation } from '@/services/foundation';
import { openUserScope, signedOut, type UserScope } from './user-scope';

export interface ScopeTracker {
  /** Returns undefined for a guest. */
  findScope(): UserScope | undefined;
  /** Returns undefined for a guest, while offline, and after a 401. */
  findOnlineScope(): UserScope | undefined;
  /** Throws a 401 error for a guest. */
  getScope(): UserScope;
}

/** Holds the `UserScope` of the signed-in user, and closes it on sign-out. */
export function trackUserScope(foundation: Foundation): ScopeTracker {
  const { conditions, session } = foundation;
  let scope: UserScope | undefined;

  session.state.subscribe(({ user }) => {
    if (user?.id === scope?.userId) return;
    scope?.close();
    scope = user ? openUserScope(foundation, user.id) : undefined;
  });

  return {
    findScope: () => scope,
    findOnlineScope: () =>
      conditions.getState().online && !session.state.getState().expired ? scope : undefined,
    getScope() {
      if (!scope) throw signedOut();
      return scope;
    },
  };
}
