import {
  friendshipSchema,
  userSearchResultSchema,
  type UserSearchResult,
} from '@varda/core/community/friendship';
import { formatInviteCode } from '@varda/core/community/invite-code';
import { buildInviteLink } from '@varda/core/community/links';
import { friendLocationsSchema, type FriendLocation } from '@varda/core/community/location';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { ApiError, type CallOptions, type Method } from '@/services/api/api-client';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import type { Push } from '@/services/push/push.service';
import { createFriendListCache, type FriendListCache } from './friend-list';

const FRIEND_LIST_PUSH_KINDS = ['friend_request', 'friend_accepted', 'account_deleted'];

/** The list is readable offline. Every change needs a connection, and refreshes the list. */
export interface Friends extends FriendListCache {
  sendRequest(userId: string): Promise<void>;
  acceptRequest(friendshipId: string): Promise<void>;
  declineRequest(friendshipId: string): Promise<void>;
  /** Ends a friendship or cancels a sent request. */
  removeFriendship(friendshipId: string): Promise<void>;
  blockUser(userId: string): Promise<void>;
  unblockUser(userId: string): Promise<void>;
  /** `query` is a display name, an invite code or an invite link. */
  searchUsers(query: string, signal?: AbortSignal): Promise<UserSearchResult>;
  /** The result must not be persisted. */
  fetchLocations(signal?: AbortSignal): Promise<FriendLocation[]>;
  /** Opens the system share sheet with the invite message. */
  shareInvite(inviteCode: string): Promise<void>;
  run(): () => void;
}

export function createFriends(dependencies: Foundation & { push: Push }): Friends {
  const { api, device, push, wording } = dependencies;
  const cache = createFriendListCache(dependencies);
  const tryRefreshList = (): Promise<void> => cache.refreshList().catch(report);

  async function sendChange(
    method: Method,
    path: string,
    options: CallOptions<unknown> = { reply: emptyBodySchema }
  ): Promise<void> {
    try {
      await api.call(method, path, options);
    } catch (error) {
      // A rejected change usually means that the list is stale.
      if (error instanceof ApiError) await tryRefreshList();
      throw error;
    }
    await tryRefreshList();
  }

  return {
    ...cache,
    sendRequest: (addresseeId) =>
      sendChange('POST', '/friendships', { body: { addresseeId }, reply: friendshipSchema }),
    acceptRequest: (friendshipId) =>
      sendChange('POST', `/friendships/${friendshipId}/accept`, { reply: friendshipSchema }),
    declineRequest: (friendshipId) =>
      sendChange('POST', `/friendships/${friendshipId}/decline`, { reply: friendshipSchema }),
    removeFriendship: (friendshipId) => sendChange('DELETE', `/friendships/${friendshipId}`),
    blockUser: (userId) => sendChange('PUT', `/blocks/${userId}`),
    unblockUser: (userId) => sendChange('DELETE', `/blocks/${userId}`),
    searchUsers: (query, signal) =>
      api.call('GET', '/users/search', {
        params: { query },
        signal,
        reply: userSearchResultSchema,
      }),
    async fetchLocations(signal) {
      const options = { signal, reply: friendLocationsSchema };
      return (await api.call('GET', '/friends/locations', options)).locations;
    },
    shareInvite(inviteCode) {
      const { t, language } = wording();
      const link = buildInviteLink(device.apiUrl, inviteCode, language);
      const code = formatInviteCode(inviteCode);
      return device.handover.shareText(`${t('friends.invite.message', { code })}\n${link}`);
    },
    run: () =>
      combineUnsubscribes([
        onEachOccasion(dependencies, () => void tryRefreshList()),
        push.onReceive(({ kind }) => {
          if (FRIEND_LIST_PUSH_KINDS.includes(kind)) void tryRefreshList();
        }),
      ]),
  };
}
