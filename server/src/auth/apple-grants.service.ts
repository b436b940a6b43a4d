import { calculateBackoffMs } from '@varda/core/backoff';
import { HOUR_MS, SECOND_MS } from '@varda/core/clock';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { wakeSweep, type Sweep } from '../jobs/sweeps.ts';
import type { Settings } from '../settings.ts';
import {
  completeExchange,
  deleteGrant,
  findDueGrants,
  scheduleGrantRetry,
  upsertGrant,
} from './apple-grants.repo.ts';
import type { AppleGrant } from './apple-grants.tables.ts';
import { decryptSecret, encryptSecret } from './encryption.ts';
import { computeHmac } from './hmac.ts';
import type { SocialIdentity } from './social-identity.ts';

const CONCURRENT_REQUESTS = 20;
/** Allows about four attempts in the five minutes for which Apple accepts a code. */
const BACKOFF = { firstDelayMs: 10 * SECOND_MS, maxDelayMs: HOUR_MS };

function computeGrantId(settings: Settings, clientId: string, subject?: string): string {
  return computeHmac(settings, 'apple', `${clientId}:${subject}`);
}

export function wakeAppleGrants(db: Db): Promise<void> {
  return wakeSweep(db, appleGrantsSweep.name);
}

/** Stores `code` for the sweep, so that a sign-in never waits for Apple's token endpoint. */
export async function queueAppleCode(
  { db, settings }: Context,
  userId: string,
  { clientId, subject }: SocialIdentity,
  code: string
): Promise<void> {
  const id = computeGrantId(settings, clientId, subject);
  await upsertGrant(db, {
    id,
    userId,
    clientId,
    encryptedCode: await encryptSecret(settings, code),
  });
  await wakeAppleGrants(db);
}

/** Returns the encrypted refresh token. An unusable code leaves the previous token in place. */
async function exchangeCode(
  { appleClient, settings, log }: Context,
  grant: AppleGrant,
  encryptedCode: string
): Promise<string | null> {
  const code = await decryptSecret(settings, encryptedCode);
  const tokens = code ? await appleClient.exchangeCode(grant.clientId, code) : null;
  if (tokens && computeGrantId(settings, grant.clientId, tokens.subject) === grant.id) {
    return encryptSecret(settings, tokens.refreshToken);
  }
  log.warn('Apple authorizationCode is invalid, expired or issued for another subject');
  return grant.encryptedRefreshToken;
}

async function revokeGrant(
  { appleClient, settings, log }: Context,
  { clientId, encryptedRefreshToken }: AppleGrant
): Promise<void> {
  const token = encryptedRefreshToken && (await decryptSecret(settings, encryptedRefreshToken));
  if (token) await appleClient.revokeToken(clientId, token);
  else log.warn('Apple grant of a deleted account has no usable refresh token');
}

/** Performs one step. A grant that needs an exchange and a revocation stays due for the second. */
async function processGrant(context: Context, grant: AppleGrant): Promise<void> {
  const { db, clock, log } = context;
  const { encryptedCode, attemptCount } = grant;
  try {
    if (encryptedCode) {
      await completeExchange(db, grant, await exchangeCode(context, grant, encryptedCode));
    } else {
      await revokeGrant(context, grant);
      await deleteGrant(db, grant);
    }
  } catch (err) {
    log.warn({ err, attemptCount }, 'Apple token request failed');
    const delayMs = calculateBackoffMs(attemptCount, BACKOFF);
    await scheduleGrantRetry(db, grant, new Date(clock.now().getTime() + delayMs));
  }
}

export const appleGrantsSweep: Sweep = {
  name: 'process_apple_grants',
  everyMinutes: 1,
  async run(context, now) {
    for (;;) {
      const grants = await findDueGrants(context.db, now, CONCURRENT_REQUESTS);
      if (grants.length === 0) return;
      await Promise.all(grants.map((grant) => processGrant(context, grant)));
    }
  },
};
