import { writeFileSync } from 'node:fs';
import { loadBundledPlaces } from '@varda/content/catalogue';
import { hashPlaces } from './hash-places.ts';

const version = hashPlaces(loadBundledPlaces());
writeFileSync('content/catalogue-version.json', `${JSON.stringify({ version }, null, 2)}\n`);
console.log(`Catalogue version: ${version}`);
