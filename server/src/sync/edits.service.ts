import { randomUUID } from 'node:crypto';
import { formatCursor, isInHistory, parseCursor, type Cursor } from '@varda/core/sync/cursor';
import { KINDS } from '@varda/core/sync/kinds';
import { getRecordKey, mergeEdit, type MergeState } from '@varda/core/sync/merge';
import type { Push, PushReply } from '@varda/core/sync/protocol';
import { validateEdit, type ValidEdit } from '@varda/core/sync/validate-edit';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { createBatchQueue } from './batch-queue.ts';
import { createUnknownCursorError } from './history.service.ts';
import { selectMergeSnapshot, type Head, type MergeQuery } from './sync-read.repo.ts';
import { insertCommit } from './sync-write.repo.ts';

const MAX_PUSHES_PER_COMMIT = 32;
const MAX_COMMIT_ATTEMPTS = 25;

interface ParsedPush {
  cursor: Cursor;
  edits: { editId: string; validEdit: ValidEdit | null }[];
}

function createMergeQuery(userId: string, pushes: ParsedPush[]): MergeQuery {
  const edits = pushes.flatMap((push) => push.edits).flatMap(({ validEdit }) => validEdit ?? []);
  const parents = edits.flatMap(({ kind, parentId }) => {
    const { parent } = KINDS[kind];
    return parent && parentId ? [{ kind: parent.kind, id: parentId }] : [];
  });
  const recordKeys = new Map(
    [...edits, ...parents].map(({ kind, id }) => [getRecordKey(kind, id), { kind, id }])
  );
  return {
    userId,
    commitIds: pushes.map(({ cursor }) => cursor.commitId),
    editIds: edits.map(({ editId }) => editId),
    placeIds: edits.filter(({ kind }) => KINDS[kind].ofPlace).map(({ id }) => id),
    recordKeys: [...recordKeys.values()],
    parentIds: edits.filter(({ record }) => record === null).map(({ id }) => id),
  };
}

/** Stores what `state` has changed since `head`. Returns the new head, or null on a conflict. */
async function commitState(
  { pool, clock }: Context,
  userId: string,
  head: Head,
  state: MergeState
): Promise<Head | null> {
  const { version, liveCount, totalCount } = state;
  if (version === head.version) return head;

  const newHead = { commitId: randomUUID(), version, liveCount, totalCount };
  const isCommitted = await insertCommit(pool, {
    userId,
    expectedCommitId: head.commitId,
    ...newHead,
    changes: [...state.records.values()].filter((change) => change.version > head.version),
    clampedEditIds: [...state.clampedEditIds],
    committedAt: clock.now(),
  });
  return isCommitted ? newHead : null;
}

/**
 * Merges `pushes` in one commit, and starts over if another instance commits first. Returns one
 * reply per push, which is null if its cursor is unknown.
 */
async function commitPushes(
  context: Context,
  userId: string,
  pushes: ParsedPush[]
): Promise<(PushReply | null)[]> {
  const query = createMergeQuery(userId, pushes);

  for (let attempt = 1; attempt <= MAX_COMMIT_ATTEMPTS; attempt++) {
    const snapshot = await selectMergeSnapshot(context.pool, query);
    const { head, pastCommitIds, changes } = snapshot;
    const state: MergeState = {
      ...head,
      records: new Map(changes.map((change) => [getRecordKey(change.kind, change.id), change])),
      clampedEditIds: new Set(snapshot.clampedEditIds),
      placeIds: new Set(snapshot.placeIds),
    };
    const now = context.clock.now();
    const resultsByPush = pushes.map(({ cursor, edits }) =>
      isInHistory(cursor, head, pastCommitIds)
        ? edits.map(({ editId, validEdit }) => ({ editId, ...mergeEdit(state, validEdit, now) }))
        : null
    );

    const newHead = await commitState(context, userId, head, state);
    if (!newHead) continue;
    return pushes.map(({ cursor }, index) => {
      const results = resultsByPush[index];
      return (
        results && { cursor: formatCursor({ ...cursor, commitId: newHead.commitId }), results }
      );
    });
  }
  throw new Refusal(503, 'busy', `The commit conflicted ${MAX_COMMIT_ATTEMPTS} times. Retry.`);
}

/** The returned function commits one user's concurrent pushes together, so they don't conflict. */
export function createPushHandler(
  context: Context
): (userId: string, push: Push) => Promise<PushReply> {
  const enqueuePush = createBatchQueue(MAX_PUSHES_PER_COMMIT, (userId, pushes: ParsedPush[]) =>
    commitPushes(context, userId, pushes)
  );

  return async (userId, push) => {
    const cursor = parseCursor(push.cursor);
    if (!cursor) throw createUnknownCursorError();
    const edits = push.edits.map((edit) => ({
      editId: edit.editId,
      validEdit: validateEdit(edit),
    }));
    const reply = await enqueuePush(userId, { cursor, edits });
    if (!reply) throw createUnknownCursorError();
    return reply;
  };
}
