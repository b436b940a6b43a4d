import type { VersionedChange } from '@varda/core/sync/merge';
import { lt } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Db } from '../db/connect.ts';
import type { Head } from './sync-read.repo.ts';
import { syncClampedEdits, syncPastCommits } from './sync.tables.ts';

export interface Commit {
  /** The head that `changes` were merged against; null for the user's first commit. */
  expectedCommitId: string | null;
  head: Head;
  changes: VersionedChange[];
  clampedEditIds: string[];
  committedAt: Date;
}

/**
 * A compare-and-swap on the user's head row: writes all of `commit` and returns true, or writes
 * nothing if the head is no longer `expectedCommitId`. The row stays locked until the transaction
 * ends, so versions become visible in order and a cursor can't pass an uncommitted one.
 */
export async function insertCommit(pool: Pool, userId: string, commit: Commit): Promise<boolean> {
  const { head } = commit;
  const { rowCount } = await pool.query({
    name: 'sync_insert_commit',
    // Records are written in key order, so row triggers take their locks in one order.
    text: `with head as (
        insert into sync_heads (user_id, commit_id, version, live_count, total_count)
        values ($1, $3, $4, $5, $6)
        on conflict (user_id) do update
        set commit_id = $3, version = $4, live_count = $5, total_count = $6
        where sync_heads.commit_id = $2
        returning user_id
      ), past_commit as (
        insert into sync_past_commits (user_id, commit_id, replaced_at)
        select user_id, $2, $9 from head where $2 is not null
      ), clamped_edits as (
        insert into sync_clamped_edits (user_id, edit_id, applied_at)
        select user_id, edit_id, $9 from head, unnest($8::uuid[]) as edit_id
        on conflict do nothing
      ), records as (
        insert into sync_records (user_id, kind, id, parent_id, edit_id, updated_at, version, record)
        select user_id, change.* from head, json_to_recordset($7) as change (
          kind text, id text, "parentId" text, "editId" uuid, "updatedAt" timestamptz,
          version bigint, record jsonb)
        order by kind, id
        on conflict (user_id, kind, id) do update
        set parent_id = excluded.parent_id, edit_id = excluded.edit_id,
          updated_at = excluded.updated_at, version = excluded.version, record = excluded.record
      )
      select from head`,
    values: [
      userId,
      commit.expectedCommitId,
      head.commitId,
      head.version,
      head.liveCount,
      head.totalCount,
      JSON.stringify(commit.changes),
      commit.clampedEditIds,
      commit.committedAt,
    ],
  });
  return rowCount === 1;
}

export async function deleteHistoryBefore(db: Db, cutoff: Date): Promise<void> {
  await db.delete(syncPastCommits).where(lt(syncPastCommits.replacedAt, cutoff));
  await db.delete(syncClampedEdits).where(lt(syncClampedEdits.appliedAt, cutoff));
}
