import { clampFixTime, FIX_RETENTION_MS, type PositionReport } from '@varda/core/position/fix';
import type { Context } from '../context.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { applyFixToOpenTrip } from '../tracking/check-in.service.ts';
import { clearFixesBefore, updateLastFix } from './position.repo.ts';

export async function recordFix(
  context: Context,
  userId: string,
  report: PositionReport
): Promise<void> {
  const now = context.clock.now();
  const fix = clampFixTime(report, now);
  if (now.getTime() - Date.parse(fix.fixAt) > FIX_RETENTION_MS) return;
  await updateLastFix(context.db, userId, { ...fix, forSharing: report.forSharing });
  if (report.forTracking) await applyFixToOpenTrip(context, userId, fix);
}

export const expiredFixesSweep: Sweep = {
  name: 'delete_expired_fixes',
  everyMinutes: 30,
  run: ({ db }, now) => clearFixesBefore(db, new Date(now.getTime() - FIX_RETENTION_MS)),
};
