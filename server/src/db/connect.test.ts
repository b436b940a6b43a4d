import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/server/databases.ts';
import { startTcpProxy } from '../../../test/support/tcp-proxy.ts';
import { createLog } from '../log.ts';
import { connectDatabase, runWithLock } from './connect.ts';

const TIMEOUT_SECONDS = 2;
const database = await createScratchDatabase();
afterAll(database.drop);

/** The pool has one connection, so a leaked or broken one fails the next query. */
async function connectThroughProxy({ onTestFinished }) {
  const proxy = await startTcpProxy(database.url);
  const { db, pool } = connectDatabase(
    { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: 1, DATABASE_TIMEOUT_SECONDS: TIMEOUT_SECONDS },
    createLog('silent')
  );
  onTestFinished(proxy.close);
  return { db, pool, proxy };
}

test.concurrent.for(['reset', 'hang'])(
  'the pool recovers from a %s during BEGIN',
  async (fault, context) => {
    const { db, proxy } = await connectThroughProxy(context);
    await db.execute(sql`select`);

    proxy[fault]();
    await expect(db.transaction((tx) => tx.execute(sql`select`))).rejects.toThrow();
    proxy.restore();

    expect((await db.execute(sql`select`)).rowCount).toBe(1);
  }
);

test.concurrent('a silent connection releases the locks of its transaction', async (context) => {
  const [first, second] = await Promise.all([context, context].map(connectThroughProxy));
  const client = await first.pool.connect();
  await client.query('begin; select pg_advisory_xact_lock(1)');

  first.proxy.hang();

  const tryLock = () => second.pool.query('select where pg_try_advisory_xact_lock(1)');
  await context.expect.poll(tryLock, { timeout: 20_000 }).toMatchObject({ rowCount: 1 });
});

test.concurrent('a lock passes on when its holder becomes unreachable', async (context) => {
  const [first, second] = await Promise.all([context, context].map(connectThroughProxy));

  const result = await runWithLock(first.pool, 'unreachable', () => {
    first.proxy.hang();
    return runWithLock(second.pool, 'unreachable', async () => 'acquired');
  });

  expect(result).toBe('acquired');
});

test.concurrent('a reachable holder keeps its lock beyond the timeout', async (context) => {
  const { pool } = await connectThroughProxy(context);

  const { rowCount } = await runWithLock(pool, 'reachable', async () => {
    for (let index = 0; index < 6; index++)
      await pool.query(`select pg_sleep(${TIMEOUT_SECONDS / 4})`);
    return pool.query(`select where pg_try_advisory_lock(hashtext('reachable'))`);
  });

  expect(rowCount).toBe(0);
});
