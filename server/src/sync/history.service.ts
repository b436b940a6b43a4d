import { DAY_MS } from '@varda/core/clock';
import { createPage, isInHistory, parseCursor } from '@varda/core/sync/cursor';
import { UNKNOWN_CURSOR, type Page, type Pull } from '@varda/core/sync/protocol';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { selectChanges } from './sync-read.repo.ts';
import { deleteHistoryBefore } from './sync-write.repo.ts';

export const HISTORY_RETENTION_DAYS = 90;

export function createUnknownCursorError(): Refusal {
  return new Refusal(
    409,
    UNKNOWN_CURSOR,
    'cursor is not in the commit history. Push all local records again, then pull without a cursor.'
  );
}

export async function pullChanges({ pool }: Context, userId: string, pull: Pull): Promise<Page> {
  const cursor = parseCursor(pull.cursor);
  if (!cursor) throw createUnknownCursorError();
  const snapshot = await selectChanges(pool, userId, cursor, pull.limit + 1);
  if (!isInHistory(cursor, snapshot.head, snapshot.pastCommitIds)) throw createUnknownCursorError();
  return createPage(snapshot.changes, pull.limit, snapshot.head);
}

export const syncHistorySweep: Sweep = {
  name: 'prune_sync_history',
  everyMinutes: 30,
  run: ({ db }, now) =>
    deleteHistoryBefore(db, new Date(now.getTime() - HISTORY_RETENTION_DAYS * DAY_MS)),
};
