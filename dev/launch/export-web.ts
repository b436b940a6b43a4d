import { availableParallelism } from 'node:os';
import { runExpo } from '../../scripts/expo-cli.ts';

// On two cores, Metro's default is a single worker.
const workerCount = String(availableParallelism());

await runExpo('dev', ['export', '--platform', 'web', '--max-workers', workerCount], {
  // Babel's syntax trees outlive the default young generation, which makes collection slow.
  NODE_OPTIONS: '--max-semi-space-size=64',
});
