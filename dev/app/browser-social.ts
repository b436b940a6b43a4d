import type { SocialProvider } from '@/services/account/social-provider';

export function createBrowserSocial(): SocialProvider {
  return {};
}
