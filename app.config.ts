import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { getGoogleSignInPlugins } from './plugins/google-sign-in';
import { PERMISSION_TEXTS } from './plugins/permission-texts';
import { PRIVACY_MANIFEST } from './plugins/privacy-manifest';
import { validateSettings } from './plugins/validate-settings';

validateSettings(process.env);

/** Relative to android/app. */
const NOTIFEE_MAVEN_REPOSITORY = '../../node_modules/@notifee/react-native/android/libs';

const buildNumber = process.env.BUILD_NUMBER ?? '1';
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
    buildNumber,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // CFBundleName appears in system dialogs, and defaults to the ASCII project name "Vara".
    infoPlist: { CFBundleName: 'Varða', CFBundleAllowMixedLocalizations: true },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: 'app.varda',
    versionCode: Number(buildNumber),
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
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-apple-authentication',
    ...getGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] },
        // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/with-background-launch.ts',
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
        // Never requested. expo-location links CoreMotion, so the App Store requires the text.
        motionUsagePermission: english.NSMotionUsageDescription,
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
