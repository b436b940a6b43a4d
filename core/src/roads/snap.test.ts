import { expect, test } from 'vitest';
import { createSection } from '../../../test/support/road-section.ts';
import { ACCESS_LEVEL } from './access-level.ts';
import { createSnapper } from './snap.ts';

test('projects a point onto the section between its junctions', () => {
  const snapPoint = createSnapper([createSection(0, 4)]);
  expect(snapPoint({ lat: 64.01, lng: -20.02 }, ACCESS_LEVEL.allYear)).toMatchObject([
    { fraction: expect.closeTo(0.25), gapKm: expect.closeTo(0.975) },
  ]);
});

test.each([
  [-20.2, 1],
  [-20.21, 0],
])('applies the 10 km limit: longitude %d has %d snaps', (lng, expectedCount) => {
  const snapPoint = createSnapper([createSection(0, 4)]);
  expect(snapPoint({ lat: 64.01, lng }, ACCESS_LEVEL.allYear)).toHaveLength(expectedCount);
});

test.each([
  ['a section above the access level', { accessLevel: ACCESS_LEVEL.highland }],
  ['a ferry', { roadClass: 'ferry' }],
])('skips %s', (_description, overrides) => {
  const road = createSection(0, 1);
  const snapPoint = createSnapper([road, createSection(1, 4, overrides)]);
  expect(snapPoint({ lat: 64.03, lng: -20 }, ACCESS_LEVEL.summer)[0].section).toBe(road);
});
