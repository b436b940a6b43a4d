import { planRequestSchema, planSchema } from '@varda/core/planner/plan';
import type { Feature } from '../feature.ts';
import { createPlan } from './planner.service.ts';

export const planner: Feature = {
  routes(api, context) {
    api.post(
      '/ai/plan',
      {
        config: { access: 'owner' },
        schema: { body: planRequestSchema, response: { 200: planSchema } },
      },
      (request, reply) => {
        // Cancels pending model calls when the client disconnects or an error response is sent.
        const controller = new AbortController();
        reply.raw.once('close', () => controller.abort());
        return createPlan(context, request.userId, request.body, controller.signal);
      }
    );
  },
};
