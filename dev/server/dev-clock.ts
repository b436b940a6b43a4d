import { MINUTE_MS, type Clock } from '@varda/core/clock';
import type { Context } from '@varda/server/context';
import { runLockSession } from '@varda/server/db/connect';
import { runSweepInSession, type Sweep } from '@varda/server/jobs/sweeps';
import { z } from 'zod';
import { readDevValue, writeDevValue } from './dev-values.ts';
import { OPEN, type StandIn } from './stand-in.ts';

const KEY = 'clock-offset';
const FOLLOW_MS = 500;
const advanceSchema = z.object({ advanceMinutes: z.number().min(0).max(2_000_000) });

/** Shares one lock session, because opening a connection takes longer than most sweeps. */
function runAllSweeps(context: Context, sweeps: Sweep[]): Promise<void> {
  return runLockSession(context.pool, async (session) => {
    for (const sweep of sweeps) {
      await runSweepInSession(context, sweep, session).catch((err) =>
        context.log.error({ err, sweep: sweep.name }, 'sweep failed')
      );
    }
  });
}

/** The real time plus an offset, which all instances on one database share. */
export function createDevClock(): StandIn<Clock> {
  let offsetMs = 0;
  const now = (): Date => new Date(Date.now() + offsetMs);

  return {
    service: { now },
    async attach({ api, context, sweeps }) {
      async function follow(): Promise<void> {
        const stored = await readDevValue<number>(context, KEY);
        offsetMs = Math.max(offsetMs, stored ?? 0);
      }
      await follow();
      const timer = setInterval(
        () => follow().catch((err) => context.log.debug({ err })),
        FOLLOW_MS
      );
      api.addHook('onClose', async () => clearInterval(timer));

      api.get('/dev/clock', OPEN, () => ({ now: now(), offsetMs }));

      api.post('/dev/clock', { ...OPEN, schema: { body: advanceSchema } }, async ({ body }) => {
        await follow();
        offsetMs += Math.round(body.advanceMinutes * MINUTE_MS);
        await writeDevValue(context, KEY, offsetMs);
        await runAllSweeps(context, sweeps);
        return { now: now(), offsetMs };
      });
    },
  };
}
