import type { Cursor } from '@varda/core/sync/cursor';
import type { Kind } from '@varda/core/sync/kinds';
import type { VersionedChange } from '@varda/core/sync/merge';
import type { Pool } from 'pg';
import { createBatchLoader } from '../db/batch-loader.ts';

// Each function is one prepared statement: one round trip, and one consistent snapshot.

export interface Head extends Cursor {
  liveCount: number;
  totalCount: number;
}

export interface Snapshot {
  head: Head;
  /** Those of the requested commit ids that precede `head`. */
  pastCommitIds: string[];
  changes: VersionedChange[];
}

export interface MergeSnapshot extends Snapshot {
  clampedEditIds: string[];
  /** Those of the requested place ids that exist. */
  placeIds: string[];
}

export interface MergeQuery {
  userId: string;
  commitIds: (string | null)[];
  editIds: string[];
  placeIds: string[];
  recordKeys: { kind: Kind; id: string }[];
  /** The children of these records are loaded too. */
  parentIds: string[];
}

function buildHeadJson(userIdExpression: string): string {
  return `coalesce(
    (select json_build_object(
       'commitId', commit_id, 'version', version, 'liveCount', live_count, 'totalCount', total_count)
     from sync_heads where user_id = ${userIdExpression}),
    '{"commitId": null, "version": 0, "liveCount": 0, "totalCount": 0}')`;
}

const CHANGES_JSON = `coalesce(json_agg(json_build_object(
  'kind', kind, 'id', id, 'parentId', parent_id, 'editId', edit_id, 'version', version,
  'updatedAt', to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'record', record) order by version), '[]')`;

/** Selects up to `limit` changes that follow `cursor`, in version order. */
export async function selectChanges(
  pool: Pool,
  userId: string,
  cursor: Cursor,
  limit: number
): Promise<Snapshot> {
  const { rows } = await pool.query<Snapshot>({
    name: 'sync_select_changes',
    text: `select ${buildHeadJson('$1')} as head,
      array(
        select commit_id from sync_past_commits where user_id = $1 and commit_id = $2
      ) as "pastCommitIds",
      (select ${CHANGES_JSON} from (
        select * from sync_records where user_id = $1 and version > $3 order by version limit $4
      ) as page) as changes`,
    values: [userId, cursor.commitId, cursor.version, limit],
  });
  return rows[0];
}

/**
 * `queries` is passed as JSON because PostgreSQL re-plans a statement with array parameters on every
 * call. `offset 0` keeps one index lookup per key, where a join may scan all of the user's rows.
 */
async function selectMergeSnapshots(
  pool: Pool,
  queries: readonly MergeQuery[]
): Promise<MergeSnapshot[]> {
  const { rows } = await pool.query<{ snapshot: MergeSnapshot }>({
    name: 'sync_select_merge_snapshots',
    text: `select json_build_object(
      'head', ${buildHeadJson('owner_id')},
      'pastCommitIds', array(
        select value from jsonb_array_elements_text(query -> 'commitIds') where exists (
          select from sync_past_commits
          where user_id = owner_id and commit_id = value::uuid offset 0)),
      'clampedEditIds', array(
        select value from jsonb_array_elements_text(query -> 'editIds') where exists (
          select from sync_clamped_edits
          where user_id = owner_id and edit_id = value::uuid offset 0)),
      'placeIds', array(
        select value from jsonb_array_elements_text(query -> 'placeIds') where exists (
          select from places where id = value offset 0)),
      'changes', (select ${CHANGES_JSON} from (
        select stored.* from jsonb_array_elements(query -> 'recordKeys'), lateral (
          select * from sync_records
          where user_id = owner_id and kind = value ->> 'kind' and id = value ->> 'id' offset 0
        ) as stored
        union all
        select * from sync_records
        where query -> 'parentIds' <> '[]' and user_id = owner_id
          and parent_id = any(array(select jsonb_array_elements_text(query -> 'parentIds')))
      ) as selected)
    ) as snapshot
    from jsonb_array_elements($1) with ordinality as queries (query, query_index),
      cast(query ->> 'userId' as uuid) as owner_id
    order by query_index`,
    values: [JSON.stringify(queries)],
  });
  return rows.map((row) => row.snapshot);
}

export const selectMergeSnapshot = createBatchLoader(selectMergeSnapshots);
