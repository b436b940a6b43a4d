import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './expo-cli.ts';

// Exports the production bundles, and checks their size and their source files.

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = join(ROOT, 'dist');
const MAX_BUNDLE_MEGABYTES = 8;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|bench|server)\/|node_modules\/(maplibre-gl|@varda\/(dev|server))\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function readOutputJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, file), 'utf8')) as Value;
}

function getMegabytes(file: string): number {
  return statSync(join(OUTPUT_DIRECTORY, file)).size / 1e6;
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes('/src/services/device/phone.ts')) {
    throw new Error(`The ${platform} source map does not list /src/services/device/phone.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  }
}

function checkExport(platform: string): void {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  checkSources(platform, sources);

  const megabytes = getMegabytes(bundle);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files, none of dev/`);
  for (const { path } of assets.filter(({ ext }) => ext === 'geojson')) {
    console.log(`  plus ${getMegabytes(path).toFixed(2)} MB of map data in a GeoJSON asset`);
  }
  if (megabytes >= MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle exceeds the limit of ${MAX_BUNDLE_MEGABYTES} MB`);
  }
}

// Hermes has no compiler for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo('.', [
  'export',
  '--source-maps',
  ...bytecodeFlags,
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);
PLATFORMS.forEach(checkExport);
