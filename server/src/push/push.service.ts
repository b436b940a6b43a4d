import { DAY_MS, MINUTE_MS } from '@varda/core/clock';
import type { PushBatch } from '@varda/core/push/message';
import type { PushPayload } from '@varda/core/push/payload';
import type { PushSender } from '@varda/core/push/push-service';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { getPushRouting, MAX_PUSH_TTL_MS, PUSH_TTL_MS } from './push-routing.ts';
import {
  deletePushesExpiredBefore,
  findPushesSince,
  insertBroadcast,
  insertPushes,
  type PushFields,
} from './push.repo.ts';
import { toPushMessage } from './render-push.ts';

/** A replay starts this long before the cursor, to cover late commits and clock differences. */
const REPLAY_OVERLAP_MS = 10 * MINUTE_MS;
/** An expired row is kept this long, because it prevents a second push with the same id. */
const EXPIRED_RETENTION_MS = DAY_MS;

export interface OutgoingPush {
  userId: string;
  /** The other user whose data is in `payload`. Deleting that account deletes the push. */
  senderId?: string;
  payload: PushPayload;
}

function toPushFields(payload: PushPayload, now: Date): PushFields {
  const { id, channel } = getPushRouting(payload);
  return { id, channel, payload, expiresAt: new Date(now.getTime() + PUSH_TTL_MS[channel]) };
}

/**
 * Queues pushes in the caller's transaction; delivery starts at commit. It skips a push whose
 * recipient has disabled its channel or already has a push with the same id.
 */
export async function sendPushes(db: Db, pushes: OutgoingPush[], now: Date): Promise<void> {
  if (pushes.length === 0) return;
  const rows = pushes.map(({ userId, senderId, payload }) => ({
    userId,
    senderId,
    ...toPushFields(payload, now),
  }));
  await insertPushes(db, rows, now);
}

/** Returns a sender that queues single pushes as `sendPushes` does. */
export function createPushSender(db: Db, now: Date, senderId?: string): PushSender {
  return { send: (userId, payload) => sendPushes(db, [{ userId, senderId, payload }], now) };
}

/** One push for every row of `users` that matches `userCondition`. Returns the number queued. */
export function broadcastPush(
  db: Db,
  payload: PushPayload,
  userCondition: SQL,
  now: Date
): Promise<number> {
  return insertBroadcast(db, toPushFields(payload, now), userCondition, now);
}

/** Returns the unexpired pushes since `cursor`. Without a cursor, only the overlap is replayed. */
export async function replayPushes(
  { db, clock }: Context,
  userId: string,
  cursor?: string
): Promise<PushBatch> {
  const now = clock.now();
  const gapMs = cursor ? Math.max(0, now.getTime() - Date.parse(cursor)) : 0;
  const since = new Date(now.getTime() - Math.min(gapMs, MAX_PUSH_TTL_MS) - REPLAY_OVERLAP_MS);
  const rows = await findPushesSince(db, userId, since, now);
  return { pushes: rows.map(toPushMessage), cursor: now.toISOString() };
}

export const expiredPushesSweep: Sweep = {
  name: 'delete_expired_pushes',
  everyMinutes: 30,
  run: ({ db }, now) =>
    deletePushesExpiredBefore(db, new Date(now.getTime() - EXPIRED_RETENTION_MS)),
};
