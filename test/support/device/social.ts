import type { SocialProvider } from '@/services/account/social-provider';

/** A provider whose dialog is always cancelled. */
export function createMemorySocial(): SocialProvider {
  return { methods: ['apple'], Button: () => null, requestAuthorization: async () => null };
}
