import { hash } from 'node:crypto';
import { SOCIAL_METHODS } from '@varda/core/account/sign-in';
import type { SocialVerifier } from '@varda/server/auth/social-verifier';
import type { StandIn } from './stand-in.ts';

export function getDevSubject(email: string): string {
  return hash('sha256', email);
}

/** Fakes Apple and Google. It accepts any `idToken` of the form `<email> <raw nonce>`. */
export function createDevSocialVerifier(): StandIn<SocialVerifier> {
  return {
    service: {
      methods: [...SOCIAL_METHODS],
      async verifyIdToken({ idToken }) {
        const [email, nonce] = idToken.split(' ');
        if (!nonce) return null;
        return {
          aud: 'app.varda',
          sub: getDevSubject(email),
          email,
          email_verified: true,
          nonce: hash('sha256', nonce),
        };
      },
    },
    attach() {},
  };
}
