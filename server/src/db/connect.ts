import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../log.ts';

/** The database or a transaction in it; the first argument of every repository function. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

export function connect(url: string, poolSize: number, log: Logger): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
  });
  // Without a listener, a connection that breaks would end the process.
  const report = (err: Error): void => {
    if (!pool.ending) log.warn({ reason: err.message }, 'database connection lost');
  };
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}

/** Runs `work` while no other instance runs work of the same name. */
export async function exclusively<T>(
  pool: pg.Pool,
  name: string,
  work: () => Promise<T>
): Promise<T> {
  // A connection of its own: those who wait must not use up the pool that the work needs.
  const client = new pg.Client(pool.options);
  client.on('error', (error) => pool.emit('error', error));
  await client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    return await work();
  } finally {
    await client.end();
  }
}

export function migrateDatabase(db: Db): Promise<void> {
  return migrate(db, { migrationsFolder: MIGRATIONS });
}
