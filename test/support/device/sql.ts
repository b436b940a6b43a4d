import initSqlJs, { type Statement } from 'sql.js';
import type { Sql, SqlValue } from '@/services/db/database';

/** Real SQLite, in memory. */
export async function openMemorySql(): Promise<Sql> {
  const file = new (await initSqlJs()).Database();
  const statementCache = new Map<string, Statement>();
  return {
    async all<Row>(text: string, values: SqlValue[] = []) {
      const statement = statementCache.get(text) ?? file.prepare(text);
      statementCache.set(text, statement);
      statement.bind(values);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    },
    run: async (text, values = []) => void file.run(text, values),
    script: async (text) => void file.exec(text),
  };
}
