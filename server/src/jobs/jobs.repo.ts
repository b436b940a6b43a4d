import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect.ts';
import { sweepRuns } from './jobs.tables.ts';

export async function recordSweepRun(db: Db, name: string, succeededAt: Date): Promise<void> {
  await db
    .insert(sweepRuns)
    .values({ name, succeededAt })
    .onConflictDoUpdate({ target: sweepRuns.name, set: { succeededAt } });
}

export async function lastSweepRuns(db: Db): Promise<Map<string, Date>> {
  const rows = await db.select().from(sweepRuns);
  return new Map(rows.map((row) => [row.name, row.succeededAt]));
}

/** Waiting jobs with the same key merge into one. */
export async function addJob(db: Db, task: string, key: string, runAt: Date): Promise<void> {
  await db.execute(sql`select from graphile_worker.add_job(${task}::text,
    run_at => ${runAt}::timestamptz, job_key => ${key}::text, job_key_mode => 'preserve_run_at',
    max_attempts => 3)`);
}

/** The runner keeps a job that has used all its attempts. This call skips running jobs. */
export async function deleteExhaustedJobs(db: Db): Promise<void> {
  await db.execute(sql`select from graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where attempts >= max_attempts))`);
}
