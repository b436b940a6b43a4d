import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

/** Files that call `vi.mock` or set TZ. All others share a process and its imported modules. */
const ISOLATED_FILES = [
  'server/src/media/media.test.ts',
  'src/services/push/push.service.test.ts',
  'test/trips/time-zones.test.ts',
];

// `*.test.ts` runs here, in Node. `*.test.tsx` needs React Native and runs under jest-expo.
export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: 3,
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    silent: 'passed-only',
    setupFiles: 'test/support/vitest-setup.ts',
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          isolate: false,
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          globalSetup: 'test/support/template-database.ts',
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
    ],
  },
});
