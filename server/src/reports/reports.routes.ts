import { idSchema } from '@varda/core/fields';
import { placeIdSchema } from '@varda/core/places/place';
import { reportSchema } from '@varda/core/reports/report';
import type { Feature } from '../feature.ts';
import { reportComment, reportPhoto } from './reports.service.ts';

export const reports: Feature = {
  routes(api, context) {
    api.post(
      '/reports/photos',
      {
        config: { access: 'traveller' },
        schema: { body: reportSchema.extend({ photoId: idSchema }) },
      },
      async ({ userId, body }, reply) => {
        await reportPhoto(context, { ...body, reporterId: userId });
        return reply.status(204).send();
      }
    );

    api.post(
      '/reports/comments',
      {
        config: { access: 'traveller' },
        schema: { body: reportSchema.extend({ authorId: idSchema, placeId: placeIdSchema }) },
      },
      async ({ userId, body }, reply) => {
        await reportComment(context, { ...body, reporterId: userId });
        return reply.status(204).send();
      }
    );
  },
};
