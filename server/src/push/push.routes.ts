import { instantSchema } from '@varda/core/fields';
import { pushBatchSchema } from '@varda/core/push/message';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { getBearerToken } from '../http/access.ts';
import { outboxSweep } from '../mail/outbox.service.ts';
import { createEventStream } from './event-stream.ts';
import { expiredPushesSweep, replayPushes } from './push.service.ts';
import { createStreamHub } from './stream-hub.ts';

const querystring = z.object({ since: instantSchema.optional() });

export const push: Feature = {
  routes(api, context) {
    const hub = createStreamHub(context);
    api.addHook('preClose', hub.close);

    api.get(
      '/pushes',
      {
        config: { access: 'traveller' },
        schema: { querystring, response: { 200: pushBatchSchema } },
      },
      ({ userId, query }) => replayPushes(context, userId, query.since)
    );

    api.get(
      '/pushes/stream',
      {
        config: { access: 'traveller' },
        exposeHeadRoute: false,
        schema: { querystring, description: 'Server-sent events, each shaped like GET /pushes.' },
      },
      async (request, reply) => {
        const { userId, query } = request;
        const stream = createEventStream(reply);
        await hub.subscribe({ userId, token: getBearerToken(request), stream }, query.since);
      }
    );
  },
  sweeps: [outboxSweep, expiredPushesSweep],
};
