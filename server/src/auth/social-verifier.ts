import {
  SOCIAL_METHODS,
  type SocialCredentials,
  type SocialMethod,
} from '@varda/core/account/sign-in';
import type { JWTVerifyGetKey } from 'jose';
import type { Settings } from '../settings.ts';

export interface SocialVerifier {
  /** The providers that have a client id in the settings. */
  methods: SocialMethod[];
  /**
   * Returns the token's claims, or null if its signature, issuer, audience or expiry is invalid.
   * Rejects only if the provider's JWKS cannot be fetched.
   */
  verifyIdToken(
    credentials: Pick<SocialCredentials, 'method' | 'idToken'>,
    now: Date
  ): Promise<object | null>;
}

const JWKS_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};
const ISSUERS = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};
const CLOCK_TOLERANCE_SECONDS = 300;
const JWKS_FETCH_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

export function createSocialVerifier(
  settings: Pick<Settings, 'APPLE_CLIENT_IDS' | 'GOOGLE_CLIENT_IDS'>,
  jwksUrls: Record<SocialMethod, string> = JWKS_URLS
): SocialVerifier {
  const audiences = { apple: settings.APPLE_CLIENT_IDS, google: settings.GOOGLE_CLIENT_IDS };
  const methods = SOCIAL_METHODS.filter((method) => audiences[method].length > 0);
  // jose caches a key set for ten minutes and refetches it for an unknown `kid`.
  const keySets: Partial<Record<SocialMethod, JWTVerifyGetKey>> = {};

  return {
    methods,
    async verifyIdToken({ method, idToken }, now) {
      if (!methods.includes(method)) return null;
      const { createRemoteJWKSet, errors, jwtVerify } = await import('jose');
      keySets[method] ??= createRemoteJWKSet(new URL(jwksUrls[method]));
      try {
        const { payload } = await jwtVerify(idToken, keySets[method], {
          algorithms: ['RS256'],
          issuer: ISSUERS[method],
          audience: audiences[method],
          requiredClaims: ['exp'],
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
          currentDate: now,
        });
        return payload;
      } catch (error) {
        const isInvalidToken =
          error instanceof errors.JOSEError && !JWKS_FETCH_ERROR_CODES.includes(error.code);
        if (isInvalidToken) return null;
        throw error;
      }
    },
  };
}
