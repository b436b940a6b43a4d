import { MINUTE_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { wakeSweep, type Sweep } from '../jobs/sweeps.ts';
import { findImportRow } from './imports.repo.ts';
import type { ImportRow } from './imports.tables.ts';

interface ImportSweepOptions extends Pick<Sweep, 'name' | 'everyMinutes'> {
  listDueIds(db: Db, now: Date): Promise<string[]>;
  /** Must leave the row no longer due. */
  processRow(context: Context, row: ImportRow): Promise<void>;
}

/**
 * Creates a sweep that processes due imports one at a time. With a backlog it ends after one
 * interval and wakes itself, so that /health does not report it as stalled.
 */
export function createImportSweep(options: ImportSweepOptions): Sweep {
  const { name, everyMinutes, listDueIds, processRow } = options;
  return {
    name,
    everyMinutes,
    async run(context, now) {
      const { db, clock } = context;
      const deadline = new Date(now.getTime() + everyMinutes * MINUTE_MS);
      for (;;) {
        const ids = await listDueIds(db, clock.now());
        if (ids.length === 0) return;
        for (const id of ids) {
          if (clock.now() > deadline) return wakeSweep(db, name);
          const row = await findImportRow(db, id);
          if (row) await processRow(context, row);
        }
      }
    },
  };
}
