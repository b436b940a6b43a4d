import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import { findStalledSweeps } from './health.service.ts';

const healthSchema = z.object({ status: z.enum(['ok', 'stalled']), stalled: z.array(z.string()) });

/**
 * Responds with 503 only without a database. A load balancer that removed the instance because of
 * a stalled sweep or a rate limit would block check-ins.
 */
export function addHealthRoute(api: Api, context: Context, sweeps: Sweep[]): void {
  let startedAt: Date;
  api.addHook('onReady', async () => {
    startedAt = context.clock.now();
  });

  api.get(
    '/health',
    { config: { access: 'guest', unlimited: true }, schema: { response: { 200: healthSchema } } },
    async () => {
      const stalled = await findStalledSweeps(context, sweeps, startedAt);
      return { status: stalled.length > 0 ? 'stalled' : 'ok', stalled } as const;
    }
  );
}
