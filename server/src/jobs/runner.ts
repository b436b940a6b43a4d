import {
  Logger as RunnerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context.ts';
import type { Logger } from '../log.ts';
import { runSweep, wakeSweep, type Sweep } from './sweeps.ts';

/** Limits the run rate when deadlines are close together, or when a due row stays locked. */
const MIN_NEXT_RUN_DELAY_MS = 250;

/**
 * A frequent sweep can wait minutes for another server, so there is one worker for each and an
 * alarm always finds a free one. The remaining sweeps are short deletions and share one more.
 */
function calculateWorkerCount(sweeps: Sweep[]): number {
  return sweeps.filter((sweep) => sweep.everyMinutes < 30).length + 1;
}

function createRunnerLogger(log: Logger): RunnerLogger {
  return new RunnerLogger(() => (level, message) => {
    log[String(level) === 'error' ? 'warn' : 'debug']({ source: 'jobs' }, message);
  });
}

export function migrateJobs(pool: Pool, log: Logger): Promise<void> {
  return runMigrations({ pgPool: pool, logger: createRunnerLogger(log) });
}

function startWakeTimer({ db, pool, log }: Context, sweep: Sweep, delayMs: number): NodeJS.Timeout {
  function handleTimeout(): void {
    if (pool.ending) return;
    wakeSweep(db, sweep.name).catch((err) =>
      log.warn({ err, sweep: sweep.name }, 'waking a sweep failed')
    );
  }
  return setTimeout(handleTimeout, Math.max(MIN_NEXT_RUN_DELAY_MS, delayMs)).unref();
}

/** A sweep occupies at most one worker: a trigger that finds it running requests another run. */
function createTask(context: Context, sweep: Sweep): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;
  let wakeTimer: NodeJS.Timeout | undefined;

  return async () => {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        clearTimeout(wakeTimer);
        const { nextRunDelayMs } = await runSweep(context, sweep);
        if (nextRunDelayMs !== undefined)
          wakeTimer = startWakeTimer(context, sweep, nextRunDelayMs);
      }
    } catch (err) {
      context.log.error({ err, sweep: sweep.name }, 'sweep failed');
      // The runner stores and prints what a job throws, and a query's error lists its parameters.
      throw new Error(`${sweep.name} failed`);
    } finally {
      isRunning = false;
    }
  };
}

async function wakeSweeps({ db }: Context, sweeps: Sweep[]): Promise<void> {
  for (const sweep of sweeps) await wakeSweep(db, sweep.name);
}

/** The runner caches the result of its first query, so it never recovers if that one fails. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

/** A database outage can lose triggers, and cron takes up to two minutes to resume after one. */
function wakeAfterOutages(context: Context, { events }: Runner, sweeps: Sweep[]): void {
  let hasFailedPoll = false;
  events.on('worker:getJob:error', () => {
    hasFailedPoll = true;
  });
  events.on('worker:getJob:empty', () => {
    if (!hasFailedPoll) return;
    hasFailedPoll = false;
    wakeSweeps(context, sweeps).catch((err) => {
      hasFailedPoll = true;
      context.log.warn({ err }, 'waking sweeps after a database outage failed');
    });
  });
}

/** Runs each sweep once at startup, then every `everyMinutes` and on each `wakeSweep` call. */
export async function startJobRunner(context: Context, sweeps: Sweep[]): Promise<Runner> {
  await wakeSweeps(context, sweeps);

  const runner = await run({
    pgPool: context.pool,
    logger: createRunnerLogger(context.log),
    concurrency: calculateWorkerCount(sweeps),
    pollInterval: 1000,
    noHandleSignals: true,
    taskList: Object.fromEntries(sweeps.map((sweep) => [sweep.name, createTask(context, sweep)])),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, everyMinutes }) => ({
        task: name,
        match: `*/${everyMinutes} * * * *`,
        options: { maxAttempts: 1, backfillPeriod: 0, jobKey: name },
      }))
    ),
  });
  await waitForFirstPoll(runner);
  const urgentSweeps = sweeps.filter((sweep) => sweep.everyMinutes === 1);
  wakeAfterOutages(context, runner, urgentSweeps);
  return runner;
}
