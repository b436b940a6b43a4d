import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

// Generates ios/ and android/ in a copy of the project. This needs neither platform's SDK.

let projectDirectory;

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'varda-prebuild-'));
  for (const name of ['package.json', 'app.config.ts']) cpSync(name, join(projectDirectory, name));
  for (const name of ['assets', 'node_modules', 'plugins', 'src']) {
    symlinkSync(resolve(name), join(projectDirectory, name));
  }
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.varda.test',
      EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
      EXPO_PUBLIC_OPERATOR_NAME: 'Example ehf.',
      EXPO_PUBLIC_OPERATOR_EMAIL: 'privacy@varda.test',
    },
  });
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const readAndroidManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile('ios/Vara/Info.plist').replace(/>\s+</g, '><');

test.each(['en', 'de', 'is'])('every iOS permission text is localized for %s', (language) => {
  // expo-dev-client removes the local network text from release builds.
  const expectedKeys = listMatches(readInfoPlist(), /<key>(NS(?!LocalNetwork)\w+Description)</g);
  const strings = readProjectFile(`ios/Vara/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(listMatches(strings, /^(\w+) =/gm)).toEqual(expectedKeys);
});

test('iOS declares the background modes of the location and catch-up tasks', () => {
  const [, modes] = /UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(readInfoPlist());
  expect(listMatches(modes, /<string>(\w+)/g)).toEqual(['fetch', 'location', 'processing']);
});

test('iOS adopts the scene lifecycle, which the iOS 27 SDK requires', () => {
  expect(readInfoPlist()).toContain('UIApplicationSceneManifest');
});

test('iOS starts the React host without a scene', () => {
  expect(readProjectFile('ios/Vara/AppDelegate.swift')).toMatch(
    /let factory = .*initializeReactHost.*return super.application\(application, didFinish/s
  );
});

test('iOS blocks cleartext HTTP', () => {
  expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
});

test('the iOS privacy manifest declares the precise location', () => {
  expect(readProjectFile('ios/Vara/PrivacyInfo.xcprivacy')).toContain('TypePreciseLocation');
});

test('Android requests only the expected permissions', () => {
  expect(listMatches(readAndroidManifest(), /android\.permission\.(\w+)"\/>/g)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('the Android push service has the specialUse type', () => {
  expect(readAndroidManifest()).toMatch(/ForegroundService" [^>]*ServiceType="specialUse"/);
});

test('the Android release manifest does not allow cleartext HTTP', () => {
  expect(readAndroidManifest()).not.toContain('usesCleartextTraffic');
});
