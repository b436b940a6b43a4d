import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@varda/core/clock';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../log.ts';
import type { Settings } from '../settings.ts';

/** The database or a transaction in it; the first argument of every repository function. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

type DatabaseSettings = Pick<
  Settings,
  'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'DATABASE_TIMEOUT_SECONDS'
>;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const LOCK_RETRY_INTERVAL_MS = 100;
const LOCK_HEARTBEAT_INTERVAL_MS = 500;

/** A timed-out query stays in flight, and a timed-out rollback leaves its transaction open. */
function isReusable(client: pg.PoolClient & { readyForQuery?: boolean }): boolean {
  return client.readyForQuery === true && client.getTransactionStatus() === 'I';
}

/**
 * A network fault can leave a connection open but silent. The client-side timeouts free this
 * instance's pool, and the server-side timeouts free its locks for the other instances.
 */
function createPool(settings: DatabaseSettings, log: Logger): pg.Pool {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * SECOND_MS;
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: timeoutMs,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    // The planner assumes 100 rows per JSON array, and would compile millisecond queries.
    options: '-c jit=off',
  });

  // An 'error' event without a listener would end the process.
  function logConnectionError(error: Error): void {
    if (!pool.ending) log.warn({ reason: error.message }, 'database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => {
    if (!isReusable(client)) void client.end();
  });
  return pool;
}

/** A DATABASE_TIMEOUT_SECONDS of 0 disables all timeouts. */
export function connectDatabase(
  settings: DatabaseSettings,
  log: Logger
): { db: Db; pool: pg.Pool } {
  const pool = createPool(settings, log);
  const db = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle never releases a pool client whose BEGIN fails, so each outage would shrink the pool.
  db.transaction = async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(callback, config);
    } finally {
      client.release();
    }
  };
  return { db, pool };
}

/** Throws if PostgreSQL is unreachable. */
export async function pingDatabase(db: Db): Promise<void> {
  await db.execute(sql`select`);
}

export interface LockSession {
  /** Releases the session's previous lock, then waits for the advisory lock `lockName`. */
  acquireLock(lockName: string): Promise<void>;
}

async function acquireLock(client: pg.Client, lockName: string): Promise<void> {
  await client.query('select pg_advisory_unlock_all()');
  // Polls, because a blocking pg_advisory_lock would exceed the query timeout.
  const statement = 'select where pg_try_advisory_lock(hashtext($1))';
  while ((await client.query(statement, [lockName])).rowCount === 0) {
    await setTimeout(LOCK_RETRY_INTERVAL_MS);
  }
}

/**
 * Holds the session's lock until `callback` settles. The lock is a lease: PostgreSQL ends it when
 * the heartbeat stops, so an unreachable instance cannot block the others.
 */
export async function runLockSession<T>(
  pool: pg.Pool,
  callback: (session: LockSession) => Promise<T>
): Promise<T> {
  // A dedicated connection, so that waiting callers do not exhaust the pool that `callback` needs.
  const client = new pg.Client(pool.options);
  const reportError = (error: Error): boolean => pool.emit('error', error);
  client.on('error', reportError);
  await client.connect();

  let isReleased = false;
  async function sendHeartbeats(): Promise<void> {
    while (!isReleased) {
      await client.query('select');
      await setTimeout(LOCK_HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  try {
    await client.query(`select set_config(
      'idle_session_timeout', current_setting('statement_timeout'), false)`);
    sendHeartbeats().catch((error) => isReleased || reportError(error));
    return await callback({ acquireLock: (lockName) => acquireLock(client, lockName) });
  } finally {
    isReleased = true;
    // Not awaited: on a silent connection it would never resolve.
    void client.end();
  }
}

/** Runs `callback` while holding the advisory lock `lockName`. */
export function runWithLock<T>(
  pool: pg.Pool,
  lockName: string,
  callback: () => Promise<T>
): Promise<T> {
  return runLockSession(pool, async (session) => {
    await session.acquireLock(lockName);
    return callback();
  });
}
