import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { relative, resolve } from 'node:path';
import { build } from 'esbuild';

// Usage: node build.js <entry file> <output directory>
//
// Bundles the workspaces' TypeScript. Loading it through tsx takes about three times the CPU time
// at each start. The output directory must be inside server/, where its packages resolve.

const [entryPath, outputDirectory] = process.argv.slice(2).map((path) => resolve(path));

const workspacesOnly = {
  name: 'workspaces-only',
  setup({ onResolve }) {
    onResolve({ filter: /^[^.]/ }, ({ kind, path }) =>
      kind === 'entry-point' || path.startsWith('@varda/') ? undefined : { external: true }
    );
  },
};

/** Migrations and worker scripts are located relative to the source file that names them. */
const sourceModuleUrls = {
  name: 'source-module-urls',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const relativePath = JSON.stringify(relative(outputDirectory, path));
      const sourceUrl = `new URL(${relativePath}, import.meta.url).href`;
      const source = await readFile(path, 'utf8');
      return { contents: source.replaceAll('import.meta.url', sourceUrl), loader: 'ts' };
    });
  },
};

const { outputFiles } = await build({
  entryPoints: [entryPath],
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [workspacesOnly, sourceModuleUrls],
  write: false,
});

// Files are replaced atomically, because another instance may be importing them.
await mkdir(outputDirectory, { recursive: true });
for (const { path, contents } of outputFiles) {
  const temporaryPath = `${path}.${process.pid}`;
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, path);
}
