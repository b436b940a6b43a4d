import { profileChangeSchema, type ProfileChange } from '@varda/core/account/profile';
import { userSchema } from '@varda/core/account/user';
import type { Language } from '@varda/core/language';
import { report } from '@/lib/report';
import type { Foundation, Startable } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import type { Sync } from '@/services/sync/sync.service';

/** The request queue topic and database topic of profile changes. */
export const PROFILE_TOPIC = 'profile';

export interface ProfileService extends Required<Startable> {
  /** Queues `PATCH /me` and applies `change` to the session's user immediately. */
  updateProfile(change: ProfileChange): Promise<void>;
  /** Returns all queued profile changes, merged in queue order. */
  getUnsentProfileChange(): Promise<ProfileChange>;
  /** Sets the UI language and, if signed in, the language of pushes and mails. */
  setLanguage(language: Language): Promise<void>;
}

export function createProfileService(dependencies: Foundation & { sync: Sync }): ProfileService {
  const { api, preferences, session, sync } = dependencies;
  let patchResponseCount = 0;

  async function getUnsentProfileChange(): Promise<ProfileChange> {
    const requests = await sync.unsent(PROFILE_TOPIC);
    return Object.assign({}, ...requests.map((request) => request.body));
  }

  async function applyUnsentChange(): Promise<void> {
    session.setUnsentChange(await getUnsentProfileChange());
  }

  async function updateProfile(change: ProfileChange): Promise<void> {
    await sync.request({
      method: 'PATCH',
      path: '/me',
      body: profileChangeSchema.parse(change),
      topic: PROFILE_TOPIC,
      label: 'account.profileChange',
    });
    await applyUnsentChange();
  }

  async function fetchProfile(): Promise<void> {
    const { user, expired } = session.state.getState();
    if (!user || expired) return;
    const countBeforeRequest = patchResponseCount;
    const serverUser = await api.call('GET', '/me', { reply: userSchema });
    // A PATCH response that arrived during this request may be newer than serverUser.
    if (patchResponseCount === countBeforeRequest) await session.saveServerUser(serverUser);
  }

  sync.onAnswer(PROFILE_TOPIC, async ({ reply, refusal }) => {
    patchResponseCount += 1;
    if (!refusal) await session.saveServerUser(userSchema.parse(reply));
    await applyUnsentChange();
  });

  return {
    updateProfile,
    getUnsentProfileChange,
    async setLanguage(language) {
      await preferences.change({ language });
      if (session.state.getState().user) await updateProfile({ language });
    },
    load: applyUnsentChange,
    run: () => onEachOccasion(dependencies, () => void fetchProfile().catch(report)),
  };
}
