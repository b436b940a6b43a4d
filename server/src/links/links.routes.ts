import { parseInviteCode } from '@varda/core/community/invite-code';
import { languageSchema } from '@varda/core/language';
import { placeParamsSchema } from '@varda/core/places/place';
import { z } from 'zod';
import type { Feature } from '../feature.ts';
import { notFound } from '../http/refusal.ts';
import { getPlace } from '../places/places.service.ts';
import { renderInvitePage, renderPlacePage } from './landing-page.ts';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';
const config = { access: 'guest' } as const;
// A messaging app can append punctuation to the link, which must not break it.
const querystring = z.object({ lang: languageSchema.catch('en') });

/** The landing pages of links that are shared outside the app. */
export const links: Feature = {
  routes(api, context) {
    api.get(
      '/places/:id/open',
      { config, schema: { params: placeParamsSchema, querystring } },
      async ({ params, query }, reply) => {
        const place = await getPlace(context, params.id);
        return reply.type(HTML_CONTENT_TYPE).send(renderPlacePage(place, query.lang));
      }
    );

    api.get(
      '/auth/invite/:code',
      { config, schema: { params: z.object({ code: z.string() }), querystring } },
      async ({ params, query }, reply) => {
        const code = parseInviteCode(params.code);
        if (!code) throw notFound('invite code');
        return reply.type(HTML_CONTENT_TYPE).send(renderInvitePage(code, query.lang));
      }
    );
  },
};
