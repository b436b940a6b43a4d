import { beforeEach, expect, jest, test } from '@jest/globals';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createPhoneSocial } from './phone-social';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const social = createPhoneSocial({ googleIosClientId: 'ios-id', googleWebClientId: 'web-id' });

beforeEach(() => {
  jest.clearAllMocks();
});

test('Google is not offered without client ids', () => {
  const { methods } = createPhoneSocial({
    googleIosClientId: undefined,
    googleWebClientId: undefined,
  });
  expect(methods).not.toContain('google');
});

test('Apple is offered only on iOS', () => {
  expect(social.methods).toEqual(Platform.OS === 'ios' ? ['apple', 'google'] : ['google']);
});

test.each(social.methods)('the %s button calls onPress', (method) => {
  const onPress = jest.fn();
  render(<social.Button method={method} label="Sign in" isDarkTheme onPress={onPress} />);
  fireEvent.press(screen.getByLabelText('Sign in'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Apple receives the hashed nonce and the caller the raw nonce', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'jwt', fullName: null });
  const authorization = await social.requestAuthorization('apple');
  expect(signInAsync).toHaveBeenCalledWith(
    expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' })
  );
  expect(authorization).toMatchObject({ idToken: 'jwt', nonce: 'raw-nonce' });
});

test('an Apple authorization contains the authorization code', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });
  expect(await social.requestAuthorization('apple')).toMatchObject({ authorizationCode: 'code' });
});

test('a cancelled Apple dialog resolves with null', async () => {
  const error = Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(signInAsync).mockRejectedValue(error);
  expect(await social.requestAuthorization('apple')).toBeNull();
});

test('a Google authorization contains the ID token and name', async () => {
  expect(await social.requestAuthorization('google')).toEqual({
    idToken: 'mockIdToken',
    fullName: 'mockFullName',
  });
});

test('the Google SDK is signed out after authorization', async () => {
  const signOut = jest.spyOn(GoogleSignin, 'signOut');
  await social.requestAuthorization('google');
  expect(signOut).toHaveBeenCalledTimes(1);
});

test('a cancelled Google dialog resolves with null', async () => {
  jest.spyOn(GoogleSignin, 'signIn').mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await social.requestAuthorization('google')).toBeNull();
});
