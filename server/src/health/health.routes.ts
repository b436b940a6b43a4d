import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { stalledSweeps } from './health.service.ts';

const healthSchema = z.object({ status: z.enum(['ok', 'stalled']), stalled: z.array(z.string()) });

/** A stalled sweep still answers 200: a balancer that dropped us for it would block check-ins. */
export function addHealthRoute(api: Api, context: Context, sweeps: Sweep[]): void {
  let startedAt: Date;
  api.addHook('onReady', async () => {
    startedAt = context.clock.now();
  });

  api.get(
    '/health',
    { config: { access: 'guest' }, schema: { response: { 200: healthSchema } } },
    async () => {
      const stalled = await stalledSweeps(context, sweeps, startedAt);
      return { status: stalled.length > 0 ? 'stalled' : 'ok', stalled } as const;
    }
  );
}
