import type { Clock } from '@varda/core/clock';
import { KIND_NAMES, withChildKinds } from '@varda/core/sync/kinds';
import {
  MAX_BATCH_EDITS,
  PAGE_CHANGES,
  pageSchema,
  pushReplySchema,
  UNKNOWN_CURSOR,
  type Page,
} from '@varda/core/sync/protocol';
import { ApiError } from '@/services/api/api-client';
import type { Sql } from '@/services/db/database';
import {
  dropEdit,
  dropSentEdits,
  markEditsSent,
  readSentKinds,
  readUnsentEdits,
  requeueEverything,
  type QueuedEdit,
} from '@/services/db/repositories/edits.repo';
import { storeChanges } from '@/services/db/repositories/records.repo';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import { noteRejection, noteSynced } from './progress';
import type { UserScope } from './user-scope';

const CURSOR = 'sync-cursor';

/** A round begins with few edits, so that some get through on a signal too weak for a full batch. */
const FIRST_BATCH_EDITS = 32;
/** Page sizes double from this value, so a slow connection makes progress before it times out. */
const INITIAL_PAGE_SIZE = 64;

function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

async function readCursor({ read, userId }: UserScope): Promise<string | undefined> {
  return (await read((sql) => readValue<string>(sql, CURSOR, userId))) ?? undefined;
}

async function reject(
  sql: Sql,
  userId: string,
  queued: QueuedEdit,
  reason = 'invalid'
): Promise<void> {
  const { position, subject, edit } = queued;
  await dropEdit(sql, position);
  if (subject !== null)
    await noteRejection(sql, userId, { kind: edit.kind, subject, removed: !edit.record }, reason);
}

async function pushBatch(scope: UserScope, batch: QueuedEdit[]): Promise<void> {
  const { cursor, results } = await scope.call('POST', '/sync/edits', {
    body: { cursor: await readCursor(scope), edits: batch.map(({ edit }) => edit) },
    reply: pushReplySchema,
  });
  const refused = batch
    .map((queued, index) => ({ queued, ...results[index] }))
    .filter(({ outcome }) => outcome === 'refused');

  await scope.write(refused.length > 0 ? KIND_NAMES : [], async (sql) => {
    await markEditsSent(
      sql,
      batch.map(({ position }) => position)
    );
    for (const { queued, reason } of refused) await reject(sql, scope.userId, queued, reason);
    await writeValue(sql, CURSOR, cursor, scope.userId);
  });
}

async function pushAll(scope: UserScope, size = FIRST_BATCH_EDITS): Promise<void> {
  const batch = await scope.read((sql) => readUnsentEdits(sql, scope.userId, size));
  if (batch.length === 0) return;
  try {
    await pushBatch(scope, batch);
  } catch (error) {
    if (!hasStatus(error, 400, 413)) throw error;
    // The server couldn't read the batch at all. Halving it finds the edit to blame.
    if (batch.length > 1) return pushAll(scope, Math.ceil(batch.length / 2));
    await scope.write(KIND_NAMES, (sql) => reject(sql, scope.userId, batch[0]));
  }
  return pushAll(scope, Math.min(MAX_BATCH_EDITS, size * 2));
}

/** Stores `page`, and returns the kinds whose records may have changed. */
async function storePage(sql: Sql, userId: string, page: Page, now: Date): Promise<string[]> {
  const pulledKinds = page.changes.map(({ kind }) => kind);
  await storeChanges(sql, userId, page.changes);
  await writeValue(sql, CURSOR, page.cursor, userId);
  if (page.more) return pulledKinds;

  // After the last page, pulled_records holds each sent edit or the write that superseded it.
  const sentKinds = await readSentKinds(sql, userId);
  await dropSentEdits(sql, userId);
  await noteSynced(sql, userId, now);
  return [...pulledKinds, ...sentKinds];
}

async function pullChanges(scope: UserScope, clock: Clock): Promise<void> {
  const changedKinds = new Set<string>();
  try {
    for (let limit = INITIAL_PAGE_SIZE; ; limit = Math.min(PAGE_CHANGES, limit * 2)) {
      const page = await scope.call('GET', '/sync/changes', {
        params: { cursor: await readCursor(scope), limit },
        reply: pageSchema,
      });
      const kinds = await scope.write([], (sql) => storePage(sql, scope.userId, page, clock.now()));
      kinds.forEach((kind) => changedKinds.add(kind));
      if (!page.more) return;
    }
  } finally {
    // Watchers reload whole trips, so an empty write notifies them once instead of once per page.
    if (changedKinds.size > 0) await scope.write(withChildKinds([...changedKinds]), async () => {});
  }
}

async function runExchange(scope: UserScope, clock: Clock): Promise<void> {
  try {
    await pushAll(scope);
  } catch (error) {
    // A server that fails writes may still serve other devices' changes.
    if (hasStatus(error, 500)) await pullChanges(scope, clock);
    throw error;
  }
  await pullChanges(scope, clock);
}

/** Sends the queued edits in order, then takes in all that has changed on the server. */
export async function exchangeEdits(scope: UserScope, clock: Clock): Promise<void> {
  try {
    await runExchange(scope, clock);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === UNKNOWN_CURSOR)) throw error;
    // The server was restored from a backup, so this phone may hold the only copy of a record.
    await scope.write([], async (sql) => {
      await requeueEverything(sql, scope.userId);
      await writeValue(sql, CURSOR, null, scope.userId);
    });
    await runExchange(scope, clock);
  }
}
