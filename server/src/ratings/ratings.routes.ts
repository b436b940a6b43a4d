import { placeParamsSchema } from '@varda/core/places/place';
import { ratingsPageSchema } from '@varda/core/ratings/rating';
import type { Feature } from '../feature.ts';
import { pageQuerySchema } from '../http/pagination.ts';
import { listPlaceRatings } from './ratings.service.ts';

/** Ratings are written through sync, so this domain only reads. */
export const ratings: Feature = {
  routes(api, context) {
    api.get(
      '/places/:id/ratings',
      {
        config: { access: 'guest' },
        schema: {
          params: placeParamsSchema,
          querystring: pageQuerySchema,
          response: { 200: ratingsPageSchema },
        },
      },
      ({ userId, params, query }) => listPlaceRatings(context, userId, params.id, query.cursor)
    );
  },
};
