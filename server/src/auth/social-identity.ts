import { hash } from 'node:crypto';
import {
  emailSchema,
  type SocialCredentials,
  type SocialMethod,
} from '@varda/core/account/sign-in';
import { z } from 'zod';
import { Refusal } from '../http/refusal.ts';

export interface SocialIdentity {
  method: SocialMethod;
  clientId: string;
  subject: string;
  /** Undefined unless the provider has verified the address. */
  email?: string;
  /** Whether the provider guarantees that `subject` currently owns `email`. */
  isAuthoritative: boolean;
}

const claimsSchema = z.object({
  aud: z.string(),
  sub: z.string().min(1).max(255),
  nonce: z.string().optional(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The hosted domain of a Google Workspace account. */
  hd: z.string().optional(),
});

/**
 * Only Apple's nonce can be checked. The Google sign-in library has no nonce parameter, and on iOS
 * the token may carry a nonce that the app never sees.
 */
function isNonceValid({ method, nonce }: SocialCredentials, nonceClaim?: string): boolean {
  if (method === 'google') return true;
  return nonce !== undefined && nonceClaim === hash('sha256', nonce);
}

/** `payload` is the result of `SocialVerifier.verifyIdToken`. */
export function parseSocialIdentity(
  credentials: SocialCredentials,
  payload: object | null
): SocialIdentity {
  const { method } = credentials;
  const claims = claimsSchema.safeParse(payload).data;
  if (!claims || !isNonceValid(credentials, claims.nonce)) {
    throw new Refusal(400, 'invalid_id_token', `idToken or nonce is invalid for method ${method}`);
  }

  const isGmail = method === 'google' && Boolean(claims.email?.endsWith('@gmail.com'));
  const email = isGmail || claims.email_verified ? claims.email : undefined;
  const isAuthoritative =
    email !== undefined && (method === 'apple' || isGmail || Boolean(claims.hd));
  return { method, clientId: claims.aud, subject: claims.sub, email, isAuthoritative };
}
