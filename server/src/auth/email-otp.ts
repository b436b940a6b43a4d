import { CODE_LENGTH, CODE_TTL_MINUTES } from '@varda/core/account/sign-in';
import { MINUTE_MS, type Clock } from '@varda/core/clock';
import type { BetterAuthOptions } from 'better-auth';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { generateRandomString } from 'better-auth/crypto';
import { betterAuth } from 'better-auth/minimal';
import { emailOTP } from 'better-auth/plugins/email-otp';
import pg from 'pg';
import { users } from '../account/account.tables.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { deleteExpiredCodes } from './auth.repo.ts';
import { sessions, signInCodes, socialLinks } from './auth.tables.ts';
import { computeHmac } from './hmac.ts';
import { calculateSessionExpiry, toBearerToken } from './session.service.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

export interface EmailOtp {
  /** Returns a new code and invalidates the previous code of `email`. */
  issueCode(email: string): Promise<string>;
  /** Consumes `code`, creates the user if `email` is new, and creates a session. */
  redeemCode(email: string, code: string): Promise<{ userId: string; token: string }>;
}

/** better-auth hashes an OTP without a salt, so the email address is appended as one. */
function saltCode(code: string, email: string): string {
  return `${code} ${email}`;
}

/** Replaces better-auth's system-time timestamps with values from `clock`. */
function createTimestampHooks(clock: Clock): BetterAuthOptions['databaseHooks'] {
  const setCodeExpiry = async (): Promise<{ data: { expiresAt: Date } }> => ({
    data: { expiresAt: new Date(clock.now().getTime() + CODE_TTL_MINUTES * MINUTE_MS) },
  });
  return {
    user: { create: { before: async () => ({ data: { createdAt: clock.now() } }) } },
    session: {
      create: {
        before: async () => ({ data: { expiresAt: calculateSessionExpiry(clock.now()) } }),
      },
    },
    verification: {
      create: {
        // A failed sign-in attempt reinserts the row, which must keep its original expiresAt.
        before: async (data, endpoint) =>
          endpoint?.path === '/sign-in/email-otp' ? { data } : setCodeExpiry(),
      },
      update: { before: setCodeExpiry },
    },
  };
}

/** better-auth replaces a code with a delete and an insert, which can interleave between requests. */
function isCodeWriteConflict(error: unknown): boolean {
  if (isAPIError(error)) return error.body?.code === 'FAILED_TO_CREATE_VERIFICATION';
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.constraint === 'sign_in_codes_pkey';
}

function toHttpError(error: unknown): unknown {
  if (isCodeWriteConflict(error)) {
    return new Refusal(
      429,
      'too_many_requests',
      'code was superseded by a concurrent request for the same email'
    );
  }
  if (!isAPIError(error) || error.statusCode >= 500) return error;
  if (error.body?.code === 'TOO_MANY_ATTEMPTS') {
    const message = `code was invalidated after ${MAX_ATTEMPTS_PER_CODE} failed attempts`;
    return new Refusal(429, 'too_many_attempts', message);
  }
  return new Refusal(400, 'invalid_code', 'code is incorrect, already used or expired');
}

export function createEmailOtp(context: Context): EmailOtp {
  const { settings, db, clock, log } = context;
  const { api } = betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: users, session: sessions, account: socialLinks, verification: signInCodes },
    }),
    databaseHooks: createTimestampHooks(clock),
    user: { fields: { name: 'displayName' } },
    verification: { storeIdentifier: 'hashed', disableCleanup: true },
    advanced: { database: { generateId: 'uuid' } },
    telemetry: { enabled: false },
    logger: { level: 'error', log: (_, message) => log.error({ source: 'better-auth' }, message) },
    plugins: [
      emailOTP({
        allowedAttempts: MAX_ATTEMPTS_PER_CODE,
        generateOTP: ({ email }) => saltCode(generateRandomString(CODE_LENGTH, '0-9'), email),
        storeOTP: { hash: async (saltedCode) => computeHmac(settings, 'code', saltedCode) },
        // better-auth swallows errors from this callback, so sendCode calls the mailer itself.
        sendVerificationOTP: () =>
          Promise.reject(new Error('sendVerificationOTP is unsupported; call sendCode')),
      }),
    ],
  });

  return {
    async issueCode(email) {
      try {
        const saltedCode = await api.createVerificationOTP({ body: { email, type: 'sign-in' } });
        return saltedCode.slice(0, CODE_LENGTH);
      } catch (error) {
        throw toHttpError(error);
      }
    },
    async redeemCode(email, code) {
      // better-auth compares expiresAt with the system time instead of `clock`.
      await deleteExpiredCodes(db, clock.now());
      try {
        const session = await api.signInEmailOTP({ body: { email, otp: saltCode(code, email) } });
        return { userId: session.user.id, token: toBearerToken(context, session.token) };
      } catch (error) {
        throw toHttpError(error);
      }
    },
  };
}
