import { readFileSync, writeFileSync } from 'node:fs';
import type { PlaceTable } from '@varda/content/place-row';
import { applyCorrections, type Corrections } from './apply-corrections.ts';
import { assignIds } from './assign-ids.ts';
import exclusions from './corrections/exclusions.json';
import overrides from './corrections/overrides.json';
import { deriveFacts } from './derive-facts.ts';
import { disambiguateNames } from './disambiguate-names.ts';
import { isPublic, isRelevant } from './filters.ts';
import { labelColocatedPlaces } from './label-colocated.ts';
import { locatePlaces } from './locate-places.ts';
import { mergeDuplicates } from './merge-duplicates.ts';
import { readSources } from './read-sources.ts';
import { readStreets } from './read-streets.ts';
import previousRetiredIds from './retired-ids.json';
import { writeTables } from './write-tables.ts';

const dataDirectory = process.argv[2];
if (!dataDirectory) {
  console.error('Usage: npx tsx scripts/catalogue/build.ts <data directory>');
  process.exit(1);
}

const previousTable: PlaceTable = JSON.parse(readFileSync('content/places.json', 'utf8'));
const previousPlaces = previousTable.rows.map(([id, name, kind, lat, lng]) => ({
  id,
  name,
  kind,
  lat,
  lng,
}));

const rows = applyCorrections(readSources(dataDirectory), { exclusions, overrides } as Corrections);
const candidates = mergeDuplicates(rows.filter(isPublic));
const relevantPlaces = locatePlaces(candidates).filter(isRelevant).map(deriveFacts);
const namedPlaces = disambiguateNames(relevantPlaces, readStreets(dataDirectory));
const labelledPlaces = labelColocatedPlaces(namedPlaces);
const { places, retiredIds } = assignIds(labelledPlaces, previousPlaces, previousRetiredIds);

writeTables(places);
writeFileSync('scripts/catalogue/retired-ids.json', `${JSON.stringify(retiredIds)}\n`);
console.log(`${places.length} places, ${retiredIds.length} retired ids`);

// Imported dynamically because it loads the tables written above.
await import('./write-bundle.ts');
