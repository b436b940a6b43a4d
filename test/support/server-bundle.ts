import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from '../../scripts/expo-cli.ts';

const ENTRIES = {
  production: { entryPath: 'server/main.ts', outputDirectory: 'server/dist' },
  dev: { entryPath: 'dev/server/main.ts', outputDirectory: 'server/.cache/dist' },
};
const builtEntryNames = new Set<string>();

/** Bundles an entry as its npm script does, once per process. Returns the path of the bundle. */
export function buildServerBundle(entryName: keyof typeof ENTRIES) {
  const { entryPath, outputDirectory } = ENTRIES[entryName];
  if (!builtEntryNames.has(entryName)) {
    execFileSync(process.execPath, ['server/build.js', entryPath, outputDirectory], { cwd: ROOT });
    builtEntryNames.add(entryName);
  }
  return join(ROOT, outputDirectory, 'main.js');
}
