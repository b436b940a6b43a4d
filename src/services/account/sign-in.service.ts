import { signInMethodsSchema, type SocialMethod } from '@varda/core/account/sign-in';
import { signedInSchema, type SignedIn } from '@varda/core/account/user';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Foundation } from '@/services/foundation';

export interface Authentication extends SignedIn {
  /** The name from the Apple or Google account. */
  suggestedName?: string;
}

/** Verifies credentials with the server. Pass the result to `Account.startSession`. */
export interface SignInService {
  /** Returns the methods that both this build and the server are configured for. */
  fetchSocialMethods(signal?: AbortSignal): Promise<SocialMethod[]>;
  requestCode(email: string): Promise<void>;
  authenticateWithCode(email: string, code: string): Promise<Authentication>;
  /** Resolves with null if the user cancels the provider's dialog. */
  authenticateWithProvider(method: SocialMethod): Promise<Authentication | null>;
}

export function createSignInService({ api, device, wording }: Foundation): SignInService {
  return {
    async fetchSocialMethods(signal) {
      const { social } = await api.call('GET', '/auth/methods', {
        reply: signInMethodsSchema,
        signal,
      });
      return device.social.methods.filter((method) => social.includes(method));
    },
    async requestCode(email) {
      const body = { email, language: wording().language };
      await api.call('POST', '/auth/code', { body, reply: emptyBodySchema });
    },
    authenticateWithCode: (email, code) =>
      api.call('POST', '/auth/email', {
        body: { email, code, language: wording().language },
        reply: signedInSchema,
      }),
    async authenticateWithProvider(method) {
      const authorization = await device.social.requestAuthorization(method);
      if (!authorization) return null;
      const { fullName, ...credentials } = authorization;
      const signedIn = await api.call('POST', '/auth/social', {
        body: { method, ...credentials, language: wording().language },
        reply: signedInSchema,
      });
      return { ...signedIn, suggestedName: fullName };
    },
  };
}
