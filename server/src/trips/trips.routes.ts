import { idParamsSchema } from '@varda/core/fields';
import { tripSchema } from '@varda/core/trips/trip';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { getTripJson, listTrips, tripWithItemsSchema } from './trips.service.ts';

/** Read-only: trips and plan items are written through sync. */
export const trips: Feature = {
  routes(api, context) {
    api.get(
      '/trips',
      {
        config: { access: 'traveller' },
        schema: { response: { 200: z.object({ trips: z.array(tripSchema) }) } },
      },
      async ({ userId }) => ({ trips: await listTrips(context, userId) })
    );

    api.get(
      '/trips/:id',
      {
        config: { access: 'owner' },
        schema: { params: idParamsSchema, response: { 200: tripWithItemsSchema as z.ZodType } },
      },
      // Fastify sends a string unserialized, so the response schema only documents the route.
      async ({ userId, params }, reply) =>
        reply.type('application/json').send(await getTripJson(context, userId, params.id))
    );
  },
};
