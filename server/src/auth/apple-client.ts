import { readFile } from 'node:fs/promises';
import { SECOND_MS } from '@varda/core/clock';
import { z } from 'zod';
import type { Settings } from '../settings.ts';

/** The Sign in with Apple REST API. A method rejects if a retry can succeed. */
export interface AppleClient {
  /** Returns null if `code` is invalid, already used or expired. */
  exchangeCode(clientId: string, code: string): Promise<AppleTokens | null>;
  /** Also resolves if `refreshToken` is already invalid. */
  revokeToken(clientId: string, refreshToken: string): Promise<void>;
}

interface AppleTokens {
  /** The `sub` claim of the Apple user that the code was issued for. */
  subject?: string;
  refreshToken: string;
}

type AppleSettings = Pick<Settings, 'APPLE_TEAM_ID' | 'APPLE_KEY_ID' | 'APPLE_PRIVATE_KEY_FILE'>;

const APPLE_URL = 'https://appleid.apple.com';
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

async function signClientSecret(settings: AppleSettings, clientId: string): Promise<string> {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY_FILE: keyFile } = settings;
  if (!teamId || !keyId || !keyFile) {
    throw new Error('APPLE_TEAM_ID, APPLE_KEY_ID or APPLE_PRIVATE_KEY_FILE is not set');
  }
  const { importPKCS8, SignJWT } = await import('jose');
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_URL)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(await importPKCS8(await readFile(keyFile, 'utf8'), 'ES256'));
}

export function createAppleClient(
  settings: AppleSettings,
  baseUrl = APPLE_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS
): AppleClient {
  /** Returns null for the error `invalid_grant`, and throws for any other. */
  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>
  ): Promise<Response | null> {
    const clientSecret = await signClientSecret(settings, clientId);
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response;
    if (response.status !== 400) throw new Error(`Apple POST ${path}: status ${response.status}`);

    const { error } = errorResponseSchema.parse(await response.json());
    if (error === 'invalid_grant') return null;
    throw new Error(`Apple POST ${path}: ${error}`);
  }

  return {
    async exchangeCode(clientId, code) {
      // A native app's authorization request has no redirect_uri, so this one must omit it too.
      const fields = { grant_type: 'authorization_code', code };
      const response = await postForm('/auth/token', clientId, fields);
      if (!response) return null;
      const tokens = tokenResponseSchema.parse(await response.json());
      const { decodeJwt } = await import('jose');
      return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },
    async revokeToken(clientId, token) {
      await postForm('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
