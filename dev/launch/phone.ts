import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runUntilSignalled } from '@varda/server/process';
import { ROOT, startExpo } from '../../scripts/expo-cli.ts';
import { startDevServer } from '../server/start.ts';
import { together } from './together.ts';

/** In a development bundle, env files override the environment, and this file overrides the others. */
function writeApiUrl(apiUrl: string): void {
  const path = join(ROOT, '.env.development.local');
  const contents = existsSync(path) ? readFileSync(path, 'utf8') : '';
  const otherSettings = contents.replace(/^EXPO_PUBLIC_API_URL=.*\n?/gm, '');
  writeFileSync(path, `EXPO_PUBLIC_API_URL=${apiUrl}\n${otherSettings}`);
}

runUntilSignalled(async () => {
  const host = process.argv[2];
  if (!host) {
    throw new Error(
      "Give this computer's address on the phone's network: npm run dev:phone -- 192.168.1.20"
    );
  }
  const apiUrl = `http://${host}:${process.env.PORT || 4000}`;
  const server = await startDevServer({ ...process.env, HOST: host, PUBLIC_URL: apiUrl });
  writeApiUrl(apiUrl);
  const expo = startExpo('.', ['start', '--dev-client'], {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
  return together(server, expo);
});
