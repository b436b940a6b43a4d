import type { Sql } from '../database';

// Single JSON values: preferences, cursors and cached replies. A value belongs to a user, or
// without one to the phone.

const PHONE = '';

export async function readValue<T>(sql: Sql, key: string, userId = PHONE): Promise<T | null> {
  const [row] = await sql.all<{ json: string }>(
    'SELECT json FROM stored_values WHERE user_id = ? AND key = ?',
    [userId, key]
  );
  return row ? (JSON.parse(row.json) as T) : null;
}

export function writeValue(sql: Sql, key: string, value: unknown, userId = PHONE): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO stored_values VALUES (?, ?, ?)', [
    userId,
    key,
    JSON.stringify(value),
  ]);
}
