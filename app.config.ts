import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { getGoogleSignInPlugins } from './plugins/google-sign-in';
import { PERMISSION_TEXTS } from './plugins/permission-texts';

for (const name of ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MAPBOX_TOKEN']) {
  if (!(name in process.env))
    throw new Error(`${name} is not set. See docs/developer/phone-builds.md.`);
}

const english = PERMISSION_TEXTS.en;
const inBackground = english.NSLocationAlwaysAndWhenInUseUsageDescription;

const config: ExpoConfig = {
  name: 'Varða',
  slug: 'varda',
  scheme: 'varda',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: english },
    de: { ios: PERMISSION_TEXTS.de },
    is: { ios: PERMISSION_TEXTS.is },
  },
  ios: {
    bundleIdentifier: 'app.varda',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.varda',
    // The database holds positions and bookings, which stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2C6355',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-apple-authentication',
    ...getGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    'expo-background-task',
    './plugins/with-push-service.ts',
    '@rnmapbox/maps',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F4F6F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111514' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: inBackground,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.NSPhotoLibraryUsageDescription,
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
