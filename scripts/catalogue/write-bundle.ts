import { writeFileSync } from 'node:fs';
import { hashPlaces } from './hash-places.ts';
import { packCatalogue } from './pack-catalogue.ts';

function writeJson(file: string, value: unknown): void {
  writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);
}

writeJson('content/packed-catalogue.json', packCatalogue());

// Imported late, because the module reads the file written above.
const { loadBundledPlaces } = await import('@varda/content/catalogue');
const version = hashPlaces(loadBundledPlaces());
writeJson('content/catalogue-version.json', { version });
console.log(`Catalogue version: ${version}`);
