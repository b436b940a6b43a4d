import type { Settings } from '../settings.ts';

export type SocialVerifier = Record<string, never>;

export function createSocialVerifier(_settings: Settings): SocialVerifier {
  return {};
}
