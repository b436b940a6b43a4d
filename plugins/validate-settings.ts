import { z } from 'zod';

type Environment = Record<string, string | undefined>;

function createSettingError(message: string): Error {
  return new Error(`${message}. See docs/developer/phone-builds.md.`);
}

/** Throws for a setting that would produce a build without a server, maps or an operator. */
export function validateSettings(environment: Environment): void {
  const { EXPO_PUBLIC_API_URL: apiUrl = '', EXPO_PUBLIC_MAPBOX_TOKEN: token = '' } = environment;
  const { EXPO_PUBLIC_OPERATOR_NAME: operatorName = '' } = environment;
  const { EXPO_PUBLIC_OPERATOR_EMAIL: operatorEmail = '' } = environment;
  const { BUILD_NUMBER: buildNumber = '1', NODE_ENV: mode } = environment;

  if (!/^https?:\/\//.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw createSettingError(`EXPO_PUBLIC_API_URL "${apiUrl}" is not an HTTP(S) URL`);
  }
  // Release builds block cleartext HTTP, which the app would report as a missing connection.
  if (mode === 'production' && !apiUrl.startsWith('https://')) {
    throw createSettingError(`EXPO_PUBLIC_API_URL "${apiUrl}" must use HTTPS in a release build`);
  }
  // The token is embedded in the bundle. The message omits it, because it may be a secret token.
  if (!token.startsWith('pk.')) {
    throw createSettingError('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token starting with "pk."');
  }
  if (!/\p{L}/u.test(operatorName)) {
    throw createSettingError(`EXPO_PUBLIC_OPERATOR_NAME "${operatorName}" is not a name`);
  }
  if (!z.email().safeParse(operatorEmail).success) {
    throw createSettingError(
      `EXPO_PUBLIC_OPERATOR_EMAIL "${operatorEmail}" is not an email address`
    );
  }
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw createSettingError(`BUILD_NUMBER "${buildNumber}" is not a positive integer`);
  }
}
