import type { Identification } from '@varda/core/identify/identification';
import type { Sql } from '../database';

const parseRow = ({ json }: { json: string }): Identification => JSON.parse(json) as Identification;

/** Lists the identifications newest first. */
export async function listIdentifications(sql: Sql, userId: string): Promise<Identification[]> {
  const rows = await sql.all<{ json: string }>(
    `SELECT json FROM identifications WHERE user_id = ? ORDER BY json ->> 'createdAt' DESC, id`,
    [userId]
  );
  return rows.map(parseRow);
}

export async function findIdentification(
  sql: Sql,
  userId: string,
  id: string
): Promise<Identification | null> {
  const [row] = await sql.all<{ json: string }>(
    'SELECT json FROM identifications WHERE user_id = ? AND id = ?',
    [userId, id]
  );
  return row ? parseRow(row) : null;
}

export function upsertIdentifications(
  sql: Sql,
  identifications: readonly Identification[]
): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO identifications
     SELECT value ->> 'userId', value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(identifications)]
  );
}

export async function replaceIdentifications(
  sql: Sql,
  userId: string,
  identifications: readonly Identification[]
): Promise<void> {
  await sql.run('DELETE FROM identifications WHERE user_id = ?', [userId]);
  await upsertIdentifications(sql, identifications);
}

export function deleteIdentification(sql: Sql, { userId, id }: Identification): Promise<void> {
  return sql.run('DELETE FROM identifications WHERE user_id = ? AND id = ?', [userId, id]);
}
