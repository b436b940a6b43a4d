import { inTransaction, type Sql } from './database';

/** Once released, a migration never changes: add another behind it. */
export interface Migration {
  name: string;
  statements: string;
}

export async function migrate(sql: Sql, migrations: readonly Migration[]): Promise<void> {
  await sql.script('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
  const applied = await sql.all<{ name: string }>('SELECT name FROM migrations');
  const due = migrations.filter(({ name }) => !applied.some((row) => row.name === name));
  if (due.length === 0) return;

  await inTransaction(sql, async () => {
    await sql.script(due.map(({ statements }) => statements).join(';\n'));
    await sql.run('INSERT INTO migrations SELECT value FROM json_each(?)', [
      JSON.stringify(due.map(({ name }) => name)),
    ]);
  });
}
