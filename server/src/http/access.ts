import { userIdOfToken } from '../auth/session.service.ts';
import type { Context } from '../context.ts';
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
  }
  interface FastifyRequest {
    /** The signed-in caller. Not set on routes for guests. */
    userId: string;
  }
}

export function guardRoutes(api: Api, context: Context): void {
  api.decorateRequest('userId', '');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} declares no access rule`);
  });

  api.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.access === 'guest') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const userId = token && (await userIdOfToken(context, token));
    if (!userId) throw new Refusal(401, 'signed_out', 'Sign in to do this.');
    request.userId = userId;
  });
}
