import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@varda/core/clock';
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
import helmet from 'helmet';
import manifest from '../../package.json' with { type: 'json' };
import type { Context } from '../context.ts';
import { guardRoutes } from './access.ts';
import { drainOnClose } from './drain.ts';
import { sendErrorResponse, handleClientError } from './error-handler.ts';
import { notFound } from './refusal.ts';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_BODY_BYTES = 64 * 1024;
/** The time to receive one request. It allows for a photo upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** Built once. @fastify/helmet builds it for every request, which takes a tenth of a short one. */
const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });

/** Fastify with everything that all routes share, before any domain has added its own. */
export async function createApi(context: Context): Promise<Api> {
  const api = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    trustProxy: context.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
    clientErrorHandler: handleClientError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendErrorResponse);
  api.setNotFoundHandler(() => {
    throw notFound('route');
  });

  // Callers prove who they are with a bearer token, never a cookie, so any origin may ask.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  api.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done())
  );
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

  // Many HTTP clients send a content-type without a body, which Fastify would reject.
  api.addHook('onRequest', async ({ headers }) => {
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });

  drainOnClose(api);
  guardRoutes(api, context);
  api.get('/openapi.json', { config: { access: 'guest' } }, () => api.swagger());
  return api;
}
