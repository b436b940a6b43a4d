import { hash } from 'node:crypto';
import { fastify } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { callerOf } from '../../../test/support/client.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createUniqueEmail, signInWithCode } from '../../../test/support/sign-in.ts';
import { createSocialVerifier } from './social-verifier.ts';

// Runs the production verifier against a JWKS endpoint on loopback.

const keyPair = await generateKeyPair('RS256');
const publicJwk = { ...(await exportJWK(keyPair.publicKey)), kid: 'key-1' };
const jwksServer = fastify().get('/keys', () => ({ keys: [publicJwk] }));
const jwksUrl = `${await jwksServer.listen({ host: '127.0.0.1', port: 0 })}/keys`;

const CLIENT_IDS = { APPLE_CLIENT_IDS: ['app.varda'], GOOGLE_CLIENT_IDS: ['web-client'] };
const socialVerifier = createSocialVerifier(CLIENT_IDS, { apple: jwksUrl, google: jwksUrl });
const server = await startTestServer({ outside: { socialVerifier } });
afterAll(() => Promise.all([server.close(), jwksServer.close()]));

const NONCE = 'nonce-0123456789abcdef';
const DEFAULT_CLAIMS = {
  apple: {
    iss: 'https://appleid.apple.com',
    aud: 'app.varda',
    nonce: hash('sha256', NONCE),
    email_verified: 'true',
  },
  google: { iss: 'https://accounts.google.com', aud: 'web-client', email_verified: true },
};

async function submitIdToken(
  method: 'apple' | 'google',
  claims = {},
  privateKey = keyPair.privateKey
) {
  const payload = {
    sub: crypto.randomUUID(),
    email: createUniqueEmail(),
    exp: Math.floor(Date.now() / 1000) + 600,
    ...DEFAULT_CLAIMS[method],
    ...claims,
  };
  const idToken = await new SignJWT(payload)
    .setProtectedHeader({ alg: 'RS256', kid: publicJwk.kid })
    .sign(privateKey);
  return server.guest.post('/auth/social', {
    method,
    idToken,
    nonce: method === 'apple' ? NONCE : undefined,
  });
}

test.each(['accounts.google.com', 'https://accounts.google.com'])(
  'Google issuer %s is accepted',
  async (iss) => {
    const { token } = (await submitIdToken('google', { iss })).body;
    expect((await callerOf(server.url, token).get('/me')).status).toBe(200);
  }
);

test('a later Apple token without an email resolves to the same user', async () => {
  const firstResponse = await submitIdToken('apple', { sub: 'apple-subject' });
  const secondResponse = await submitIdToken('apple', { sub: 'apple-subject', email: undefined });
  expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
});

test.each([
  ['a different audience', { aud: 'other.app' }],
  ['a different issuer', { iss: 'https://accounts.google.com' }],
  ['a past expiry', { exp: 1_700_000_000 }],
  ['no expiry', { exp: undefined }],
  ['a different nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
])('an Apple token with %s is rejected', async (_description, claims) => {
  expect((await submitIdToken('apple', claims)).body.code).toBe('invalid_id_token');
});

test('a token signed with a different key is rejected', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await submitIdToken('google', {}, privateKey)).body.code).toBe('invalid_id_token');
});

test('an idToken that is not a JWT is rejected', async () => {
  const response = await server.guest.post('/auth/social', { method: 'google', idToken: 'a.b.c' });
  expect(response.body.code).toBe('invalid_id_token');
});

test.each([
  ['apple', 'example.test', {}],
  ['google', 'gmail.com', {}],
  ['google', 'example.test', { hd: 'example.test' }],
] as const)('%s links to an existing user at %s with claims %j', async (method, domain, claims) => {
  const { id, email } = await server.signIn(createUniqueEmail(domain));
  expect((await submitIdToken(method, { email, ...claims })).body.user.id).toBe(id);
});

test.each([
  ['apple', { email_verified: 'false' }],
  ['google', { email_verified: true }],
] as const)('%s does not link to an existing user with only %j', async (method, claims) => {
  const { email } = await server.signIn();
  expect((await submitIdToken(method, { email, ...claims })).body.code).toBe('email_code_required');
});

test('an email code revokes the access of a non-authoritative Google account', async () => {
  const claims = { sub: 'previous-owner', email: createUniqueEmail() };
  const { token } = (await submitIdToken('google', claims)).body;

  expect((await signInWithCode(server, claims.email)).status).toBe(200);

  expect((await callerOf(server.url, token).get('/me')).status).toBe(401);
  expect((await submitIdToken('google', claims)).status).toBe(409);
});

test('a provider without a client id is not offered', () => {
  expect(createSocialVerifier({ ...CLIENT_IDS, APPLE_CLIENT_IDS: [] }).methods).toEqual(['google']);
});

test('a JWKS outage rejects instead of reporting an invalid token', async () => {
  const verifier = createSocialVerifier(CLIENT_IDS, {
    apple: `${jwksUrl}/missing`,
    google: jwksUrl,
  });
  const idToken = await new SignJWT().setProtectedHeader({ alg: 'RS256' }).sign(keyPair.privateKey);
  await expect(verifier.verifyIdToken({ method: 'apple', idToken }, new Date())).rejects.toThrow(
    'Key Set'
  );
});
