import type { Context } from '@varda/server/context';
import { runWithLock } from '@varda/server/db/connect';

// What stand-ins remember across a restart and share between instances, in a schema of its own.

export async function prepareDevValues({ pool }: Context): Promise<void> {
  await runWithLock(pool, 'dev-schema', () =>
    pool.query(`create schema if not exists dev;
      create table if not exists dev.kept (key text primary key, json text not null);
      create table if not exists dev.mails (id serial, "to" text, subject text, text text)`)
  );
}

export async function readDevValue<T>({ pool }: Context, key: string): Promise<T | undefined> {
  const { rows } = await pool.query<{ json: string }>('select json from dev.kept where key = $1', [
    key,
  ]);
  return rows[0] && (JSON.parse(rows[0].json) as T);
}

export async function writeDevValue({ pool }: Context, key: string, value: unknown): Promise<void> {
  await pool.query(
    'insert into dev.kept values ($1, $2) on conflict (key) do update set json = $2',
    [key, JSON.stringify(value)]
  );
}
