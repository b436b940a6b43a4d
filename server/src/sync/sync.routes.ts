import {
  MAX_BATCH_BYTES,
  pageSchema,
  pullSchema,
  pushReplySchema,
  pushSchema,
} from '@varda/core/sync/protocol';
import type { Feature } from '../feature.ts';
import { createPushHandler } from './edits.service.ts';
import { syncHistorySweep, pullChanges } from './history.service.ts';

export const sync: Feature = {
  routes(api, context) {
    const pushEdits = createPushHandler(context);

    api.post(
      '/sync/edits',
      {
        config: { access: 'traveller' },
        bodyLimit: MAX_BATCH_BYTES,
        schema: { body: pushSchema, response: { 200: pushReplySchema } },
      },
      ({ userId, body }) => pushEdits(userId, body)
    );

    api.get(
      '/sync/changes',
      {
        config: { access: 'traveller' },
        schema: { querystring: pullSchema, response: { 200: pageSchema } },
      },
      ({ userId, query }) => pullChanges(context, userId, query)
    );
  },
  sweeps: [syncHistorySweep],
};
