import { accountStatusSchema, userDataExportSchema } from '@varda/core/account/user-data';
import { MINUTE_MS } from '@varda/core/clock';
import { wallDateOf } from '@varda/core/wall-time';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { Account } from '@/services/account/account.service';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Foundation, Startable } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';

const REQUEST_TIMEOUT_MS = MINUTE_MS;

export interface UserData extends Startable {
  /** Opens the system share sheet with a JSON file of the user's data on the server. */
  exportData(): Promise<void>;
  /** Deletes the account on the server, and only then the user's data on this device. */
  deleteAccount(): Promise<void>;
  /** `listener` runs after the local data is erased. Returns the unsubscribe function. */
  onAccountDeleted(listener: () => void): () => void;
}

export function createUserData(dependencies: Foundation & { account: Account }): UserData {
  const { account, api, clock, device, session } = dependencies;
  const deletionListeners = new Set<() => void>();

  async function eraseLocalData(): Promise<void> {
    await account.signOut();
    deletionListeners.forEach((listener) => listener());
  }

  /** Covers a deletion on another device, and a `DELETE /me` whose response was lost. */
  async function signOutIfDeleted(): Promise<void> {
    const token = session.token();
    if (!session.state.getState().expired) return;
    const status = await api.call('GET', '/auth/account-status', { reply: accountStatusSchema });
    if (status.isDeleted && token === session.token()) await eraseLocalData();
  }

  account.addSignOutCleanup(() => device.handover.deleteSharedFiles());

  return {
    async exportData() {
      const options = { timeout: REQUEST_TIMEOUT_MS, reply: userDataExportSchema };
      const userData = await api.call('GET', '/me/export', options);
      await device.handover.shareFile({
        name: `varda-data-${wallDateOf(clock.now())}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(userData, null, 2),
      });
    },
    async deleteAccount() {
      await api.call('DELETE', '/me', { timeout: REQUEST_TIMEOUT_MS, reply: emptyBodySchema });
      await eraseLocalData();
    },
    onAccountDeleted(listener) {
      deletionListeners.add(listener);
      return () => void deletionListeners.delete(listener);
    },
    run: () =>
      combineUnsubscribes([
        onEachOccasion(dependencies, () => void signOutIfDeleted().catch(report)),
        session.state.subscribe((current, previous) => {
          if (current.expired && !previous.expired) signOutIfDeleted().catch(report);
        }),
      ]),
  };
}
