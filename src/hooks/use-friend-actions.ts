import { useQueryClient } from '@tanstack/react-query';
import type { PublicUser } from '@varda/core/community/friendship';
import { isOpen } from '@varda/core/tracking/safety-trip';
import type { FailureTexts } from '@/lib/failure-text';
import { confirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from './use-action';
import { useApp } from './use-app';
import { useWording } from './use-wording';

export interface FriendActions {
  add: Action<[userId: string]>;
  accept: Action<[friendshipId: string]>;
  decline: Action<[friendshipId: string]>;
  cancel: Action<[friendshipId: string]>;
  /** Asks for confirmation. */
  remove: Action<[user: PublicUser, friendshipId: string]>;
  /** Asks for confirmation. */
  block: Action<[user: PublicUser]>;
  unblock: Action<[userId: string]>;
}

const failures: FailureTexts = {
  display_name_required: 'friends.failure.nameRequired',
  too_many_friends: 'friends.failure.tooManyFriends',
  too_many_requests: 'friends.failure.tooManyRequests',
};

/** `onSuccess` runs after the server has applied a change. */
export function useFriendActions(onSuccess?: () => void): FriendActions {
  const { friends, tracking } = useApp();
  const { t } = useWording();
  const queryClient = useQueryClient();

  async function applyChange(change: Promise<void>): Promise<void> {
    await change;
    // Friendships and blocks affect the feed, search, locations, ratings and photos.
    void queryClient.invalidateQueries();
    onSuccess?.();
  }

  function listSafetyWarnings({ id, displayName: name }: PublicUser): string[] {
    const { trip, watchedTrips } = tracking.state.getState();
    const warnings: string[] = [];
    if (trip?.contactUserId === id && isOpen(trip)) {
      warnings.push(t('friends.safety.isContact', { name }));
    }
    if (watchedTrips.some((watchedTrip) => watchedTrip.userId === id && isOpen(watchedTrip))) {
      warnings.push(t('friends.safety.isTraveller', { name }));
    }
    return warnings;
  }

  async function applyConfirmedChange(
    action: 'remove' | 'block',
    user: PublicUser,
    sendChange: () => Promise<void>
  ): Promise<void> {
    const name = user.displayName;
    const isConfirmed = await confirm({
      title: t(`friends.${action}.title`, { name }),
      body: [...listSafetyWarnings(user), t(`friends.${action}.body`)].join('\n\n'),
      action: t(`friends.${action}.action`),
      danger: true,
    });
    if (!isConfirmed) return;
    await applyChange(sendChange());
    showToast(t(`friends.${action}.done`, { name }));
  }

  const options = { failures };
  return {
    add: useAction((id: string) => applyChange(friends.sendRequest(id)), options),
    accept: useAction((id: string) => applyChange(friends.acceptRequest(id)), options),
    decline: useAction((id: string) => applyChange(friends.declineRequest(id))),
    cancel: useAction((id: string) => applyChange(friends.removeFriendship(id))),
    remove: useAction((user: PublicUser, friendshipId: string) =>
      applyConfirmedChange('remove', user, () => friends.removeFriendship(friendshipId))
    ),
    block: useAction((user: PublicUser) =>
      applyConfirmedChange('block', user, () => friends.blockUser(user.id))
    ),
    unblock: useAction((id: string) => applyChange(friends.unblockUser(id))),
  };
}
