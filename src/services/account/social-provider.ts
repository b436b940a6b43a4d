import type { SocialCredentials, SocialMethod } from '@varda/core/account/sign-in';
import type { ComponentType } from 'react';

export interface SocialAuthorization extends Pick<
  SocialCredentials,
  'idToken' | 'nonce' | 'authorizationCode'
> {
  /** Prefills the display name. Apple returns it only on the first authorization. */
  fullName?: string;
}

export interface SocialButtonProps {
  method: SocialMethod;
  label: string;
  isDarkTheme: boolean;
  onPress(): void;
}

export interface SocialProvider {
  /** The methods that this platform and build support. */
  methods: SocialMethod[];
  /** The provider's branded button. */
  Button: ComponentType<SocialButtonProps>;
  /** Opens the provider's sign-in dialog. Resolves with null if the user cancels it. */
  requestAuthorization(method: SocialMethod): Promise<SocialAuthorization | null>;
}
