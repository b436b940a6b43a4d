import { describe, expect, test } from 'vitest';
import { createSection } from '../../test/support/road-section.ts';
import { propagateAccessLevels } from './connectivity.ts';
import { createDistanceMarks } from './distance-marks.ts';
import { mergeEdges } from './merge-edges.ts';
import { findPlaceAccess } from './place-access.ts';

describe('propagateAccessLevels', () => {
  test('raises the level of a road that lies behind a ford', () => {
    const edges = [
      createSection(0, 1),
      createSection(1, 2, { accessLevel: 2 }),
      createSection(2, 3),
    ];
    expect(propagateAccessLevels(edges).map(({ accessLevel }) => accessLevel)).toEqual([0, 2, 2]);
  });

  test('drops a one-way dead end', () => {
    const edges = [createSection(0, 1), createSection(1, 2, { isOneWay: true })];
    expect(propagateAccessLevels(edges)).toEqual([edges[0]]);
  });
});

describe('mergeEdges', () => {
  test('merges a chain of edges regardless of their direction', () => {
    const edges = [createSection(1, 2), createSection(1, 0), createSection(3, 2)];
    expect(mergeEdges(edges)).toMatchObject([{ startJunction: 0, endJunction: 3, lengthM: 3336 }]);
  });

  test('keeps a ford in its own section', () => {
    expect(mergeEdges([createSection(0, 1), createSection(1, 2, { fordCount: 1 })])).toHaveLength(
      2
    );
  });
});

test('createDistanceMarks replaces the vertices of a straight road with kilometre marks', () => {
  const line = [64, 64.001, 64.002, 64.003, 64.02, 64.024].map((lat) => [-20, lat]);
  expect(createDistanceMarks(line).map(([, lat]) => lat.toFixed(3))).toEqual([
    '64.000',
    '64.008',
    '64.016',
    '64.024',
  ]);
});

test.each([
  ['Gullfoss', 'car', { lat: 64.3271, lng: -20.1199 }],
  ['Landmannalaugar', '4x4', { lat: 63.9908, lng: -19.0605 }],
  ['Heimaey', 'ferry', { lat: 63.4427, lng: -20.2734 }],
  ['Grímsvötn', 'foot', { lat: 64.4164, lng: -17.3167 }],
])('findPlaceAccess classifies %s as %s', (_name, expectedMode, point) => {
  expect(findPlaceAccess(point).by).toBe(expectedMode);
});
