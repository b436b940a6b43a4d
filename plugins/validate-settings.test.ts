import { expect, test } from 'vitest';
import { validateSettings } from './validate-settings';

const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.varda.test',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example ehf.',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'privacy@varda.test',
};

test.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'api.varda.test'],
  ['EXPO_PUBLIC_API_URL', 'http://api.varda.test'],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', ''],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.secret'],
  ['EXPO_PUBLIC_OPERATOR_NAME', undefined],
  ['EXPO_PUBLIC_OPERATOR_NAME', ' - '],
  ['EXPO_PUBLIC_OPERATOR_EMAIL', undefined],
  ['EXPO_PUBLIC_OPERATOR_EMAIL', 'mailto:privacy@varda.test'],
  ['BUILD_NUMBER', '1.2'],
])('a release build rejects %s=%s', (name, value) => {
  expect(() => validateSettings({ ...RELEASE_SETTINGS, [name]: value })).toThrow(name);
});

test('a development build accepts cleartext HTTP', () => {
  const overrides = { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000' };
  expect(() => validateSettings({ ...RELEASE_SETTINGS, ...overrides })).not.toThrow();
});
