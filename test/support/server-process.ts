import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { ROOT } from '../../scripts/expo-cli.ts';
import { clientOf } from './client.ts';
import { buildServerBundle } from './server-bundle.ts';
import { scratchSettings } from './storage.ts';

/** `npm run dev:api` in a process of its own, for journeys, benchmarks and tests that kill it. */
export async function startServerProcess(settings?: Record<string, string>) {
  const { environment, discard } = await scratchSettings(settings);
  const child = spawn(process.execPath, [buildServerBundle('dev')], {
    cwd: ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.on(
    'data',
    (lines: Buffer) => lines.includes('"level"') && process.stdout.write(lines)
  );
  const exited = once(child, 'exit');
  const client = clientOf(`http://127.0.0.1:${environment.PORT}`);
  const pool = new pg.Pool({
    connectionString: environment.DATABASE_URL,
    max: 1,
    idleTimeoutMillis: 1,
  });

  while (!(await client.guest.get('/health').catch(() => false))) {
    if (child.exitCode !== null) throw new Error('The server did not start');
    await setTimeout(50);
  }

  /** Ends the process as a power cut would, and keeps its database. */
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }

  return {
    ...client,
    environment,
    pid: child.pid,
    sql: async (statement: string, values?: unknown[]) =>
      (await pool.query(statement, values)).rows,
    kill,
    close: () => Promise.all([kill(), pool.end()]).then(discard),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
