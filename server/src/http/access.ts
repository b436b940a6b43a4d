import type { FastifyRequest } from 'fastify';
import { resolveUserId } from '../auth/session.service.ts';
import type { Context } from '../context.ts';
import { createRateLimitError } from '../limits/limits.service.ts';
import { getNetworkPrefix } from '../limits/network-prefix.ts';
import { createRequestLimiter } from '../limits/request-limiter.ts';
import type { Api } from './api.ts';
import { Refusal } from './refusal.ts';

/**
 * Who may call a route. All but `guest` need a session. The narrower rules say whose records the
 * route touches: its service enforces that, and the access test checks it.
 */
export type Access = 'guest' | 'traveller' | 'friend' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Exempts the route from REQUESTS_PER_MINUTE. A 429 on a check-in would cause a false alarm. */
    unlimited?: boolean;
  }
  interface FastifyRequest {
    /** The authenticated user. On a guest route, the empty string if there is no valid token. */
    userId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function guardRoutes(api: Api, context: Context): void {
  const limiter = createRequestLimiter(context);
  api.decorateRequest('userId', '');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} declares no access rule`);
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access, unlimited } = request.routeOptions.config;
    const userId = await resolveUserId(context, getBearerToken(request));

    if (!unlimited) {
      const retryAfterSeconds = await limiter.countRequest(userId ?? getNetworkPrefix(request.ip));
      if (retryAfterSeconds > 0) {
        reply.header('retry-after', retryAfterSeconds);
        throw createRateLimitError(limiter.limit);
      }
    }

    const isPublic = request.is404 || access === 'guest';
    if (!userId && !isPublic) {
      throw new Refusal(401, 'signed_out', 'bearer token is missing, invalid or expired');
    }
    // Keeps private responses out of the phone's HTTP disk cache, which outlives the account.
    if (!isPublic) reply.header('cache-control', 'no-store');
    request.userId = userId ?? '';
  });
}
