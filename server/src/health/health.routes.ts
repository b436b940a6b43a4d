import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { lastSweepRuns } from '../jobs/jobs.repo.ts';

export const health: Feature = {
  routes(api, context) {
    api.get(
      '/health',
      {
        config: { access: 'guest' },
        schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
      },
      async () => {
        await lastSweepRuns(context.db);
        return { status: 'ok' as const };
      }
    );
  },
};
