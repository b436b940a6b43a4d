import { wakeAppleGrants } from '../auth/apple-grants.service.ts';
import { parseSessionKey } from '../auth/session.service.ts';
import type { Context } from '../context.ts';
import { lockUserFriendships } from '../friends/friendships.repo.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { wakeOutbox } from '../mail/outbox.service.ts';
import { purgeDeletedFiles } from '../media/media.service.ts';
import { handleAccountDeletion } from '../tracking/contact.service.ts';
import {
  deleteUser,
  isDeletedSession,
  lockDeletions,
  lockSyncHead,
  pruneDeletedSessions,
  recordDeletedSessions,
} from './deletion.repo.ts';
import { sendDeletionPushes } from './deletion-pushes.ts';

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { db, clock } = context;
  await db.transaction(async (tx) => {
    await lockDeletions(tx);
    // Other writers lock these rows before the users row. The same order prevents a deadlock.
    const friendIds = await lockUserFriendships(tx, userId);
    await lockSyncHead(tx, userId);
    await handleAccountDeletion(tx, userId, clock.now());
    await sendDeletionPushes(tx, userId, friendIds, clock.now());
    await recordDeletedSessions(tx, userId);
    await deleteUser(tx, userId);
  });
  await wakeOutbox(db);
  await wakeAppleGrants(db);
  await purgeDeletedFiles(context);
}

/** Returns whether `bearerToken` was valid when its account was deleted. */
export async function isAccountDeleted(context: Context, bearerToken: string): Promise<boolean> {
  const sessionKey = parseSessionKey(context, bearerToken);
  return sessionKey !== undefined && isDeletedSession(context.db, sessionKey);
}

export const deletedSessionsSweep: Sweep = {
  name: 'prune_deleted_sessions',
  everyMinutes: 30,
  run: ({ db }, now) => pruneDeletedSessions(db, now),
};
