import { afterAll, expect, test } from 'vitest';
import { callerOf } from '../../test/support/client.ts';
import { startTestServer } from '../../test/support/server.ts';
import { createApi } from './http/api.ts';

const server = await startTestServer();
afterAll(server.close);

test('a session opens what a guest and a made-up token are refused', async () => {
  const anna = await server.signIn('anna');
  expect((await anna.get('/me')).body).toMatchObject({ id: anna.id, displayName: 'Anna' });

  const refusal = { status: 401, body: { code: 'signed_out' } };
  expect(await server.guest.get('/me')).toMatchObject(refusal);
  expect(await callerOf(server.url, 'made-up').get('/me')).toMatchObject(refusal);
});

test('the OpenAPI document says which routes need a session', async () => {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  expect(paths['/me'].get.security).toEqual([{ session: [] }]);
  expect(paths['/health'].get.security).toEqual([]);
});

test.each(['/health', '/me', '/nowhere'])('GET %s has the security headers', async (path) => {
  const { headers } = await server.api.inject(path);
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('a route with no access rule fails at start', async () => {
  const api = await createApi(server.context);
  expect(() => api.get('/forgotten', () => 'secret')).toThrow('declares no access rule');
});

test('an unknown or malformed address gets an error in the usual shape', async () => {
  expect(await server.guest.get('/nowhere')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
  expect(await server.guest.get('/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'invalid' },
  });
});
