import { Logger, parseCronItems, run, runMigrations, type Runner } from 'graphile-worker';
import type { Context } from '../context.ts';
import { runSweep, type Sweep } from './sweeps.ts';

const CONCURRENT_SWEEPS = 4;

function runnerLog({ log }: Context): Logger {
  return new Logger(() => (level, message) => {
    log[String(level) === 'error' ? 'warn' : 'debug']({ source: 'jobs' }, message);
  });
}

export function migrateJobs(context: Context): Promise<void> {
  return runMigrations({ pgPool: context.pool, logger: runnerLog(context) });
}

async function runAsJob(context: Context, sweep: Sweep): Promise<void> {
  try {
    await runSweep(context, sweep);
  } catch (err) {
    context.log.error({ err, sweep: sweep.name }, 'sweep failed');
    // The runner stores and prints what a job throws, and a query's error lists its parameters.
    throw new Error(`${sweep.name} failed`);
  }
}

export function startJobRunner(context: Context, sweeps: Sweep[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    logger: runnerLog(context),
    concurrency: CONCURRENT_SWEEPS,
    pollInterval: 1000,
    noHandleSignals: true,
    taskList: Object.fromEntries(sweeps.map((each) => [each.name, () => runAsJob(context, each)])),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, everyMinutes }) => ({
        task: name,
        match: `*/${everyMinutes} * * * *`,
        options: { maxAttempts: 1, backfillPeriod: 0, jobKey: name },
      }))
    ),
  });
}
