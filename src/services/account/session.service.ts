import type { ProfileChange } from '@varda/core/account/profile';
import type { SignedIn, User } from '@varda/core/account/user';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Credentials } from '@/services/api/api-client';
import type { Database } from '@/services/db/database';
import { deleteAllUserRows } from '@/services/db/repositories/user-data.repo';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Device } from '@/services/device/device';

export interface SessionState {
  /** The server's user with unsent profile changes applied. Kept after a 401; null after sign-out. */
  user: User | null;
  /** The server rejected the token. The queues are paused until the next sign-in. */
  expired: boolean;
}

export interface Session extends Credentials {
  state: StoreApi<SessionState>;
  /** Returns undefined for a guest. */
  getUserId(): string | undefined;
  /** Calls `listener` on sign-in, sign-out and account switch. Returns the unsubscribe function. */
  onUserChange(listener: () => void): () => void;
  load(): Promise<void>;
  begin(signedIn: SignedIn): Promise<void>;
  /** Deletes the token, and in one transaction the user and all user-owned SQLite rows. */
  end(): Promise<void>;
  /** Persists a user from a server response. Ignored unless `user` is the signed-in user. */
  saveServerUser(user: User): Promise<void>;
  setUnsentChange(change: ProfileChange): void;
}

const TOKEN_KEY = 'session-token';
const USER_KEY = 'user';

export function createSession({ secrets }: Device, db: Database): Session {
  const state = createStore<SessionState>(() => ({ user: null, expired: false }));
  let token: string | null = null;
  let serverUser: User | null = null;
  let unsentChange: ProfileChange = {};

  function publishState(expired = state.getState().expired): void {
    const previous = state.getState();
    const user = serverUser && { ...serverUser, ...unsentChange };
    if (expired !== previous.expired || !shallow(user, previous.user)) {
      state.setState({ user, expired });
    }
  }

  function persistUser(user: User | null): Promise<void> {
    return db.write([], (sql) => writeValue(sql, USER_KEY, user));
  }

  return {
    state,
    token: () => token,
    getUserId: () => state.getState().user?.id,
    onUserChange: (listener) =>
      state.subscribe((current, previous) => {
        if (current.user?.id !== previous.user?.id) listener();
      }),
    markTokenRejected(rejectedToken) {
      if (rejectedToken === token) publishState(true);
    },
    async load() {
      serverUser = await db.read((sql) => readValue<User>(sql, USER_KEY));
      token = serverUser && (await secrets.read(TOKEN_KEY));
      publishState(serverUser !== null && token === null);
    },
    async begin(signedIn) {
      await secrets.write(TOKEN_KEY, signedIn.token);
      await persistUser(signedIn.user);
      if (signedIn.user.id !== serverUser?.id) unsentChange = {};
      token = signedIn.token;
      serverUser = signedIn.user;
      publishState(false);
    },
    async end() {
      // Cleared synchronously, so that responses to in-flight requests are ignored.
      token = null;
      serverUser = null;
      publishState(false);
      const rowDeletion = db.write([], async (sql) => {
        await deleteAllUserRows(sql);
        await writeValue(sql, USER_KEY, null);
      });
      await Promise.all([rowDeletion, secrets.remove(TOKEN_KEY)]);
    },
    async saveServerUser(user) {
      if (user.id !== serverUser?.id || shallow(user, serverUser)) return;
      serverUser = user;
      publishState();
      await persistUser(user);
    },
    setUnsentChange(change) {
      unsentChange = change;
      publishState();
    },
  };
}
