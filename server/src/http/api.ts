import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Context } from '../context.ts';
import { guardRoutes } from './access.ts';
import { sendErrorResponse } from './error-handler.ts';
import { notFound } from './refusal.ts';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_BODY_BYTES = 64 * 1024;

/** Fastify with everything that all routes share, before any domain has added its own. */
export async function createApi(context: Context): Promise<Api> {
  const api = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    trustProxy: context.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendErrorResponse);
  api.setNotFoundHandler(() => {
    throw notFound('route');
  });

  // Callers prove who they are with a bearer token, never a cookie, so any origin may ask.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await api.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await api.register(multipart);
  await api.register(swagger, {
    openapi: {
      info: { title: 'Varða API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const { schema, url } = jsonSchemaTransform(route);
      const security = route.route.config?.access === 'guest' ? [] : [{ session: [] }];
      return { schema: { ...schema, security }, url };
    },
  });

  guardRoutes(api, context);
  api.get('/openapi.json', { config: { access: 'guest' } }, () => api.swagger());
  return api;
}
