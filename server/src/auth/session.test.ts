import { afterAll, expect, test } from 'vitest';
import { callerOf } from '../../../test/support/client.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { filterValidTokens, resolveUserId } from './session.service.ts';

const DAY_MINUTES = 24 * 60;
const server = await startTestServer();
afterAll(server.close);

test('no value in a session row works as a bearer token', async () => {
  const user = await server.signIn();
  const [row] = await server.sql('select * from sessions where user_id = $1', [user.id]);
  for (const value of Object.values(row)) {
    expect((await callerOf(server.url, String(value)).get('/me')).status).toBe(401);
  }
});

test('sign-out revokes only the session of the calling device', async () => {
  const firstDevice = await server.signIn();
  const secondDevice = await server.signIn(firstDevice.email);
  await firstDevice.post('/auth/sign-out');
  expect((await firstDevice.get('/me')).status).toBe(401);
  expect((await secondDevice.get('/me')).status).toBe(200);
});

test('sign-out is idempotent', async () => {
  const user = await server.signIn();
  await user.post('/auth/sign-out');
  expect((await user.post('/auth/sign-out')).status).toBe(204);
});

test('filterValidTokens excludes revoked and malformed tokens', async () => {
  const [activeUser, signedOutUser] = await Promise.all([server.signIn(), server.signIn()]);
  await signedOutUser.post('/auth/sign-out');
  const tokens = [activeUser.token, signedOutUser.token, 'malformed'];
  expect(await filterValidTokens(server.context, tokens)).toEqual(new Set([activeUser.token]));
});

test('a session expires after 365 days without a request', async () => {
  const user = await server.signIn();
  await server.advance(365 * DAY_MINUTES);
  expect((await user.get('/me')).status).toBe(401);
});

test('a request extends the session', async () => {
  const user = await server.signIn();
  await server.advance(300 * DAY_MINUTES);
  await user.get('/me');
  await server.advance(300 * DAY_MINUTES);
  expect((await user.get('/me')).status).toBe(200);
});

test('tokens that are resolved in one batch each get their own user', async () => {
  const [anna, bjorn, revoked] = await Promise.all(['anna', 'bjorn', 'carl'].map(server.signIn));
  await revoked.post('/auth/sign-out');

  const lookups = [revoked, bjorn, anna, bjorn].map(({ token }) =>
    resolveUserId(server.context, token)
  );

  expect(await Promise.all(lookups)).toEqual([undefined, bjorn.id, anna.id, bjorn.id]);
});
