import { Logger, parseCronItems, run, runMigrations, type Runner } from 'graphile-worker';
import type { Context } from '../context.ts';
import { runSweep, wakeSweep, type Sweep } from './sweeps.ts';

/** More than there are sweeps that wait on other servers, so those can't hold up an alarm. */
const CONCURRENT_SWEEPS = 6;

function runnerLog({ log }: Context): Logger {
  return new Logger(() => (level, message) => {
    log[String(level) === 'error' ? 'warn' : 'debug']({ source: 'jobs' }, message);
  });
}

export function migrateJobs(context: Context): Promise<void> {
  return runMigrations({ pgPool: context.pool, logger: runnerLog(context) });
}

/** A sweep takes one worker at most: a trigger that finds it running asks for another round. */
function taskOf(context: Context, sweep: Sweep): () => Promise<void> {
  let running = false;
  let wanted = false;

  return async () => {
    wanted = true;
    if (running) return;
    running = true;
    try {
      while (wanted) {
        wanted = false;
        await runSweep(context, sweep);
      }
    } catch (err) {
      context.log.error({ err, sweep: sweep.name }, 'sweep failed');
      // The runner stores and prints what a job throws, and a query's error lists its parameters.
      throw new Error(`${sweep.name} failed`);
    } finally {
      running = false;
    }
  };
}

/** Runs each sweep once at startup, then every `everyMinutes` and on each `wakeSweep` call. */
export async function startJobRunner(context: Context, sweeps: Sweep[]): Promise<Runner> {
  for (const sweep of sweeps) await wakeSweep(context.db, sweep.name);

  return run({
    pgPool: context.pool,
    logger: runnerLog(context),
    concurrency: CONCURRENT_SWEEPS,
    pollInterval: 1000,
    noHandleSignals: true,
    taskList: Object.fromEntries(sweeps.map((sweep) => [sweep.name, taskOf(context, sweep)])),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, everyMinutes }) => ({
        task: name,
        match: `*/${everyMinutes} * * * *`,
        options: { maxAttempts: 1, backfillPeriod: 0, jobKey: name },
      }))
    ),
  });
}
