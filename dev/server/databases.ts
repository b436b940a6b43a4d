import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';
/** Another instance has created the database first. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

export const devDatabaseUrl: string =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/varda`;

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates the database if it is missing. If PostgreSQL can't be used, says in one line what to do. */
export async function ensureDatabase(url: string): Promise<void> {
  const { host, pathname } = new URL(url);
  const name = pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
  await runOnce(url, 'select')
    .catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE) throw error;
      return runOnce(
        withDatabase(url, 'postgres'),
        `create database ${name} template template0 encoding 'UTF8'`
      );
    })
    .catch((error: pg.DatabaseError) => {
      if (DUPLICATE_DATABASE_CODES.includes(error.code ?? '')) return;
      throw new Error(
        `Can't use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:5432/varda.`
      );
    });
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a database for a test or a benchmark: a copy of `templateName`, or else an empty one. */
export async function createScratchDatabase(templateName?: string): Promise<ScratchDatabase> {
  const name = `varda_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(devDatabaseUrl, name);
  const maintenanceUrl = withDatabase(url, 'postgres');
  if (templateName) {
    await runOnce(maintenanceUrl, `create database ${name} template ${templateName}`);
    // Only tests use a template, and none crashes PostgreSQL. Benchmarks keep durable commits.
    await runOnce(maintenanceUrl, `alter database ${name} set synchronous_commit = off`);
  } else {
    await ensureDatabase(url);
  }

  async function drop(): Promise<void> {
    // `with (force)` fails for a non-superuser while an autovacuum worker is connected.
    await runOnce(maintenanceUrl, `alter database ${name} allow_connections false`);
    await runOnce(
      maintenanceUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${name}' and usename = current_user`
    );
    await runOnce(maintenanceUrl, `drop database ${name}`);
  }
  return { name, url, drop };
}
