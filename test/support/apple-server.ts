import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fastify } from 'fastify';
import { exportPKCS8, generateKeyPair, jwtVerify, UnsecuredJWT } from 'jose';

type FormRoute = { Body: Record<string, string> };

export const APPLE_CLIENT_ID = 'app.varda';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const MAX_SECRET_LIFETIME_SECONDS = 15_777_000;

/** `/auth/token` and `/auth/revoke` on loopback, as the Sign in with Apple REST API documents them. */
export async function startAppleServer() {
  const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
  const keyDirectory = await mkdtemp(join(tmpdir(), 'varda-apple-'));
  const keyFile = join(keyDirectory, `AuthKey_${KEY_ID}.p8`);
  await writeFile(keyFile, await exportPKCS8(privateKey));

  const subjectsByCode = new Map<string, string>();
  const subjectsByToken = new Map<string, string>();
  let outage: 'unavailable' | 'unresponsive' | null = null;

  async function isClientValid({ client_id, client_secret }: FormRoute['Body']) {
    const claims = { issuer: TEAM_ID, subject: client_id, audience: 'https://appleid.apple.com' };
    const options = { ...claims, algorithms: ['ES256'], requiredClaims: ['iat', 'exp'] };
    const secret = await jwtVerify(client_secret, publicKey, options).catch(() => null);
    return (
      client_id === APPLE_CLIENT_ID &&
      secret?.protectedHeader.kid === KEY_ID &&
      Number(secret.payload.exp) <= Date.now() / 1000 + MAX_SECRET_LIFETIME_SECONDS
    );
  }

  const api = fastify({ forceCloseConnections: true });
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body))))
  );
  api.addHook<FormRoute>('preHandler', async ({ body }, reply) => {
    if (outage === 'unresponsive') return reply.hijack();
    if (outage === 'unavailable') return reply.status(503).send('<h1>Service Unavailable</h1>');
    if (!(await isClientValid(body))) return reply.status(400).send({ error: 'invalid_client' });
  });
  api.post<FormRoute>('/auth/token', async ({ body }, reply) => {
    if (body.grant_type !== 'authorization_code') {
      return reply.status(400).send({ error: 'unsupported_grant_type' });
    }
    const subject = subjectsByCode.get(body.code);
    if (!subject) return reply.status(400).send({ error: 'invalid_grant' });
    const refreshToken = randomUUID();
    subjectsByCode.delete(body.code);
    subjectsByToken.set(refreshToken, subject);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: new UnsecuredJWT({ sub: subject }).encode(),
    };
  });
  api.post<FormRoute>('/auth/revoke', async ({ body }, reply) => {
    if (!body.token) return reply.status(400).send({ error: 'invalid_request' });
    if (body.token_type_hint === 'refresh_token') subjectsByToken.delete(body.token);
    return reply.send();
  });

  return {
    url: await api.listen({ host: '127.0.0.1', port: 0 }),
    settings: { APPLE_TEAM_ID: TEAM_ID, APPLE_KEY_ID: KEY_ID, APPLE_PRIVATE_KEY_FILE: keyFile },
    /** Returns the single-use code that the phone would receive. */
    issueCode(subject: string) {
      const code = randomUUID();
      subjectsByCode.set(code, subject);
      return code;
    },
    listValidTokens: (subject: string) =>
      [...subjectsByToken.keys()].filter((token) => subjectsByToken.get(token) === subject),
    setOutage: (value: typeof outage) => void (outage = value),
    close: () => api.close().finally(() => rm(keyDirectory, { recursive: true })),
  };
}
