import { randomUUID } from 'node:crypto';
import type { AppleClient } from '@varda/server/auth/apple-client';
import { getDevSubject } from './dev-social-verifier.ts';

/** Fakes Apple's token endpoints. An authorization code is the account's email address. */
export const devAppleClient: AppleClient = {
  exchangeCode: async (_clientId, email) => ({
    subject: getDevSubject(email),
    refreshToken: randomUUID(),
  }),
  revokeToken: async () => {},
};
