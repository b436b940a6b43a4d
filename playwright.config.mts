import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/browser.ts';

/** A page lives for seconds, so only its hottest functions repay the cost of optimization. */
const V8_FLAGS = [
  '--no-turbofan',
  '--liftoff-only',
  '--invocation-count-for-maglev=10000',
  // The next page in the renderer reuses the bytecode.
  '--no-flush-bytecode',
  '--min-semi-space-size=32',
].join(' ');

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Each worker has a server. More could exceed PostgreSQL's default limit of 100 connections.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: {
      ...chromiumOptions,
      args: [...chromiumOptions.args, `--js-flags=${V8_FLAGS}`],
    },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
