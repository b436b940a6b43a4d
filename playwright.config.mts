import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/browser.ts';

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
  use: { launchOptions: chromiumOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
