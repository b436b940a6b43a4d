import { positionReportSchema } from '@varda/core/position/fix';
import type { Feature } from '../feature.ts';
import { expiredFixesSweep, recordFix } from './position.service.ts';

export const position: Feature = {
  routes(api, context) {
    api.post(
      '/me/position',
      // A fix can be an arrival, so the request limit must not reject it.
      { config: { access: 'traveller', unlimited: true }, schema: { body: positionReportSchema } },
      async ({ userId, body }, reply) => {
        await recordFix(context, userId, body);
        return reply.status(204).send();
      }
    );
  },
  sweeps: [expiredFixesSweep],
};
