import type { Cursor } from '@varda/core/sync/cursor';
import type { Kind } from '@varda/core/sync/kinds';
import type { VersionedChange } from '@varda/core/sync/merge';
import type { Pool } from 'pg';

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
}

export interface MergeQuery {
  commitIds: (string | null)[];
  editIds: string[];
  recordKeys: { kind: Kind; id: string }[];
  /** The children of these records are loaded too. */
  parentIds: string[];
}

const HEAD_JSON = `coalesce(
  (select json_build_object(
     'commitId', commit_id, 'version', version, 'liveCount', live_count, 'totalCount', total_count)
   from sync_heads where user_id = $1),
  '{"commitId": null, "version": 0, "liveCount": 0, "totalCount": 0}')`;

const PAST_COMMIT_IDS = `array(
  select commit_id from sync_past_commits where user_id = $1 and commit_id = any($2))`;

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
    text: `select ${HEAD_JSON} as head, ${PAST_COMMIT_IDS} as "pastCommitIds",
      (select ${CHANGES_JSON} from (
        select * from sync_records where user_id = $1 and version > $3 order by version limit $4
      ) as page) as changes`,
    values: [userId, [cursor.commitId], cursor.version, limit],
  });
  return rows[0];
}

export async function selectMergeSnapshot(
  pool: Pool,
  userId: string,
  { commitIds, editIds, recordKeys, parentIds }: MergeQuery
): Promise<MergeSnapshot> {
  const kinds = recordKeys.map(({ kind }) => kind);
  const ids = recordKeys.map(({ id }) => id);
  const { rows } = await pool.query<MergeSnapshot>({
    name: 'sync_select_merge_snapshot',
    // `limit 1` keeps one primary key lookup per key; a join may scan all of the user's rows.
    text: `select ${HEAD_JSON} as head, ${PAST_COMMIT_IDS} as "pastCommitIds",
      array(
        select edit_id from sync_clamped_edits where user_id = $1 and edit_id = any($3)
      ) as "clampedEditIds",
      (select ${CHANGES_JSON} from (
        select stored.* from unnest($4::text[], $5::text[]) as requested (kind, id), lateral (
          select * from sync_records
          where user_id = $1 and kind = requested.kind and id = requested.id limit 1
        ) as stored
        union all
        select * from sync_records where user_id = $1 and parent_id = any($6)
      ) as selected) as changes`,
    values: [userId, commitIds, editIds, kinds, ids, parentIds],
  });
  return rows[0];
}
