import type { Sql } from '../database';

/**
 * Deletes every row with a non-empty `user_id`. The tables are read from the schema, so a new table
 * is covered without a change here.
 */
export async function deleteAllUserRows(sql: Sql): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'user_id'`
  );
  for (const { name } of tables) await sql.run(`DELETE FROM "${name}" WHERE user_id <> ''`);
}
