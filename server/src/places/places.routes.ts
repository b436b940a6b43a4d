import { TOWNS } from '@varda/content/towns';
import { placeChangesQuerySchema, placeChangesPageSchema } from '@varda/core/places/changes';
import { placeParamsSchema, placeSchema, townSchema } from '@varda/core/places/place';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { readPlaceChanges } from './place-changes.service.ts';
import { getPlace, loadCatalogue, serializePlaces } from './places.service.ts';

export const places: Feature = {
  async routes(api, context) {
    await loadCatalogue(context);

    api.get<{ Reply: Buffer }>(
      '/places',
      {
        config: { access: 'guest' },
        schema: { response: { 200: z.object({ places: z.array(placeSchema) }) } },
      },
      async (_request, reply) =>
        reply.type('application/json; charset=utf-8').send(await serializePlaces(context))
    );

    api.get(
      '/places/changes',
      {
        config: { access: 'guest' },
        schema: { querystring: placeChangesQuerySchema, response: { 200: placeChangesPageSchema } },
      },
      (request) => readPlaceChanges(context, request.query)
    );

    api.get(
      '/places/:id',
      {
        config: { access: 'guest' },
        schema: { params: placeParamsSchema, response: { 200: placeSchema } },
      },
      (request) => getPlace(context, request.params.id)
    );

    api.get(
      '/towns',
      {
        config: { access: 'guest' },
        schema: { response: { 200: z.object({ towns: z.array(townSchema) }) } },
      },
      () => ({ towns: TOWNS })
    );
  },
};
