import type { Change, Edit } from '@varda/core/sync/protocol';
import type { Sql } from '../database';

export interface QueuedEdit {
  position: number;
  /** The record's title or place id. Null for a copy that is only offered back to the server. */
  subject: string | null;
  edit: Edit;
}

/** An edit as the user is told of it. */
export interface EditSummary {
  kind: string;
  subject: string;
  removed: boolean;
}

export function queueEdit(sql: Sql, userId: string, edit: Change, subject: string): Promise<void> {
  const { kind, id, parentId, editId, updatedAt, record } = edit;
  return sql.run(
    `INSERT INTO queued_edits (user_id, kind, id, parent_id, edit_id, updated_at, json, subject)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [userId, kind, id, parentId, editId, updatedAt, record && JSON.stringify(record), subject]
  );
}

export async function readUnsentEdits(
  sql: Sql,
  userId: string,
  max: number
): Promise<QueuedEdit[]> {
  type Row = Omit<QueuedEdit, 'edit'> & Omit<Edit, 'record'> & { json: string | null };
  const rows = await sql.all<Row>(
    `SELECT position, subject, kind, id, edit_id AS editId, updated_at AS updatedAt, json
     FROM queued_edits WHERE user_id = ? AND sent = 0 ORDER BY position LIMIT ?`,
    [userId, max]
  );
  return rows.map(({ position, subject, json, ...edit }) => ({
    position,
    subject,
    edit: { ...edit, record: json && JSON.parse(json) },
  }));
}

/** One row for each record, with the values of its newest edit. */
export async function readWaitingEdits(
  sql: Sql,
  userId: string,
  max: number
): Promise<EditSummary[]> {
  const rows = await sql.all<{ kind: string; subject: string; removed: number }>(
    `SELECT kind, subject, json IS NULL AS removed, max(position) AS newest
     FROM queued_edits WHERE user_id = ? AND sent = 0 AND subject IS NOT NULL
     GROUP BY kind, id ORDER BY newest LIMIT ?`,
    [userId, max]
  );
  return rows.map(({ kind, subject, removed }) => ({ kind, subject, removed: removed === 1 }));
}

/** The number of records that `readWaitingEdits` lists without a limit. */
export async function countWaitingEdits(sql: Sql, userId: string): Promise<number> {
  const [row] = await sql.all<{ recordCount: number }>(
    'SELECT record_count AS recordCount FROM waiting_counts WHERE user_id = ?',
    [userId]
  );
  return row?.recordCount ?? 0;
}

export function markEditsSent(sql: Sql, positions: number[]): Promise<void> {
  return sql.run(
    'UPDATE queued_edits SET sent = 1 WHERE position IN (SELECT value FROM json_each(?))',
    [JSON.stringify(positions)]
  );
}

export function dropEdit(sql: Sql, position: number): Promise<void> {
  return sql.run('DELETE FROM queued_edits WHERE position = ?', [position]);
}

export async function readSentKinds(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql.all<{ kind: string }>(
    'SELECT DISTINCT kind FROM queued_edits WHERE user_id = ? AND sent = 1',
    [userId]
  );
  return rows.map(({ kind }) => kind);
}

export function dropSentEdits(sql: Sql, userId: string): Promise<void> {
  return sql.run('DELETE FROM queued_edits WHERE user_id = ? AND sent = 1', [userId]);
}

/** Turns all that was pulled or sent into unsent edits: pulled ones first, parents before children. */
export async function requeueEverything(sql: Sql, userId: string): Promise<void> {
  await sql.run('UPDATE queued_edits SET sent = 0 WHERE user_id = ?', [userId]);
  await sql.run(
    `INSERT INTO queued_edits (position, user_id, kind, id, parent_id, edit_id, updated_at, json)
     SELECT (SELECT coalesce(min(position), 0) FROM queued_edits)
         - row_number() OVER (ORDER BY parent_id IS NULL),
       user_id, kind, id, parent_id, edit_id, updated_at, json
     FROM pulled_records WHERE user_id = ?`,
    [userId]
  );
  await sql.run('DELETE FROM pulled_records WHERE user_id = ?', [userId]);
}
