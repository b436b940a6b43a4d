import type { Sql } from '../database';

/** The short lists that sync keeps for each user, oldest entry first. */
type List = 'queued_requests' | 'rejections';

export type Listed<Entry> = Entry & { position: number };

export function appendEntry(sql: Sql, list: List, userId: string, entry: object): Promise<void> {
  return sql.run(`INSERT INTO ${list} (user_id, json) VALUES (?, ?)`, [
    userId,
    JSON.stringify(entry),
  ]);
}

export async function readEntries<Entry>(
  sql: Sql,
  list: List,
  userId: string
): Promise<Listed<Entry>[]> {
  const rows = await sql.all<{ position: number; json: string }>(
    `SELECT position, json FROM ${list} WHERE user_id = ? ORDER BY position`,
    [userId]
  );
  return rows.map(({ position, json }) => ({ ...(JSON.parse(json) as Entry), position }));
}

export function dropEntries(sql: Sql, list: List, positions: readonly number[]): Promise<void> {
  return sql.run(`DELETE FROM ${list} WHERE position IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(positions),
  ]);
}
