import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadBundledPlaces } from '@varda/content/catalogue';
import { encodeRoadTable } from '@varda/core/roads/table';
import { propagateAccessLevels } from './connectivity.ts';
import { createDistanceMarks } from './distance-marks.ts';
import { mergeEdges } from './merge-edges.ts';
import { readSourceEdges } from './read-source.ts';
import { selectEdges } from './select-edges.ts';

const OUTPUT_FILE = new URL('../../content/roads.json', import.meta.url);

const dataDirectory = process.argv.at(2);
if (!dataDirectory) throw new Error('Usage: tsx scripts/roads/build.ts <reference data directory>');

const sourceEdges = propagateAccessLevels(readSourceEdges(join(dataDirectory, 'roads')));
const sections = mergeEdges(selectEdges(sourceEdges, loadBundledPlaces()))
  .map((section) => ({ ...section, line: createDistanceMarks(section.line) }))
  .sort((a, b) => a.roadNumber.localeCompare(b.roadNumber, 'en', { numeric: true }));

const json = JSON.stringify(encodeRoadTable(sections));
writeFileSync(OUTPUT_FILE, `${json.replaceAll('],', '],\n')}\n`);

const totalKm = sections.reduce((sum, { lengthM }) => sum + lengthM / 1000, 0);
console.log(`Wrote ${sections.length} sections, ${Math.round(totalKm)} km`);

// Imported dynamically because it loads the table written above.
await import('./write-map-asset.ts');
