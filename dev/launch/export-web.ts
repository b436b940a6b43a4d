import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, runExpo } from '../../scripts/expo-cli.ts';

const SCRIPT_DIRECTORY = join(ROOT, 'dev/dist/_expo/static/js/web');

// On two cores, Metro's default is a single worker.
const workerCount = String(availableParallelism());

await runExpo('dev', ['export', '--platform', 'web', '--no-minify', '--max-workers', workerCount], {
  // Babel's syntax trees outlive the default young generation, which makes collection slow.
  NODE_OPTIONS: '--max-semi-space-size=64',
});

// Every journey parses the bundle, so it must be small. Metro's minifier is far slower than esbuild.
await build({
  entryPoints: [join(SCRIPT_DIRECTORY, '*.js')],
  outdir: SCRIPT_DIRECTORY,
  allowOverwrite: true,
  minify: true,
  // The project's tsconfig.json would add "use strict" to the bundle.
  tsconfigRaw: {},
  logLevel: 'error',
});
