import type { Context } from '../context.ts';
import { removeSharesBetween } from '../feed/shares.service.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { deleteBlock, insertBlock } from './blocks.repo.ts';
import { lockUserPair, lockUsers } from './friendships.repo.ts';
import { deleteLockedFriendship } from './friendships.service.ts';

/** Idempotent. Also deletes the friendship or request, and the shares, between the two users. */
export async function blockUser(
  { db, clock }: Context,
  userId: string,
  blockedUserId: string
): Promise<void> {
  if (blockedUserId === userId) throw new Refusal(422, 'own_user_id', 'id is the caller');
  await db.transaction(async (tx) => {
    const friendship = await lockUserPair(tx, userId, blockedUserId);
    const usersExist = await lockUsers(tx, [userId, blockedUserId]);
    if (!usersExist) throw notFound(`user with id ${blockedUserId}`);
    if (friendship) await deleteLockedFriendship(tx, friendship, clock.now());
    await removeSharesBetween(tx, userId, blockedUserId, clock.now());
    await insertBlock(tx, userId, blockedUserId);
  });
  await wakeOutbox(db);
}

/** Idempotent. It does not restore the friendship. */
export function unblockUser({ db }: Context, userId: string, blockedUserId: string): Promise<void> {
  return deleteBlock(db, userId, blockedUserId);
}
