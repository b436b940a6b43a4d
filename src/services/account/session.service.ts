import type { SignedIn, User } from '@varda/core/account/user';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Credentials } from '@/services/api/api-client';
import type { Database } from '@/services/db/database';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Device } from '@/services/device/device';

export interface SessionState {
  /** Whose data the phone shows. Stays through a 401, and goes only at sign-out. */
  user: User | null;
  /** The server refused the token, so nothing is sent until the user signs in again. */
  expired: boolean;
}

export interface Session extends Credentials {
  state: StoreApi<SessionState>;
  load(): Promise<void>;
  begin(signedIn: SignedIn): Promise<void>;
  end(): Promise<void>;
}

const TOKEN_KEY = 'session-token';
const USER_KEY = 'user';

export function createSession({ secrets }: Device, db: Database): Session {
  const state = createStore<SessionState>(() => ({ user: null, expired: false }));
  let token: string | null = null;

  return {
    state,
    token: () => token,
    refused(refusedToken) {
      if (refusedToken === token) state.setState({ expired: true });
    },
    async load() {
      const user = await db.read((sql) => readValue<User>(sql, USER_KEY));
      token = user && (await secrets.read(TOKEN_KEY));
      state.setState({ user, expired: user !== null && token === null });
    },
    async begin(signedIn) {
      await secrets.write(TOKEN_KEY, signedIn.token);
      await db.write([], (sql) => writeValue(sql, USER_KEY, signedIn.user));
      token = signedIn.token;
      state.setState({ user: signedIn.user, expired: false });
    },
    async end() {
      await db.write([], (sql) => writeValue(sql, USER_KEY, null));
      await secrets.remove(TOKEN_KEY);
      token = null;
      state.setState({ user: null, expired: false });
    },
  };
}
