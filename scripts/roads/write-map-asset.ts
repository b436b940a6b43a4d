import { writeFileSync } from 'node:fs';
import { loadRoadLines } from '@varda/content/roads';

const OUTPUT_FILE = new URL('../../assets/map/road-lines.geojson', import.meta.url);

writeFileSync(OUTPUT_FILE, `${JSON.stringify(loadRoadLines())}\n`);
