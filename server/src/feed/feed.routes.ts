import {
  feedPageSchema,
  feedScopeSchema,
  readMarksSchema,
  unreadCountSchema,
} from '@varda/core/community/feed';
import { placeShareSchema, shareRequestSchema } from '@varda/core/community/share';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { feedCursorSchema } from './feed-cursor.ts';
import {
  expiredReadMarksSweep,
  getFeedPage,
  getUnreadCount,
  markItemsRead,
} from './feed.service.ts';
import { sharePlace } from './shares.service.ts';

const querystring = z.object({
  scope: feedScopeSchema.default('friends'),
  cursor: feedCursorSchema.optional(),
});

export const feed: Feature = {
  routes(api, context) {
    api.post(
      '/shares',
      {
        config: { access: 'friend' },
        schema: { body: shareRequestSchema, response: { 200: placeShareSchema } },
      },
      ({ userId, body }) => sharePlace(context, userId, body)
    );

    api.get(
      '/feed',
      {
        config: { access: 'traveller' },
        schema: { querystring, response: { 200: feedPageSchema } },
      },
      ({ userId, query }) => getFeedPage(context, userId, query)
    );

    api.get(
      '/feed/unread',
      { config: { access: 'traveller' }, schema: { response: { 200: unreadCountSchema } } },
      async ({ userId }) => ({ unreadCount: await getUnreadCount(context, userId) })
    );

    api.post(
      '/feed/read',
      {
        config: { access: 'traveller' },
        schema: { body: readMarksSchema, response: { 200: unreadCountSchema } },
      },
      async ({ userId, body }) => {
        await markItemsRead(context, userId, body);
        return { unreadCount: await getUnreadCount(context, userId) };
      }
    );
  },
  sweeps: [expiredReadMarksSweep],
};
