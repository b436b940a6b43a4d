import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { createDevEnvironment } from '../../dev/server/create-dev-server.ts';
import { startAppleServer } from '../../test/support/apple-server.ts';
import { readSettings, settingsSchema } from './settings.ts';

const VALID_ENVIRONMENT = createDevEnvironment({ AUTH_SECRET: 'q3Zr8LmW0vXc5TnB7yHk2JdF9sGa4PeU' });

test('accepts a complete environment', () => {
  const environment = { ...VALID_ENVIRONMENT, TRUSTED_PROXIES: 'loopback, 192.0.2.0/24' };
  expect(readSettings(environment).TRUSTED_PROXIES).toEqual(['loopback', '192.0.2.0/24']);
});

test.each([
  ['AUTH_SECRET', '  '],
  ['AUTH_SECRET', 'q3Zr8LmW0vXc5TnB'],
  ['AUTH_SECRET', 'ab'.repeat(32)],
  ['AUTH_SECRET', 'please-change-me-before-going-live-123'],
  ['AUTH_SECRET', createDevEnvironment({}).AUTH_SECRET],
  ['DATABASE_URL', 'mysql://localhost/varda'],
  ['DATABASE_TIMEOUT_SECONDS', '0'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'http://api.varda.test'],
  ['PUBLIC_URL', 'http://localhost.varda.test'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['SMTP_URL', 'mail.varda.test'],
  ['MEDIA_DIR', 'media'],
  ['APPLE_TEAM_ID', 'app.varda'],
  ['APPLE_PRIVATE_KEY_FILE', 'missing.p8'],
  ['APPLE_PRIVATE_KEY_FILE', 'package.json'],
])('rejects %s=%s and names the setting', (name, value) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

test.each(['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY_FILE'])(
  'APPLE_CLIENT_IDS requires %s',
  (name) => {
    const environment = { ...VALID_ENVIRONMENT, APPLE_CLIENT_IDS: 'app.varda' };
    expect(() => readSettings(environment)).toThrow(`${name}: is required`);
  }
);

test('accepts APPLE_CLIENT_IDS with a signing key', async () => {
  const apple = await startAppleServer();
  onTestFinished(apple.close);
  const environment = { ...VALID_ENVIRONMENT, ...apple.settings, APPLE_CLIENT_IDS: 'app.varda' };
  expect(readSettings(environment)).toMatchObject(apple.settings);
});

test('the production page documents every setting', () => {
  const page = readFileSync(new URL('../../docs/developer/production.md', import.meta.url), 'utf8');
  const names = Object.keys(settingsSchema.shape);
  expect(names.filter((name) => !page.includes(`| \`${name}\``))).toEqual([]);
});
