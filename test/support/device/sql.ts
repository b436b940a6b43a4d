import initSqlJs from 'sql.js';
import type { Sql, SqlValue } from '@/services/db/database';

/** Real SQLite, in memory. */
export async function openMemorySql(): Promise<Sql> {
  const file = new (await initSqlJs()).Database();
  return {
    async all<Row>(text: string, values: SqlValue[] = []) {
      const statement = file.prepare(text, values);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    run: async (text, values = []) => void file.run(text, values),
    script: async (text) => void file.exec(text),
  };
}
