import { readFileSync } from 'node:fs';
import { loadRoadLines } from '@varda/content/roads';
import { expect, test } from 'vitest';

test('road-lines.geojson is current (run scripts/roads/write-map-asset.ts)', () => {
  const assetJson = readFileSync('assets/map/road-lines.geojson', 'utf8').trimEnd();
  // Compared as a boolean, because a diff of 2 MB is unreadable.
  expect(assetJson === JSON.stringify(loadRoadLines())).toBe(true);
});
