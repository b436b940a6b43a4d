import type { FriendList } from '@varda/core/community/friendship';

export type Relationship =
  | { status: 'friend' | 'incoming' | 'outgoing'; friendshipId: string }
  | { status: 'blocked' | 'none' };

export function getRelationship(list: FriendList | undefined, userId: string): Relationship {
  if (!list) return { status: 'none' };
  const groups = [
    ['friend', list.friends],
    ['incoming', list.incomingRequests],
    ['outgoing', list.outgoingRequests],
  ] as const;
  for (const [status, users] of groups) {
    const user = users.find(({ id }) => id === userId);
    if (user) return { status, friendshipId: user.friendshipId };
  }
  return { status: list.blockedUsers.some(({ id }) => id === userId) ? 'blocked' : 'none' };
}
