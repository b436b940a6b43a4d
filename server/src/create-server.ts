import type { Runner } from 'graphile-worker';
import type { Context, Outside } from './context.ts';
import { connectDatabase } from './db/connect.ts';
import { migrateDatabase } from './db/migrate.ts';
import { FEATURES } from './features.ts';
import { addHealthRoute } from './health/health.routes.ts';
import { createApi, type Api } from './http/api.ts';
import { startJobRunner } from './jobs/runner.ts';
import { exhaustedJobsSweep, type Sweep } from './jobs/sweeps.ts';
import { createLog, type Logger } from './log.ts';
import type { Settings } from './settings.ts';

export interface Server {
  api: Api;
  context: Context;
  /** All due work, in the order in which one feeds the next. */
  sweeps: Sweep[];
  /** Opens the port and gives its address. */
  listen(): Promise<string>;
  startJobs(): Promise<void>;
  /** Runs each feature's `preload` in the background. A failure is only logged. */
  startPreload(): void;
  close(): Promise<void>;
}

async function preloadFeatures(context: Context): Promise<void> {
  for (const feature of FEATURES) await feature.preload?.(context);
  context.log.info('preload complete');
}

/** Migrates the database and builds the server around the outside services it is handed. */
export async function createServer(
  settings: Settings,
  outside: Outside,
  log: Logger = createLog(settings.LOG_LEVEL)
): Promise<Server> {
  const { db, pool } = connectDatabase(settings, log);
  const context: Context = { ...outside, settings, log, db, pool };
  await migrateDatabase(context);

  const api = await createApi(context);
  for (const feature of FEATURES) await feature.routes?.(api, context);

  const sweeps = [...FEATURES.flatMap((feature) => feature.sweeps ?? []), exhaustedJobsSweep];
  addHealthRoute(api, context, sweeps);
  let runner: Runner | undefined;

  return {
    api,
    context,
    sweeps,
    listen: () => api.listen({ host: settings.HOST, port: settings.PORT }),
    async startJobs() {
      runner = await startJobRunner(context, sweeps);
    },
    startPreload() {
      preloadFeatures(context).catch((err) => log.warn({ err }, 'preload failed'));
    },
    async close() {
      await api.close();
      await runner?.stop();
      await pool.end();
    },
  };
}
