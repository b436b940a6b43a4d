import type { Sql } from '../database';

export async function hasReceivedPush(sql: Sql, userId: string, id: string): Promise<boolean> {
  const rows = await sql.all('SELECT 1 FROM received_pushes WHERE user_id = ? AND id = ?', [
    userId,
    id,
  ]);
  return rows.length > 0;
}

export function recordReceivedPush(sql: Sql, userId: string, id: string, now: Date): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO received_pushes VALUES (?, ?, ?)', [
    userId,
    id,
    now.toISOString(),
  ]);
}

export function deletePushesReceivedBefore(sql: Sql, cutoff: Date): Promise<void> {
  return sql.run('DELETE FROM received_pushes WHERE received_at < ?', [cutoff.toISOString()]);
}
