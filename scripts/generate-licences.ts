import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './expo-cli.ts';
import { packJson } from './pack-json.ts';

// Writes the data of the Licences screen. It covers the app's direct dependencies and every package
// in the source maps of `npm run export:phones`.

const BUNDLE_DIRECTORY = join(ROOT, 'dist/_expo/static/js');
const OUTPUT_FILE = join(ROOT, 'src/constants/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

interface Manifest {
  name: string;
  license: string;
  dependencies: Record<string, string>;
}

function readJson<T>(...pathSegments: string[]): T {
  return JSON.parse(readFileSync(join(...pathSegments), 'utf8')) as T;
}

function listPackageDirectories(): string[] {
  const bundledDirectories = readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => readJson<{ sources: string[] }>(BUNDLE_DIRECTORY, file).sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
  const dependencyDirectories = Object.keys(readJson<Manifest>(ROOT, 'package.json').dependencies)
    .filter((name) => !name.startsWith('@varda/'))
    .map((name) => `node_modules/${name}`);
  const directories = [...bundledDirectories, ...dependencyDirectories];
  return [...new Set(directories.map((directory) => join(ROOT, directory)))];
}

function readLicenceParagraphs(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .flatMap((entry) => readFileSync(join(directory, entry.name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const licencesByName = new Map(
  listPackageDirectories().map((directory) => {
    const { name, license } = readJson<Manifest>(directory, 'package.json');
    return [name, { name, spdxId: license, paragraphs: readLicenceParagraphs(directory) }];
  })
);
const licences = [...licencesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

// Most licences differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = [...new Set(licences.flatMap((licence) => licence.paragraphs))];
const packages = licences.map((licence) => ({
  name: licence.name,
  spdxId: licence.spdxId,
  paragraphIndexes: licence.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}));

writeFileSync(OUTPUT_FILE, `${JSON.stringify(packJson({ packages, paragraphs }))}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_FILE}`);
