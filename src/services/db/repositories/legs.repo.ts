import type { LegResult } from '@varda/core/trips/legs';
import type { Sql } from '../database';

export interface LegRow {
  key: string;
  destinationKey: string;
  fetchedAt: string;
  result: LegResult;
}

export async function selectLegResults(
  sql: Sql,
  userId: string,
  keys: readonly string[]
): Promise<Map<string, LegResult>> {
  const rows = await sql.all<{ key: string; json: string }>(
    'SELECT key, json FROM legs WHERE user_id = ? AND key IN (SELECT value FROM json_each(?))',
    [userId, JSON.stringify(keys)]
  );
  return new Map(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

/** Newest first. */
export async function selectLegResultsByDestination(
  sql: Sql,
  userId: string,
  destinationKey: string
): Promise<LegResult[]> {
  const rows = await sql.all<{ json: string }>(
    'SELECT json FROM legs WHERE user_id = ? AND destination_key = ? ORDER BY fetched_at DESC',
    [userId, destinationKey]
  );
  return rows.map(({ json }) => JSON.parse(json));
}

/** Maps each cached leg key to its `fetched_at`. */
export async function selectFetchTimes(sql: Sql, userId: string): Promise<Map<string, string>> {
  const rows = await sql.all<{ key: string; fetchedAt: string }>(
    'SELECT key, fetched_at AS fetchedAt FROM legs WHERE user_id = ?',
    [userId]
  );
  return new Map(rows.map(({ key, fetchedAt }) => [key, fetchedAt]));
}

export function upsertLegs(sql: Sql, userId: string, rows: readonly LegRow[]): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO legs (user_id, key, destination_key, fetched_at, json)
     SELECT ?, value ->> 'key', value ->> 'destinationKey', value ->> 'fetchedAt', value ->> 'result'
     FROM json_each(?)`,
    [userId, JSON.stringify(rows)]
  );
}

/** Deletes the legs that are not in `usedKeys`, except for the newest `retainedCount` of them. */
export function deleteUnusedLegs(
  sql: Sql,
  userId: string,
  usedKeys: readonly string[],
  retainedCount: number
): Promise<void> {
  return sql.run(
    `DELETE FROM legs WHERE rowid IN (
       SELECT rowid FROM legs WHERE user_id = ? AND key NOT IN (SELECT value FROM json_each(?))
       ORDER BY fetched_at DESC LIMIT -1 OFFSET ?)`,
    [userId, JSON.stringify(usedKeys), retainedCount]
  );
}
