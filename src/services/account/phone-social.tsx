import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { SocialMethod } from '@varda/core/account/sign-in';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { buildSettings } from '@/services/device/build-settings';
import type { SocialAuthorization, SocialButtonProps, SocialProvider } from './social-provider';

type GoogleSettings = Pick<typeof buildSettings, 'googleIosClientId' | 'googleWebClientId'>;

const BUTTON_SIZE = { width: '100%', height: 48 } as const;

function SocialButton({ method, label, isDarkTheme, onPress }: SocialButtonProps): ReactNode {
  if (method === 'apple') {
    const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
    return (
      <AppleAuthenticationButton
        accessibilityLabel={label}
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={isDarkTheme ? WHITE : BLACK}
        cornerRadius={10}
        style={BUTTON_SIZE}
        onPress={onPress}
      />
    );
  }
  return (
    <GoogleSigninButton
      accessibilityLabel={label}
      size={GoogleSigninButton.Size.Wide}
      color={isDarkTheme ? 'dark' : 'light'}
      style={BUTTON_SIZE}
      onPress={onPress}
    />
  );
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function authorizeWithApple(): Promise<SocialAuthorization | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
      // expo-apple-authentication copies `nonce` into the token without hashing it.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('Apple credential has no identityToken');
    const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return {
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      fullName: nameParts.join(' '),
    };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

async function authorizeWithGoogle(settings: GoogleSettings): Promise<SocialAuthorization | null> {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // Clears the SDK's cached account, which the device's next user could otherwise sign in with.
  await GoogleSignin.signOut();
  const { idToken, user } = response.data;
  if (!idToken)
    throw new Error('Google response has no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  return { idToken, fullName: user.name ?? undefined };
}

function listSupportedMethods(settings: GoogleSettings): SocialMethod[] {
  const { googleIosClientId, googleWebClientId } = settings;
  if (Platform.OS === 'ios') {
    return googleWebClientId && googleIosClientId ? ['apple', 'google'] : ['apple'];
  }
  return googleWebClientId ? ['google'] : [];
}

export function createPhoneSocial(settings: GoogleSettings = buildSettings): SocialProvider {
  return {
    methods: listSupportedMethods(settings),
    Button: SocialButton,
    requestAuthorization: (method) =>
      method === 'apple' ? authorizeWithApple() : authorizeWithGoogle(settings),
  };
}
