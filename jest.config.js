// `*.test.tsx` needs React Native and runs here, once for each phone. `*.test.ts` runs under Vitest.

/** Package name prefixes. These need Babel for Flow syntax or for Expo's preset. */
const BABEL_PACKAGES = ['@?react-native', '@?expo', '@notifee'];
const ESBUILD_PACKAGES = [
  '@rnmapbox',
  '@shopify',
  '@swmansion',
  'expo-(?!modules-core)[^/]+',
  'lucide-react-native',
  'react-native-(calendars|draggable-flatlist|gesture-handler|reanimated|screens|svg)',
  'standard-navigation',
  'uniwind',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const babelOptions = {
    configFile: false,
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  };
  return {
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: [
      '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
      '<rootDir>/test/phones/hermes.ts',
      '<rootDir>/test/phones/native-modules.ts',
      '<rootDir>/test/phones/layout-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phones/theme.ts'],
    moduleNameMapper: {
      // Metro resolves this entry too. The prebuilt one logs a warning about its JSX transform.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
      '\\.css$': '<rootDir>/test/phones/no-styles.json',
      '\\.geojson$': '<rootDir>/test/phones/asset-module.json',
    },
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.m?[jt]sx?$`]: [
        '<rootDir>/test/phones/esbuild-transformer.cjs',
        { platform },
      ],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
      // React's prebuilt renderers are plain JavaScript.
      '/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  // The default leaves one core idle.
  maxWorkers: '100%',
  testTimeout: 180_000,
  projects: ['ios', 'android'].map(createProject),
};
