import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/services/db/database';

/** Keeps each statement prepared, which saves two native calls and the query planning per use. */
export async function openDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync('varda.db');
  await database.execAsync('PRAGMA journal_mode = WAL');
  const statementsBySource = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(source: string, values: SqlValue[] = []): Promise<Row[]> {
    const statement = statementsBySource.get(source) ?? (await database.prepareAsync(source));
    // A statement has one cursor, so a concurrent call with the same `source` prepares its own.
    statementsBySource.delete(source);
    try {
      const result = await statement.executeAsync<Row>(values);
      const rows = await result.getAllAsync();
      if (!statementsBySource.has(source)) statementsBySource.set(source, statement);
      return rows;
    } finally {
      if (statementsBySource.get(source) !== statement) await statement.finalizeAsync();
    }
  }

  return {
    all: executeStatement,
    async run(source, values) {
      await executeStatement(source, values);
    },
    script: (source) => database.execAsync(source),
  };
}
