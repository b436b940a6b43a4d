import { runUntilSignalled } from '@varda/server/process';
import { startExpo } from '../../scripts/expo-cli.ts';
import { startDevServer } from '../server/start.ts';
import { together } from './together.ts';

runUntilSignalled(async () => {
  const host = process.argv[2];
  if (!host) {
    throw new Error(
      "Give this computer's address on the phone's network: npm run dev:phone -- 192.168.1.20"
    );
  }
  const apiUrl = `http://${host}:${process.env.PORT || 4000}`;
  const server = await startDevServer({ ...process.env, HOST: host, PUBLIC_URL: apiUrl });
  const expo = startExpo('.', ['start', '--dev-client'], {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
  return together(server, expo);
});
