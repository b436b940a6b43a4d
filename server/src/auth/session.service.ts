import { randomBytes, timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import type { Sweep } from '../jobs/sweeps.ts';
import {
  deleteExpiredCodes,
  deleteExpiredSessions,
  deleteSession,
  findSession,
  findUnexpiredSessionKeys,
  insertSession,
  updateSessionExpiry,
} from './auth.repo.ts';
import { computeHmac } from './hmac.ts';

/** Measured from the last request. Months can pass between planning a trip and taking it. */
const SESSION_TTL_DAYS = 365;

export function calculateSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_TTL_DAYS * DAY_MS);
}

export function toBearerToken({ settings }: Context, sessionKey: string): string {
  return `${sessionKey}.${computeHmac(settings, 'session', sessionKey)}`;
}

/** Returns undefined if the signature of `bearerToken` is invalid. */
export function parseSessionKey(context: Context, bearerToken: string): string | undefined {
  const [sessionKey] = bearerToken.split('.', 1);
  const actual = Buffer.from(bearerToken);
  const expected = Buffer.from(toBearerToken(context, sessionKey));
  const isValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isValid ? sessionKey : undefined;
}

/** Creates a session for `userId` and returns its bearer token. */
export async function openSession(context: Context, userId: string): Promise<string> {
  const sessionKey = randomBytes(24).toString('base64url');
  const createdAt = context.clock.now();
  const expiresAt = calculateSessionExpiry(createdAt);
  await insertSession(context.db, { token: sessionKey, userId, createdAt, expiresAt });
  return toBearerToken(context, sessionKey);
}

/** Returns the user of an unexpired session, and extends its expiry at most once a day. */
export async function resolveUserId(
  context: Context,
  bearerToken: string
): Promise<string | undefined> {
  const sessionKey = parseSessionKey(context, bearerToken);
  if (!sessionKey) return undefined;

  const session = await findSession(context.pool, sessionKey);
  const now = context.clock.now();
  if (!session || session.expiresAt <= now) return undefined;

  const expiresAt = calculateSessionExpiry(now);
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await updateSessionExpiry(context.db, sessionKey, expiresAt);
  }
  return session.userId;
}

/** Returns the `bearerTokens` that are neither revoked nor expired, using a single query. */
export async function filterValidTokens(
  context: Context,
  bearerTokens: readonly string[]
): Promise<Set<string>> {
  const sessionKeys = bearerTokens.flatMap((token) => parseSessionKey(context, token) ?? []);
  const validKeys = await findUnexpiredSessionKeys(context.db, sessionKeys, context.clock.now());
  return new Set(validKeys.map((sessionKey) => toBearerToken(context, sessionKey)));
}

export async function revokeSession(context: Context, bearerToken: string): Promise<void> {
  const sessionKey = parseSessionKey(context, bearerToken);
  if (sessionKey) await deleteSession(context.db, sessionKey);
}

export const expiredCredentialsSweep: Sweep = {
  name: 'delete_expired_credentials',
  everyMinutes: 30,
  async run({ db }, now) {
    await deleteExpiredSessions(db, now);
    await deleteExpiredCodes(db, now);
  },
};
