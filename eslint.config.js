const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const ban = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });

const STAND_INS = ban('(^|/)(dev|test|bench)/', 'Only dev/, test/ and bench/ use stand-ins.');
const SERVER = ban('(^|/)server/', 'App and server meet only in core/.');
const APP = ban('^@/|^react|^expo', 'App and server meet only in core/.');
const BARRELS = ban(
  '^(lucide-react-native|date-fns|date-fns/locale)$',
  'Metro bundles the whole library: import the single file.',
  true
);
const VIEWS = ban('^@/components/', 'Imports run from components towards services.');
const STATE = ban('^@/(hooks|stores)/', 'Imports run from hooks and stores towards services.');
const REPOSITORIES = ban('\\.repo(\\.ts)?$', 'Reach repositories through a service.', true);
const SERVICES = ban('\\.service(\\.ts)?$', 'Imports run from services towards repositories.');
const SQL = ban('^drizzle-orm', 'SQL belongs in a repository.');

const layer = (files, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const inApp = [STAND_INS, SERVER, BARRELS];
const inServer = [STAND_INS, APP];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '.cache', 'android', 'ios', 'src/uniwind-types.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler checks what packages export; parsing them again here takes minutes.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  layer(['index.tsx', 'app/**/*.tsx', 'src/components/**/*.{ts,tsx}'], [...inApp, REPOSITORIES]),
  layer(['src/*.{ts,tsx}'], inApp),
  layer(['src/{hooks,stores}/**/*.{ts,tsx}'], [...inApp, VIEWS, REPOSITORIES]),
  layer(['src/{services,lib,constants,i18n}/**/*.{ts,tsx}'], [...inApp, VIEWS, STATE]),
  layer(['src/services/db/**/*.ts'], [...inApp, VIEWS, STATE, SERVICES]),
  layer(['core/**/*.ts', 'content/**/*.ts'], [STAND_INS, SERVER, APP]),
  layer(['server/**/*.ts'], inServer),
  layer(['server/**/*.routes.ts'], [...inServer, SQL]),
  layer(['server/**/*.repo.ts'], [...inServer, SERVICES]),
  layer(['scripts/**/*.ts', 'plugins/**/*.ts'], [STAND_INS]),
]);
