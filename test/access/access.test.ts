import { subscribe } from 'node:diagnostics_channel';
import type { Access } from '@varda/server/http/access';
import type { Api } from '@varda/server/http/api';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import { createFixture } from './fixture.ts';
import { ROLES, type Role } from './route-case.ts';
import { ROUTE_CASES } from './route-cases.ts';
import { sendRequest } from './send-request.ts';

const PUBLIC_ROUTE_PATTERN =
  /^\w+ \/auth\/|^GET \/(health|openapi\.json|places|towns|roads|safety-articles|quakes|warnings|media)(\/|$)/;

/** The roles that each access rule must deny, by an error status or by omitting `privateText`. */
const DENIED_ROLES: Record<Access, Role[]> = {
  guest: [],
  traveller: ['guest'],
  friend: ['guest', 'stranger', 'pending'],
  owner: ['guest', 'stranger', 'pending', 'friend'],
};

const accessByRoute = new Map<string, Access>();

// Fastify publishes each new instance on this channel, before any route is registered.
subscribe('fastify.initialization', (message) => {
  (message as { fastify: Api }).fastify.addHook('onRoute', ({ method, url, config }) => {
    const isGenerated = method === 'HEAD' || method === 'OPTIONS';
    if (isGenerated || /^\/dev\b/.test(url)) return;
    accessByRoute.set(`${method} ${url}`, config?.access as Access);
  });
});

const server = await startTestServer();
afterAll(server.close);

const routes = [...accessByRoute.keys()];

test('ROUTE_CASES has exactly one entry for each registered route', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.toSorted());
});

test('only the documented public routes declare guest access', () => {
  const guestRoutes = routes.filter((route) => accessByRoute.get(route) === 'guest');
  expect(guestRoutes.filter((route) => !PUBLIC_ROUTE_PATTERN.test(route))).toEqual([]);
});

test('a guest gets 401 before the body is parsed', async () => {
  for (const route of routes.filter((key) => accessByRoute.get(key) !== 'guest')) {
    const [method, path] = route.split(' ');
    const body = method === 'GET' ? undefined : '{malformed';
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(server.url + path, { method, headers, body });
    expect.soft(response.status, route).toBe(401);
  }
});

test.for(Object.entries(ROUTE_CASES))('%s by role', async ([route, routeCase]) => {
  const { expected, prepare, visibleTo = ['owner'] } = routeCase;
  const [method, pattern] = route.split(' ');
  const fixture = await createFixture(server);
  const { path = pattern, body, privateText } = (await prepare?.(fixture)) ?? {};
  const deniedRoles = DENIED_ROLES[accessByRoute.get(route) as Access];

  for (const [index, role] of ROLES.entries()) {
    const token = role === 'guest' ? undefined : fixture[role].token;
    const { status, text } = await sendRequest(method, server.url + path, body, token);
    const hasAccess = privateText ? text.includes(privateText) : status < 400;

    expect.soft(status, `status for ${role}: ${text.slice(0, 200)}`).toBe(expected[index]);
    if (privateText) {
      expect.soft(hasAccess, `privateText for ${role}`).toBe(visibleTo.includes(role));
    }
    if (deniedRoles.includes(role)) {
      expect.soft(hasAccess, `declared access rule for ${role}`).toBe(false);
    }
  }
});
