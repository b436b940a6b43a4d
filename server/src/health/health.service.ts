import { MINUTE_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import { lastSweepRuns } from '../jobs/jobs.repo.ts';
import type { Sweep } from '../jobs/sweeps.ts';

const MISSED_TURNS = 3;

/** The sweeps that no instance has finished for three turns. */
export async function stalledSweeps(
  { db, clock }: Context,
  sweeps: Sweep[],
  startedAt: Date
): Promise<string[]> {
  const runs = await lastSweepRuns(db);
  const now = clock.now().getTime();
  return sweeps
    .filter(({ name, everyMinutes }) => {
      const last = (runs.get(name) ?? startedAt).getTime();
      return now - last > MISSED_TURNS * everyMinutes * MINUTE_MS;
    })
    .map(({ name }) => name);
}
