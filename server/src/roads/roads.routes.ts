import { errorReplySchema } from '@varda/core/errors';
import { routeRequestSchema, routeSchema } from '@varda/core/roads/route';
import type { Feature } from '../feature.ts';
import { findRoute, loadRoadsDocument, loadRouter } from './roads.service.ts';

export const roads: Feature = {
  routes(api, context) {
    api.post(
      '/route',
      {
        config: { access: 'traveller' },
        schema: { body: routeRequestSchema, response: { 200: routeSchema, 422: errorReplySchema } },
      },
      (request) => findRoute(context, request.body)
    );

    api.get('/roads', { config: { access: 'guest' } }, async (request, reply) => {
      const { json, etag } = await loadRoadsDocument();
      reply.header('etag', etag).header('cache-control', 'public, no-cache');
      if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();
      return reply.type('application/json').send(json);
    });
  },
  preload: loadRouter,
};
