import { randomUUID } from 'node:crypto';
import type { Db } from '../db/connect.ts';
import { getPushRouting } from '../push/push-routing.ts';
import { findSenderPushes } from '../push/push.repo.ts';
import { sendPushes, type OutgoingPush } from '../push/push.service.ts';

/**
 * Tells the phones of `friendIds`, and of everyone with a push from `deletedUserId`, to remove
 * their copies of that user's data. Call it before the cascade deletes those pushes.
 */
export async function sendDeletionPushes(
  db: Db,
  deletedUserId: string,
  friendIds: string[],
  now: Date
): Promise<void> {
  const pushIdsByUser = new Map<string, string[]>(friendIds.map((friendId) => [friendId, []]));
  for (const { userId, payload } of await findSenderPushes(db, deletedUserId)) {
    const pushIds = pushIdsByUser.get(userId) ?? [];
    pushIds.push(getPushRouting(payload).id);
    pushIdsByUser.set(userId, pushIds);
  }

  const deletionId = randomUUID();
  const pushes = [...pushIdsByUser].map(([userId, pushIds]): OutgoingPush => ({
    userId,
    payload: { kind: 'account_deleted', data: { deletionId, pushIds } },
  }));
  await sendPushes(db, pushes, now);
}
