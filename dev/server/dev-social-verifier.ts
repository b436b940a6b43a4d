import type { SocialVerifier } from '@varda/server/auth/social-verifier';
import type { StandIn } from './stand-in.ts';

export function createDevSocialVerifier(): StandIn<SocialVerifier> {
  return { service: {}, attach() {} };
}
