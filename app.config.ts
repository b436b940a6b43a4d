import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Varða',
  slug: 'varda',
  scheme: 'varda',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.varda' },
  android: { package: 'app.varda' },
  plugins: ['expo-router', 'expo-sqlite'],
  experiments: { typedRoutes: true },
};

export default config;
