import type { Friend, FriendList } from '@varda/core/community/friendship';
import type { Context } from '../context.ts';
import { findBlockedUsers } from './blocks.repo.ts';
import { toFriendshipResponse } from './friendship-response.ts';
import { findFriendships } from './friendships.repo.ts';
import { ensureInviteCode } from './invites.service.ts';

/** Older requests appear as newer ones are answered. */
const MAX_LISTED_INCOMING_REQUESTS = 50;

export async function getFriendList({ db }: Context, userId: string): Promise<FriendList> {
  const [rows, blockedUsers, inviteCode] = await Promise.all([
    findFriendships(db, userId),
    findBlockedUsers(db, userId),
    ensureInviteCode(db, userId),
  ]);
  const friends: Friend[] = [];
  const incomingRequests: Friend[] = [];
  const outgoingRequests: Friend[] = [];

  for (const { friendship, otherUser } of rows) {
    const { id, status, requesterId, createdAt } = toFriendshipResponse(friendship, userId);
    const friend = { ...otherUser, friendshipId: id, createdAt };
    if (status === 'accepted') friends.push(friend);
    else if (requesterId === userId) outgoingRequests.push(friend);
    else if (status === 'pending') incomingRequests.push(friend);
  }
  incomingRequests.sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  return {
    friends,
    incomingRequests: incomingRequests.slice(0, MAX_LISTED_INCOMING_REQUESTS),
    outgoingRequests,
    blockedUsers,
    inviteCode,
  };
}
