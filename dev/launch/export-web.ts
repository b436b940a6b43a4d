import { availableParallelism } from 'node:os';
import { runExpo } from '../../scripts/expo-cli.ts';

// On two cores, Metro's default is a single worker.
const workerCount = String(availableParallelism());

// Minifying would add a third to the time of a cold export.
const options = ['--platform', 'web', '--no-minify', '--max-workers', workerCount];

await runExpo('dev', ['export', ...options], {
  // Babel's syntax trees outlive the default young generation, which makes collection slow.
  NODE_OPTIONS: '--max-semi-space-size=64',
});
