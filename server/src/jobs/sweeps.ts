import { SECOND_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import { runLockSession, type Db, type LockSession } from '../db/connect.ts';
import { addJob, deleteExhaustedJobs, recordSweepRun } from './jobs.repo.ts';

export interface SweepResult {
  /**
   * Starts a timer on this instance for the next run, because a `wakeSweep` trigger fires up to
   * two seconds late. The timer ends with the process, so the sweep must store that trigger too.
   */
  nextRunDelayMs?: number;
}

/**
 * Due work: it reads stored deadlines and does whatever is due at `now`. Running it twice or late
 * is harmless, so the job runner only has to trigger it.
 */
export interface Sweep {
  /** In snake_case. */
  name: string;
  everyMinutes: 1 | 5 | 10 | 30;
  run(context: Context, now: Date): Promise<SweepResult | void>;
}

export async function runSweepInSession(
  context: Context,
  sweep: Sweep,
  session: LockSession
): Promise<SweepResult> {
  await session.acquireLock(`sweep:${sweep.name}`);
  const now = context.clock.now();
  const result = await sweep.run(context, now);
  await recordSweepRun(context.db, sweep.name, now);
  return result ?? {};
}

export function runSweep(context: Context, sweep: Sweep): Promise<SweepResult> {
  return runLockSession(context.pool, (session) => runSweepInSession(context, sweep, session));
}

/**
 * Triggers a sweep after `delayMs`, ahead of its regular turn. Given a transaction, the trigger
 * commits or rolls back with it. Triggers for the same second merge.
 */
export function wakeSweep(db: Db, name: string, delayMs = 0): Promise<void> {
  if (delayMs <= 0) return addJob(db, name, name, new Date());
  const second = Math.ceil((Date.now() + delayMs) / SECOND_MS);
  return addJob(db, name, `${name}:${second}`, new Date(second * SECOND_MS));
}

export const exhaustedJobsSweep: Sweep = {
  name: 'delete_exhausted_jobs',
  everyMinutes: 30,
  run: ({ db }) => deleteExhaustedJobs(db),
};
