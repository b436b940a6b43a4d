import { afterAll, afterEach, expect, test } from 'vitest';
import { getDevSubject } from '../../../dev/server/dev-social-verifier.ts';
import { startAppleServer } from '../../../test/support/apple-server.ts';
import { callerOf } from '../../../test/support/client.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createUniqueEmail } from '../../../test/support/sign-in.ts';
import { findTablesContaining } from '../../../test/user-data/schema.ts';
import { createAppleClient } from './apple-client.ts';
import { encryptSecret } from './encryption.ts';

const apple = await startAppleServer();
const appleClient = createAppleClient(apple.settings, apple.url);
const server = await startTestServer({ outside: { appleClient } });
afterEach(() => apple.setOutage(null));
afterAll(() => Promise.all([server.close(), apple.close()]));

async function signInWithApple({ email = createUniqueEmail(), code = undefined } = {}) {
  const subject = getDevSubject(email);
  const authorizationCode = code ?? apple.issueCode(subject);
  const nonce = crypto.randomUUID();
  const credentials = { method: 'apple', idToken: `${email} ${nonce}`, nonce, authorizationCode };
  const { status, body } = await server.guest.post('/auth/social', credentials);
  const deleteAccount = () => callerOf(server.url, body.token).delete('/me');
  return { status, id: body.user.id, email, subject, authorizationCode, deleteAccount };
}

/** Signs in, and runs the sweep that exchanges the code. */
async function createAuthorizedUser() {
  const user = await signInWithApple();
  await server.advance(0);
  expect(apple.listValidTokens(user.subject)).toHaveLength(1);
  return user;
}

const listPendingRevocations = () => server.sql('select from apple_grants where user_id is null');

test('deleting the account revokes the refresh token', async () => {
  const { subject, deleteAccount } = await createAuthorizedUser();
  await deleteAccount();
  await server.advance(0);
  expect(apple.listValidTokens(subject)).toEqual([]);
});

test('a revoked grant is deleted', async () => {
  await (await createAuthorizedUser()).deleteAccount();
  await server.advance(0);
  expect(await listPendingRevocations()).toEqual([]);
});

test('a token that was encrypted with a previous AUTH_SECRET is discarded', async () => {
  const { id, deleteAccount } = await createAuthorizedUser();
  const jwe = await encryptSecret({ ...server.context.settings, AUTH_SECRET: 'previous' }, 'token');
  await server.sql('update apple_grants set encrypted_refresh_token = $1 where user_id = $2', [
    jwe,
    id,
  ]);
  await deleteAccount();
  await server.advance(0);
  expect(await listPendingRevocations()).toEqual([]);
});

test('no table contains the authorization code', async () => {
  const { authorizationCode } = await signInWithApple();
  expect(await findTablesContaining(server, authorizationCode)).toEqual([]);
});

test('no table contains the refresh token', async () => {
  const [refreshToken] = apple.listValidTokens((await createAuthorizedUser()).subject);
  expect(await findTablesContaining(server, refreshToken)).toEqual([]);
});

test('a pending revocation does not contain the subject', async () => {
  const { subject, deleteAccount } = await createAuthorizedUser();
  await deleteAccount();
  expect(await findTablesContaining(server, subject)).toEqual([]);
});

test('sign-in does not wait for an unresponsive token endpoint', async () => {
  apple.setOutage('unresponsive');
  expect((await signInWithApple()).status).toBe(200);
});

test('deletion does not wait for an unresponsive revocation endpoint', async () => {
  const { deleteAccount } = await createAuthorizedUser();
  apple.setOutage('unresponsive');
  expect((await deleteAccount()).status).toBe(204);
});

test('an exchange is retried after an outage', async () => {
  apple.setOutage('unavailable');
  const { subject } = await signInWithApple();
  await server.advance(0);
  apple.setOutage(null);
  await server.advance(1);
  expect(apple.listValidTokens(subject)).toHaveLength(1);
});

test('a revocation is retried after an outage of two days', async () => {
  const { subject, deleteAccount } = await createAuthorizedUser();
  apple.setOutage('unavailable');
  await deleteAccount();
  await server.advance(0);
  await server.advance(48 * 60);
  apple.setOutage(null);
  await server.advance(60);
  expect(apple.listValidTokens(subject)).toEqual([]);
});

test('a code that is still queued at deletion is exchanged and its token revoked', async () => {
  const { subject, authorizationCode, deleteAccount } = await signInWithApple();
  await deleteAccount();
  await server.advance(0);
  expect(await appleClient.exchangeCode('app.varda', authorizationCode)).toBeNull();
  expect(apple.listValidTokens(subject)).toEqual([]);
});

test('an invalid code leaves the previous refresh token revocable', async () => {
  const { email, subject, deleteAccount } = await createAuthorizedUser();
  await signInWithApple({ email, code: 'expired' });
  await deleteAccount();
  await server.advance(0);
  expect(apple.listValidTokens(subject)).toEqual([]);
});

test('a new sign-in cancels a pending revocation', async () => {
  const { email, subject, deleteAccount } = await createAuthorizedUser();
  await deleteAccount();
  await signInWithApple({ email });
  await server.advance(0);
  expect(apple.listValidTokens(subject)).toHaveLength(2);
});

test('the token of a code for another subject is not revoked', async () => {
  const { deleteAccount } = await signInWithApple({ code: apple.issueCode('other-subject') });
  await deleteAccount();
  await server.advance(0);
  expect(apple.listValidTokens('other-subject')).toHaveLength(1);
});
