export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  run(statement: string, values?: SqlValue[]): Promise<void>;
  /** Runs several statements, with no values. */
  script(statements: string): Promise<void>;
}

export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /**
   * Runs `work` in one transaction, then tells those who watch any of `topics`. Inside it, use
   * only the `sql` that it is given: a nested `read` or `write` would wait for it forever.
   */
  write<T>(topics: readonly string[], work: (sql: Sql) => Promise<T>): Promise<T>;
  watch(listener: (topics: readonly string[]) => void): () => void;
}

/** Thrown on opening when another copy of the app holds the file. */
export class DatabaseInUse extends Error {}

/** Gives callers the one connection in turn, so that nobody sees another's open transaction. */
export function createDatabase(open: () => Promise<Sql>): Database {
  const listeners = new Set<(topics: readonly string[]) => void>();
  let connection: Sql | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const take = async (): Promise<T> => work((connection ??= await open()));
    const turn = lastTurn.then(take, take);
    lastTurn = turn;
    return turn;
  }

  return {
    read: inTurn,
    async write(topics, work) {
      const result = await inTurn((sql) => inTransaction(sql, work));
      if (topics.length > 0) listeners.forEach((listener) => listener(topics));
      return result;
    },
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already and refuses to again; the first error counts.
    await Promise.allSettled([sql.script('ROLLBACK')]);
    throw error;
  }
}
