import { friendListSchema, type FriendList } from '@varda/core/community/friendship';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation } from '@/services/foundation';

const STORAGE_KEY = 'friend-list';

export interface FriendListCache {
  /** `list` is undefined for a guest, and until the first response. */
  state: StoreApi<{ list: FriendList | undefined }>;
  load(): Promise<void>;
  /** Fetches and stores the list. Does nothing for a guest. */
  refreshList(): Promise<void>;
}

export function createFriendListCache({ api, db, session }: Foundation): FriendListCache {
  const state = createStore<{ list: FriendList | undefined }>(() => ({ list: undefined }));
  let lastRequestNumber = 0;
  let appliedRequestNumber = 0;

  session.onUserChange(() => state.setState({ list: undefined }));

  return {
    state,
    async load() {
      const userId = session.getUserId();
      if (!userId) return;
      const list = await db.read((sql) => readValue<FriendList>(sql, STORAGE_KEY, userId));
      if (list) state.setState({ list });
    },
    async refreshList() {
      const userId = session.getUserId();
      if (!userId) return;
      const requestNumber = ++lastRequestNumber;
      const list = await api.call('GET', '/friends', { reply: friendListSchema });
      // Responses can arrive out of order, or after sign-out.
      if (requestNumber < appliedRequestNumber || userId !== session.getUserId()) return;
      appliedRequestNumber = requestNumber;
      if (JSON.stringify(list) === JSON.stringify(state.getState().list)) return;
      state.setState({ list });
      await db.write([], (sql) => writeValue(sql, STORAGE_KEY, list, userId));
    },
  };
}
