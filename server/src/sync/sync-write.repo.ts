import type { VersionedChange } from '@varda/core/sync/merge';
import { lt } from 'drizzle-orm';
import pg from 'pg';
import { createBatchLoader } from '../db/batch-loader.ts';
import type { Db } from '../db/connect.ts';
import type { Head } from './sync-read.repo.ts';
import { syncClampedEdits, syncPastCommits } from './sync.tables.ts';

/** A new head, and what it changes. */
export interface Commit extends Head {
  userId: string;
  commitId: string;
  /** The head that `changes` were merged against; null for the user's first commit. */
  expectedCommitId: string | null;
  changes: VersionedChange[];
  clampedEditIds: string[];
  committedAt: Date;
}

/**
 * A compare-and-swap on each user's head row: a commit is written whole, or not at all if the head
 * is no longer `expectedCommitId`. The row stays locked until the transaction ends, so versions
 * become visible in order and a cursor can't pass an uncommitted one.
 */
async function insertCommits(pool: pg.Pool, commits: readonly Commit[]): Promise<boolean[]> {
  const { rows } = await pool.query<{ commitId: string }>({
    name: 'sync_insert_commits',
    // Heads and records are written in key order, so that they and their row triggers take their
    // locks in one order.
    text: `with commits as (
        select * from jsonb_to_recordset($1) as (
          "userId" uuid, "expectedCommitId" uuid, "commitId" uuid, version bigint,
          "liveCount" integer, "totalCount" integer, changes jsonb, "clampedEditIds" uuid[],
          "committedAt" timestamptz)
      ), heads as (
        insert into sync_heads (user_id, commit_id, version, live_count, total_count)
        select "userId", "commitId", version, "liveCount", "totalCount" from commits
        order by "userId"
        on conflict (user_id) do update
        set commit_id = excluded.commit_id, version = excluded.version,
          live_count = excluded.live_count, total_count = excluded.total_count
        where sync_heads.commit_id = (
          select "expectedCommitId" from commits where "commitId" = excluded.commit_id)
        returning commit_id
      ), accepted as (
        select * from commits where "commitId" = any(array(select commit_id from heads))
      ), past_commits as (
        insert into sync_past_commits (user_id, commit_id, replaced_at)
        select "userId", "expectedCommitId", "committedAt" from accepted
        where "expectedCommitId" is not null
      ), clamped_edits as (
        insert into sync_clamped_edits (user_id, edit_id, applied_at)
        select "userId", edit_id, "committedAt" from accepted, unnest("clampedEditIds") as edit_id
        on conflict do nothing
      ), records as (
        insert into sync_records (user_id, kind, id, parent_id, edit_id, updated_at, version, record)
        select "userId", change.* from accepted, jsonb_to_recordset(changes) as change (
          kind text, id text, "parentId" text, "editId" uuid, "updatedAt" timestamptz,
          version bigint, record jsonb)
        order by kind, id
        on conflict (user_id, kind, id) do update
        set parent_id = excluded.parent_id, edit_id = excluded.edit_id,
          updated_at = excluded.updated_at, version = excluded.version, record = excluded.record
      )
      select "commitId" from accepted`,
    values: [JSON.stringify(commits)],
  });
  const acceptedCommitIds = new Set(rows.map((row) => row.commitId));
  return commits.map(({ commitId }) => acceptedCommitIds.has(commitId));
}

/** If PostgreSQL rejects the batch, each commit is retried alone, so that only its user gets the error. */
async function insertCommitBatch(
  pool: pg.Pool,
  commits: readonly Commit[]
): Promise<(boolean | Error)[]> {
  try {
    return await insertCommits(pool, commits);
  } catch (error) {
    if (commits.length === 1 || !(error instanceof pg.DatabaseError)) throw error;
  }
  const results = await Promise.allSettled(commits.map((commit) => insertCommits(pool, [commit])));
  return results.map((result) => (result.status === 'fulfilled' ? result.value[0] : result.reason));
}

/** Returns false on a conflict. Concurrent commits share one transaction and one WAL flush. */
export const insertCommit = createBatchLoader(insertCommitBatch);

export async function deleteHistoryBefore(db: Db, cutoff: Date): Promise<void> {
  await db.delete(syncPastCommits).where(lt(syncPastCommits.replacedAt, cutoff));
  await db.delete(syncClampedEdits).where(lt(syncClampedEdits.appliedAt, cutoff));
}
