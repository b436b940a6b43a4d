import type { Friendship } from '@varda/core/community/friendship';
import type { FriendshipRow } from './friends.tables.ts';

/** A decline is not disclosed to the requester, who continues to see `pending`. */
export function toFriendshipResponse(row: FriendshipRow, viewerId: string): Friendship {
  const isHiddenDecline = row.status === 'declined' && row.requesterId === viewerId;
  return {
    id: row.id,
    requesterId: row.requesterId,
    addresseeId: row.addresseeId,
    status: isHiddenDecline ? 'pending' : row.status,
    createdAt: row.createdAt.toISOString(),
  };
}
