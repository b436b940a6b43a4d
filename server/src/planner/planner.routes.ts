import { planRequestSchema, planSchema } from '@varda/core/planner/plan';
import type { Feature } from '../feature.ts';
import { createCloseSignal } from '../http/close-signal.ts';
import { createPlan, preloadPlanner } from './planner.service.ts';

export const planner: Feature = {
  routes(api, context) {
    api.post(
      '/ai/plan',
      {
        config: { access: 'owner' },
        schema: { body: planRequestSchema, response: { 200: planSchema } },
      },
      ({ userId, body }, reply) => createPlan(context, userId, body, createCloseSignal(reply))
    );
  },
  preload: preloadPlanner,
};
