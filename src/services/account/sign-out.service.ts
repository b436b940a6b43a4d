import type { TextKey } from '@/i18n/translate';
import { report } from '@/lib/report';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import type { RevocationQueue } from './revocation-queue';

type SignOutCleanup = (userId: string) => Promise<unknown> | void;
type SignOutWarning = () => Promise<TextKey | null> | TextKey | null;

export interface SignOutService {
  /**
   * Registers the removal of user data outside SQLite, such as files and notifications. `cleanup`
   * runs while the user is still signed in, and must not wait for the network.
   */
  addSignOutCleanup(cleanup: SignOutCleanup): void;
  addSignOutWarning(getWarning: SignOutWarning): void;
  /** Returns the translated warnings for the sign-out confirmation. */
  getSignOutWarnings(): Promise<string[]>;
  /** Queues the token's revocation, and deletes all of the user's data from the device. */
  signOut(): Promise<void>;
}

export function createSignOutService(
  dependencies: Foundation & { sync: Sync },
  revocationQueue: RevocationQueue
): SignOutService {
  const { session, sync, wording } = dependencies;
  const cleanups: SignOutCleanup[] = [];
  const warningGetters: SignOutWarning[] = [];

  return {
    addSignOutCleanup: (cleanup) => void cleanups.push(cleanup),
    addSignOutWarning: (getWarning) => void warningGetters.push(getWarning),
    async getSignOutWarnings() {
      const { t } = wording();
      const textKeys = await Promise.all(warningGetters.map((getWarning) => getWarning()));
      const warnings = textKeys.filter((key) => key !== null).map((key) => t(key));
      const unsentCount = sync.state.getState().waiting;
      if (unsentCount > 0) warnings.push(t('account.signOut.unsent', { count: unsentCount }));
      return warnings;
    },
    async signOut() {
      const { user } = session.state.getState();
      if (!user) return;
      for (const cleanup of cleanups) {
        try {
          await cleanup(user.id);
        } catch (error) {
          // A failed cleanup must not leave the user signed in.
          report(error);
        }
      }
      const token = session.token();
      if (token) await revocationQueue.addToken(token).catch(report);
      await session.end();
    },
  };
}
