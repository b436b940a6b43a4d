import { splitIntoBatches } from '@varda/core/split-into-batches';
import { randomUUID } from 'node:crypto';
import type { Language } from '@varda/core/language';
import type { PushPayload } from '@varda/core/push/payload';
import { and, eq, gt, gte, lt, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/account.tables.ts';
import { buildIdCondition } from '../db/batches.ts';
import type { Db } from '../db/connect.ts';
import { pushes } from './push.tables.ts';

export const NOTIFY_CHANNEL = 'pushes';
/** A NOTIFY payload is limited to 8,000 bytes. */
const MAX_ANNOUNCED_USER_IDS = 150;

export interface BatchAnnouncement {
  batchId: string;
  /** Null for a broadcast. */
  userIds: string[] | null;
}

export interface PushFields {
  id: string;
  channel: string;
  payload: PushPayload;
  expiresAt: Date;
}

export interface StoredPush {
  userId: string;
  language: Language;
  payload: PushPayload;
}

/** True for the users who have not disabled `channel`. Safety channels cannot be disabled. */
function buildOptInCondition(channel: SQL): SQL {
  return sql`case ${channel} when 'quake' then ${users.quakeAlerts}
    when 'community' then ${users.communityAlerts} else true end`;
}

/**
 * `selection` yields batch_id, user_id, id, sender_id, payload and expires_at. Returns the row count.
 */
async function insertBatches(
  db: Db,
  selection: SQL,
  announcements: BatchAnnouncement[],
  now: Date
): Promise<number> {
  // FOR KEY SHARE skips a concurrently deleted user, who would otherwise fail the whole insert.
  const { rowCount } = await db.execute(sql`
    insert into ${pushes} (created_at, batch_id, user_id, id, sender_id, payload, expires_at)
    select ${now}::timestamptz, ${selection}
    for key share of ${users}
    on conflict do nothing`);
  if (!rowCount) return 0;
  await db.execute(sql`select pg_notify(${NOTIFY_CHANNEL}, value)
    from json_array_elements_text(${JSON.stringify(announcements)}::json)`);
  return rowCount;
}

/** Announces every recipient, so that an instance looks up only those among its open streams. */
export function insertPushes(
  db: Db,
  rows: (PushFields & { userId: string; senderId?: string })[],
  now: Date
): Promise<number> {
  const batches = splitIntoBatches(rows, MAX_ANNOUNCED_USER_IDS);
  const announcements = batches.map((batch) => ({
    batchId: randomUUID(),
    userIds: batch.map((row) => row.userId),
  }));
  const batchedRows = batches.flatMap((batch, index) =>
    batch.map((row) => ({ batchId: announcements[index].batchId, ...row }))
  );
  const selection = sql`push."batchId", push."userId", push.id, push."senderId", push.payload,
      push."expiresAt"
    from jsonb_to_recordset(${JSON.stringify(batchedRows)}::jsonb) as push("batchId" uuid,
      "userId" uuid, id text, "senderId" uuid, channel text, payload jsonb, "expiresAt" timestamptz)
    join ${users} on ${users.id} = push."userId"
    where ${buildOptInCondition(sql`push.channel`)}`;
  return insertBatches(db, selection, announcements, now);
}

export function insertBroadcast(
  db: Db,
  { id, channel, payload, expiresAt }: PushFields,
  userCondition: SQL,
  now: Date
): Promise<number> {
  const batchId = randomUUID();
  const selection = sql`${batchId}::uuid, ${users.id}, ${id}::text, null::uuid,
      ${JSON.stringify(payload)}::jsonb, ${expiresAt}::timestamptz
    from ${users} where (${userCondition}) and ${buildOptInCondition(sql`${channel}::text`)}`;
  return insertBatches(db, selection, [{ batchId, userIds: null }], now);
}

function findPushes(db: Db, condition: SQL | undefined): Promise<StoredPush[]> {
  return db
    .select({ userId: pushes.userId, language: users.language, payload: pushes.payload })
    .from(pushes)
    .innerJoin(users, eq(users.id, pushes.userId))
    .where(condition)
    .orderBy(pushes.sequence);
}

/** Includes expired pushes. */
export function findUserPushes(db: Db, userId: string): Promise<StoredPush[]> {
  return findPushes(db, eq(pushes.userId, userId));
}

/** Returns the pushes with data of `senderId`, including expired ones. */
export function findSenderPushes(db: Db, senderId: string): Promise<StoredPush[]> {
  return findPushes(db, eq(pushes.senderId, senderId));
}

export function findPushesSince(
  db: Db,
  userId: string,
  since: Date,
  now: Date
): Promise<StoredPush[]> {
  return findPushes(
    db,
    and(eq(pushes.userId, userId), gte(pushes.createdAt, since), gt(pushes.expiresAt, now))
  );
}

export function findBatchPushes(
  db: Db,
  batchIds: string[],
  userIds: string[],
  now: Date
): Promise<StoredPush[]> {
  return findPushes(
    db,
    and(
      buildIdCondition(pushes.userId, userIds),
      sql`${pushes.batchId} = any(${sql.param(batchIds)}::uuid[])`,
      gt(pushes.expiresAt, now)
    )
  );
}

/** Stops the delivery of the user's pushes whose id starts with `idPrefix`. */
export async function expirePushes(
  db: Db,
  userId: string,
  idPrefix: string,
  now: Date
): Promise<void> {
  await db
    .update(pushes)
    .set({ expiresAt: now })
    .where(
      and(
        eq(pushes.userId, userId),
        sql`starts_with(${pushes.id}, ${idPrefix})`,
        gt(pushes.expiresAt, now)
      )
    );
}

export async function deletePushesExpiredBefore(db: Db, cutoff: Date): Promise<void> {
  await db.delete(pushes).where(lt(pushes.expiresAt, cutoff));
}
