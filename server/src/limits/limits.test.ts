import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { createApi, type Api } from '../http/api.ts';
import { enforceRateLimit } from './limits.service.ts';
import { getNetworkPrefix } from './network-prefix.ts';

// Requests are injected in-process, so the documentation addresses below open no socket.

const MAX_REQUESTS = 10;
const PROXY_IP = '192.0.2.1';
const server = await startTestServer();
afterAll(server.close);

/** An API instance with its own in-memory counters, on the shared database. */
async function createInstance() {
  const settings = {
    ...server.context.settings,
    REQUESTS_PER_MINUTE: MAX_REQUESTS,
    TRUSTED_PROXIES: [PROXY_IP],
  };
  const api = await createApi({ ...server.context, settings });
  api.get('/limited', { config: { access: 'guest' } }, () => 'ok');
  api.get('/unlimited', { config: { access: 'traveller', unlimited: true } }, () => 'ok');
  return api;
}

const [firstInstance, secondInstance] = await Promise.all([createInstance(), createInstance()]);

function sendRequest(instance: Api, options: object) {
  return instance.inject({ url: '/limited', remoteAddress: PROXY_IP, ...options });
}

function exhaustLimit(options: object) {
  return Promise.all(
    Array.from({ length: MAX_REQUESTS }, () => sendRequest(firstInstance, options))
  );
}

async function createUserHeaders() {
  return { authorization: `Bearer ${(await server.signIn()).token}` };
}

test('requests up to the limit succeed', async () => {
  const responses = await exhaustLimit({ headers: await createUserHeaders() });
  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(MAX_REQUESTS).fill(200));
});

test('a request above the limit returns 429 with Retry-After', async () => {
  const headers = await createUserHeaders();
  await exhaustLimit({ headers });
  const response = await sendRequest(firstInstance, { headers });
  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('the limit is shared between instances', async () => {
  const headers = await createUserHeaders();
  await exhaustLimit({ headers });
  expect((await sendRequest(secondInstance, { headers })).statusCode).toBe(429);
});

test('an unlimited route succeeds above the limit', async () => {
  const headers = await createUserHeaders();
  await exhaustLimit({ headers });
  expect((await sendRequest(firstInstance, { headers, url: '/unlimited' })).statusCode).toBe(200);
});

test('users on one IP address have separate limits', async () => {
  await exhaustLimit({ headers: await createUserHeaders() });
  const response = await sendRequest(firstInstance, { headers: await createUserHeaders() });
  expect(response.statusCode).toBe(200);
});

test('guests behind a trusted proxy have separate limits', async () => {
  await exhaustLimit({ headers: { 'x-forwarded-for': '198.51.100.1' } });
  const response = await sendRequest(firstInstance, {
    headers: { 'x-forwarded-for': '198.51.100.2' },
  });
  expect(response.statusCode).toBe(200);
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  const remoteAddress = '203.0.113.1';
  await exhaustLimit({ remoteAddress });
  const response = await sendRequest(firstInstance, {
    remoteAddress,
    headers: { 'x-forwarded-for': '198.51.100.3' },
  });
  expect(response.statusCode).toBe(429);
});

test('enforceRateLimit resets in the next window', async () => {
  const limit = { name: 'test', max: 1, windowSeconds: 3600 };
  const enforceAt = (instant: string) =>
    enforceRateLimit({ ...server.context, clock: { now: () => new Date(instant) } }, limit, 'key');

  await enforceAt('2027-07-01T10:00:00Z');
  await expect(enforceAt('2027-07-01T10:59:00Z')).rejects.toMatchObject({ status: 429 });
  await expect(enforceAt('2027-07-01T11:00:00Z')).resolves.toBeUndefined();
});

test.each([
  ['198.51.100.7', '198.51.100.7'],
  ['::ffff:198.51.100.7', '198.51.100.7'],
  ['2001:db8:0:1::5', '2001:db8:0:1::'],
])('the network prefix of %s is %s', (ip, expectedPrefix) => {
  expect(getNetworkPrefix(ip)).toBe(expectedPrefix);
});
