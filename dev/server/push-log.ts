import { idSchema } from '@varda/core/fields';
import type { Server } from '@varda/server/create-server';
import { findUserPushes } from '@varda/server/push/push.repo';
import { toPushMessage } from '@varda/server/push/render-push';
import { z } from 'zod';
import { OPEN } from './stand-in.ts';

const querystring = z.object({ userId: idSchema });

/** Lists a user's stored pushes, oldest first, including expired ones. */
export function addPushLog({ api, context }: Server): void {
  api.get('/dev/pushes', { ...OPEN, schema: { querystring } }, async ({ query }) => {
    const rows = await findUserPushes(context.db, query.userId);
    return { pushes: rows.map(toPushMessage) };
  });
}
