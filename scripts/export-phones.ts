import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './expo-cli.ts';

// Exports the production bundles, and checks their size and the files that went into them.

const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 8;
const NOT_FOR_PHONES =
  /^\/?(dev|test|bench|server)\/|node_modules\/(maplibre-gl|@varda\/(dev|server))\/|\.test\.tsx?$/;

function inspect(platform: string): void {
  const folder = join(ROOT, 'dist/_expo/static/js', platform);
  const map = join(folder, readdirSync(folder).filter((file) => file.endsWith('.map'))[0]);
  const { sources } = JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] };
  const megabytes = statSync(map.replace(/\.map$/, '')).size / 1e6;
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));

  if (!sources.includes('/src/services/device/phone.ts')) {
    throw new Error(`The ${platform} source map doesn't list the real device services`);
  }
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files, none of dev/`);
  if (megabytes >= MAX_MEGABYTES) throw new Error(`The limit is ${MAX_MEGABYTES} MB`);
}

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo('.', [
  'export',
  '--source-maps',
  ...bytecode,
  ...PLATFORMS.flatMap((each) => ['--platform', each]),
]);
PLATFORMS.forEach(inspect);
