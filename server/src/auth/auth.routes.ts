import {
  codeCredentialsSchema,
  codeRequestSchema,
  signInMethodsSchema,
  socialCredentialsSchema,
} from '@varda/core/account/sign-in';
import { signedInSchema } from '@varda/core/account/user';
import type { Feature } from '../feature.ts';
import { getBearerToken } from '../http/access.ts';
import { expiredCountersSweep } from '../limits/limits.service.ts';
import { appleGrantsSweep } from './apple-grants.service.ts';
import { expiredCredentialsSweep, revokeSession } from './session.service.ts';
import { sendCode, signInWithCode, signInWithIdToken } from './sign-in.service.ts';

const config = { access: 'guest' } as const;
const response = { 200: signedInSchema };

export const auth: Feature = {
  routes(api, context) {
    api.get(
      '/auth/methods',
      { config, schema: { response: { 200: signInMethodsSchema } } },
      () => ({ social: context.socialVerifier.methods })
    );

    api.post(
      '/auth/code',
      { config, schema: { body: codeRequestSchema } },
      async ({ body, ip }, reply) => {
        await sendCode(context, body, ip);
        return reply.status(204).send();
      }
    );

    api.post(
      '/auth/email',
      { config, schema: { body: codeCredentialsSchema, response } },
      ({ body }) => signInWithCode(context, body)
    );

    api.post(
      '/auth/social',
      { config, schema: { body: socialCredentialsSchema, response } },
      ({ body }) => signInWithIdToken(context, body)
    );

    // Guest access makes sign-out idempotent: a retry with the revoked token also returns 204.
    api.post('/auth/sign-out', { config }, async (request, reply) => {
      await revokeSession(context, getBearerToken(request));
      return reply.status(204).send();
    });
  },
  sweeps: [expiredCredentialsSweep, expiredCountersSweep, appleGrantsSweep],
};
