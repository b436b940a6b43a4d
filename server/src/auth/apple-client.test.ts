import { afterAll, afterEach, expect, test } from 'vitest';
import { APPLE_CLIENT_ID, startAppleServer } from '../../../test/support/apple-server.ts';
import { createAppleClient } from './apple-client.ts';

const apple = await startAppleServer();
const client = createAppleClient(apple.settings, apple.url);
afterEach(() => apple.setOutage(null));
afterAll(apple.close);

test('a code is exchanged for the subject and its refresh token', async () => {
  const tokens = await client.exchangeCode(APPLE_CLIENT_ID, apple.issueCode('anna'));
  expect(tokens).toEqual({ subject: 'anna', refreshToken: apple.listValidTokens('anna')[0] });
});

test('a used code resolves with null', async () => {
  const code = apple.issueCode('bjorn');
  await client.exchangeCode(APPLE_CLIENT_ID, code);
  expect(await client.exchangeCode(APPLE_CLIENT_ID, code)).toBeNull();
});

test('revoking an invalid token resolves', async () => {
  await expect(client.revokeToken(APPLE_CLIENT_ID, 'unknown')).resolves.toBeUndefined();
});

test('a wrong key id rejects with the error code', async () => {
  const settings = { ...apple.settings, APPLE_KEY_ID: 'OTHERKEY12' };
  const request = createAppleClient(settings, apple.url).revokeToken(APPLE_CLIENT_ID, 'token');
  await expect(request).rejects.toThrow('Apple POST /auth/revoke: invalid_client');
});

test('a 503 rejects with the status', async () => {
  apple.setOutage('unavailable');
  await expect(client.exchangeCode(APPLE_CLIENT_ID, 'code')).rejects.toThrow('status 503');
});

test('an unresponsive server rejects after the timeout', async () => {
  apple.setOutage('unresponsive');
  const request = createAppleClient(apple.settings, apple.url, 50).revokeToken(
    APPLE_CLIENT_ID,
    'a'
  );
  await expect(request).rejects.toThrow('timeout');
});
