import { runUntilSignalled } from '@varda/server/process';
import { startExpo } from '../../scripts/expo-cli.ts';
import { APP_PORT, APP_URL } from '../server/app-url.ts';
import { startDevServer } from '../server/start.ts';
import { together } from './together.ts';

runUntilSignalled(async () => {
  const server = await startDevServer(process.env);
  console.log(`App          ${APP_URL}`);
  const expo = startExpo('dev', ['start', '--localhost', '--port', APP_PORT], {
    EXPO_PUBLIC_API_URL: server.context.settings.PUBLIC_URL,
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  return together(server, expo);
});
