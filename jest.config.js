// `*.test.tsx` needs React Native and runs here, once for each phone. `*.test.ts` runs under Vitest.

const UNBUILT_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@notifee',
  '@rnmapbox',
  '@shopify',
  '@swmansion',
  'lucide-react-native',
  'standard-navigation',
  'uniwind',
];

function projectFor(platform) {
  const preset = `jest-expo/${platform}`;
  const babel = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: [
      '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
      '<rootDir>/test/phones/native-modules.ts',
      '<rootDir>/test/phones/layout-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phones/theme.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/phones/no-styles.json',
      '\\.geojson$': '<rootDir>/test/phones/asset-module.json',
    },
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
  };
}

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(projectFor) };
