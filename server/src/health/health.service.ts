import { MINUTE_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { lastSweepRuns } from '../jobs/jobs.repo.ts';
import type { Sweep } from '../jobs/sweeps.ts';

const MAX_MISSED_INTERVALS = 3;

/** Returns the names of the sweeps that no instance has completed for three intervals. */
export async function findStalledSweeps(
  { db, clock, log }: Context,
  sweeps: Sweep[],
  startedAt: Date
): Promise<string[]> {
  const lastRuns = await lastSweepRuns(db).catch((err) => {
    log.error({ err }, 'health check failed');
    throw new Refusal(503, 'database_unavailable', 'PostgreSQL is not reachable');
  });
  const nowMs = clock.now().getTime();
  return sweeps
    .filter(({ name, everyMinutes }) => {
      const lastRunMs = (lastRuns.get(name) ?? startedAt).getTime();
      return nowMs - lastRunMs > MAX_MISSED_INTERVALS * everyMinutes * MINUTE_MS;
    })
    .map(({ name }) => name);
}
