import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { build } from 'esbuild';

// Usage: node build.js <entry file> <output directory>
//
// Bundles the workspaces' TypeScript. Loading it through tsx takes about three times the CPU time
// at each start. The output directory must be inside server/, where its packages resolve.

const [entryPath, outputDirectory] = process.argv.slice(2).map((path) => resolve(path));

/** An alias to a path exempts a workspace from `packages: 'external'`. */
const workspaceAliases = {
  '@varda/content': resolve(import.meta.dirname, '../content'),
  '@varda/core': resolve(import.meta.dirname, '../core/src'),
  '@varda/server': resolve(import.meta.dirname, 'src'),
};

const { outputFiles } = await build({
  entryPoints: [entryPath],
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  alias: workspaceAliases,
  write: false,
});

// Files are replaced atomically, because another instance may be importing them.
mkdirSync(outputDirectory, { recursive: true });
for (const { path, contents } of outputFiles) {
  const temporaryPath = `${path}.${process.pid}`;
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, path);
}
