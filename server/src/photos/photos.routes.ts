import { idParamsSchema, idSchema } from '@varda/core/fields';
import {
  MAX_PLACES_PER_BATCH,
  photoBatchSchema,
  photosPageSchema,
  userPhotoSchema,
} from '@varda/core/media/user-photo';
import { placeIdSchema, placeParamsSchema } from '@varda/core/places/place';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { pageQuerySchema } from '../http/pagination.ts';
import { addPhoto, deletePhoto, listFirstPages, listPlacePhotos } from './photos.service.ts';

const batchQuerySchema = z.object({
  placeIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(placeIdSchema).max(MAX_PLACES_PER_BATCH)),
});

export const photos: Feature = {
  routes(api, context) {
    api.get(
      '/places/:id/photos',
      {
        config: { access: 'guest' },
        schema: {
          params: placeParamsSchema,
          querystring: pageQuerySchema,
          response: { 200: photosPageSchema },
        },
      },
      ({ userId, params, query }) => listPlacePhotos(context, userId, params.id, query.cursor)
    );

    api.get(
      '/photos',
      {
        config: { access: 'traveller' },
        schema: { querystring: batchQuerySchema, response: { 200: photoBatchSchema } },
      },
      async ({ userId, query }) => ({
        pages: await listFirstPages(context, userId, query.placeIds),
      })
    );

    api.post(
      '/photos',
      {
        config: { access: 'owner' },
        schema: {
          body: z.object({ placeId: placeIdSchema, mediaId: idSchema }),
          response: { 200: userPhotoSchema },
        },
      },
      ({ userId, body }) => addPhoto(context, { ...body, userId })
    );

    api.delete(
      '/photos/:id',
      { config: { access: 'owner' }, schema: { params: idParamsSchema } },
      async ({ userId, params }, reply) => {
        await deletePhoto(context, userId, params.id);
        return reply.status(204).send();
      }
    );
  },
};
