import { idParamsSchema, idSchema } from '@varda/core/fields';
import {
  identificationSchema,
  identificationsPageSchema,
} from '@varda/core/identify/identification';
import { languageSchema } from '@varda/core/language';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { createCloseSignal } from '../http/close-signal.ts';
import { pageQuerySchema } from '../http/pagination.ts';
import { Refusal } from '../http/refusal.ts';
import { readImageUpload, sendJpeg } from '../media/image-http.ts';
import { identifyImage } from './identify.service.ts';
import * as journal from './journal.service.ts';

const identifyFieldsSchema = z.object({
  id: idSchema.optional(),
  language: languageSchema.optional(),
});

export const identify: Feature = {
  routes(api, context) {
    api.post(
      '/ai/identify',
      {
        config: { access: 'traveller' },
        schema: {
          description: 'Multipart fields: `file`, and optionally `language` and `id` (a UUID).',
          response: { 200: identificationSchema },
        },
      },
      async (request, reply) => {
        const signal = createCloseSignal(reply);

        const { bytes, fields } = await readImageUpload(request);
        const { data, error } = identifyFieldsSchema.safeParse(fields);
        if (error) throw new Refusal(400, 'invalid', z.prettifyError(error));
        const { userId } = request;
        return identifyImage(context, { ...data, userId, bytes, signal });
      }
    );

    api.get(
      '/identifications',
      {
        config: { access: 'traveller' },
        schema: { querystring: pageQuerySchema, response: { 200: identificationsPageSchema } },
      },
      ({ userId, query }) => journal.listIdentifications(context, userId, query.cursor)
    );

    api.get(
      '/identifications/:id/image',
      { config: { access: 'owner' }, schema: { params: idParamsSchema } },
      async ({ userId, params }, reply) =>
        sendJpeg(
          reply,
          await journal.readIdentificationImage(context, userId, params.id),
          'no-store'
        )
    );

    api.post(
      '/identifications/:id/save',
      {
        config: { access: 'owner' },
        schema: { params: idParamsSchema, response: { 200: identificationSchema } },
      },
      ({ userId, params }) => journal.saveIdentification(context, userId, params.id)
    );

    api.delete(
      '/identifications/:id',
      { config: { access: 'owner' }, schema: { params: idParamsSchema } },
      async ({ userId, params }, reply) => {
        await journal.deleteIdentification(context, userId, params.id);
        return reply.status(204).send();
      }
    );
  },
};
