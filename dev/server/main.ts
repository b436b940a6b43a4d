import { runUntilSignalled } from '@varda/server/process';
import { startDevServer } from './start.ts';

runUntilSignalled(() => startDevServer(process.env));
