import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, pointSchema } from '../geo.ts';
import { snapToGrid } from './location.ts';

const OPTIONS = { seed: 1, numRuns: 2000 };
const createDegrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
const anyPoint = fc.record({ lat: createDegrees(-90, 90), lng: createDegrees(-180, 180) });
const inhabitedPoint = fc.record({ lat: createDegrees(-80, 85), lng: createDegrees(-180, 180) });

/** Returns the distances between the successive cell centres along a line through Iceland. */
function measureCellSpacingKm(latStep, lngStep) {
  const centers = Array.from({ length: 2000 }, (_, index) =>
    snapToGrid({ lat: 64.1 + index * latStep, lng: -21.9 + index * lngStep })
  );
  // Each row has its own column offsets, so only the axis of travel is measured.
  const points = centers.map(({ lat, lng }) => ({ lat, lng: lngStep === 0 ? 0 : lng }));
  const distances = points.slice(1).map((point, index) => distanceKm(points[index], point));
  return distances.filter((distance) => distance > 0);
}

test.each([
  ['north', 0.001, 0],
  ['east', 0, 0.001],
])('cells are 1 km apart going %s', (_direction, latStep, lngStep) => {
  const spacings = measureCellSpacingKm(latStep, lngStep);
  expect(Math.min(...spacings)).toBeCloseTo(1, 2);
  expect(Math.max(...spacings)).toBeCloseTo(1, 2);
});

test('the result is within half a cell diagonal of the input', () => {
  const isNear = (point) => distanceKm(point, snapToGrid(point)) < 0.71;
  fc.assert(fc.property(inhabitedPoint, isNear), OPTIONS);
});

test('points in the same cell give an identical result', () => {
  const property = fc.property(anyPoint, (point) => {
    const center = snapToGrid(point);
    const midpoint = { lat: (point.lat + center.lat) / 2, lng: (point.lng + center.lng) / 2 };
    expect(snapToGrid(midpoint)).toEqual(center);
  });
  fc.assert(property, OPTIONS);
});

test.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
])('the result for %j is a valid point', (point) => {
  expect(pointSchema.safeParse(snapToGrid(point)).success).toBe(true);
});
