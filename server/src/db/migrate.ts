import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Context } from '../context.ts';
import { migrateJobs } from '../jobs/runner.ts';
import { SERVER_DIRECTORY } from '../package-directory.ts';
import { connectDatabase, runWithLock } from './connect.ts';

const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');

async function checkConnection({ pool }: Context): Promise<void> {
  try {
    await pool.query('select');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL: cannot connect to PostgreSQL (${message || code})`);
  }
}

/** Applies pending migrations, on one instance at a time. */
export async function migrateDatabase(context: Context): Promise<void> {
  const { settings, log } = context;
  await checkConnection(context);

  // A migration of a large table can take longer than any query timeout.
  const { db, pool } = connectDatabase({ ...settings, DATABASE_TIMEOUT_SECONDS: 0 }, log);
  try {
    await runWithLock(context.pool, 'migrations', async () => {
      await migrateJobs(pool, log);
      await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    });
  } finally {
    await pool.end();
  }
}
