import type { SocialProvider } from './social-provider';

export function createPhoneSocial(): SocialProvider {
  return {};
}
