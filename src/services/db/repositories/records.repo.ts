import { KINDS, type Kind } from '@varda/core/sync/kinds';
import type { Change } from '@varda/core/sync/protocol';
import type { Sql } from '../database';

/**
 * What the user sees: each record's newest queued edit, or else the server's copy. So a pull never
 * hides an edit, and dropping a refused edit puts the record right.
 */
const SHOWN = `(
  SELECT user_id, kind, id, parent_id, updated_at, json FROM queued_edits AS own
  WHERE NOT EXISTS (SELECT 1 FROM queued_edits
    WHERE user_id = own.user_id AND kind = own.kind AND id = own.id AND position > own.position)
  UNION ALL
  SELECT user_id, kind, id, parent_id, updated_at, json FROM pulled_records AS own
  WHERE NOT EXISTS (SELECT 1 FROM queued_edits
    WHERE user_id = own.user_id AND kind = own.kind AND id = own.id)
)`;
const LIVE = `${SHOWN} WHERE user_id = ? AND kind = ? AND json IS NOT NULL`;

export interface RecordFilter {
  id?: string;
  parentId?: string;
}

export async function readRecords(
  sql: Sql,
  userId: string,
  kind: Kind,
  { id, parentId }: RecordFilter
): Promise<unknown[]> {
  const conditions = [LIVE];
  const values = [userId, kind];
  const narrow = (condition: string, ...more: string[]): void => {
    conditions.push(condition);
    values.push(...more);
  };
  const { parent } = KINDS[kind];
  if (id !== undefined) narrow('id = ?', id);
  if (parentId !== undefined) narrow('parent_id = ?', parentId);
  if (parent) narrow(`parent_id IN (SELECT id FROM ${LIVE})`, userId, parent.kind);

  const rows = await sql.all<{ json: string }>(
    `SELECT json FROM ${conditions.join(' AND ')} ORDER BY id`,
    values
  );
  return rows.map(({ json }) => JSON.parse(json));
}

/** The `updatedAt` of the record's newest queued edit, or else of the server's copy. */
export async function readLastWrite(
  sql: Sql,
  userId: string,
  kind: Kind,
  id: string
): Promise<string | null> {
  // SHOWN would visit every queued edit of the record.
  const condition = 'user_id = ? AND kind = ? AND id = ?';
  const [{ latest }] = await sql.all<{ latest: string | null }>(
    `SELECT coalesce(
       (SELECT updated_at FROM queued_edits WHERE ${condition} ORDER BY position DESC LIMIT 1),
       (SELECT updated_at FROM pulled_records WHERE ${condition})
     ) AS latest`,
    [userId, kind, id, userId, kind, id]
  );
  return latest;
}

/** The latest `updatedAt` among the children of `parentId`. */
export async function readLastChildWrite(
  sql: Sql,
  userId: string,
  parentId: string
): Promise<string | null> {
  const [{ latest }] = await sql.all<{ latest: string | null }>(
    `SELECT max(updated_at) AS latest FROM ${SHOWN} WHERE user_id = ? AND parent_id = ?`,
    [userId, parentId]
  );
  return latest;
}

export function storeChanges(sql: Sql, userId: string, changes: Change[]): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO pulled_records
     SELECT ?, value ->> 'kind', value ->> 'id', value ->> 'parentId', value ->> 'editId',
       value ->> 'updatedAt', value ->> 'record'
     FROM json_each(?)`,
    [userId, JSON.stringify(changes)]
  );
}
