import { SOCIAL_METHODS } from '@varda/core/account/sign-in';
import { Button } from '@/components/ui/button';
import type { SocialProvider } from '@/services/account/social-provider';

/** Replaces the provider's dialog with a prompt, and issues tokens for the dev social verifier. */
export function createBrowserSocial(): SocialProvider {
  return {
    methods: [...SOCIAL_METHODS],
    Button: ({ label, onPress }) => <Button variant="outline" label={label} onPress={onPress} />,
    async requestAuthorization(method) {
      const email = prompt(
        `Email of the fake ${method} account`,
        `sigrun@${method}.example.test`
      )?.trim();
      if (!email) return null;
      const nonce = crypto.randomUUID();
      const authorizationCode = method === 'apple' ? email : undefined;
      return {
        idToken: `${email} ${nonce}`,
        nonce,
        authorizationCode,
        fullName: 'Sigrún Jónsdóttir',
      };
    },
  };
}
