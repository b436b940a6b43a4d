import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compassPoint, distanceKm, ICELAND, isInside } from './geo.ts';

const reykjavik = { lat: 64.1466, lng: -21.9426 };
const akureyri = { lat: 65.6835, lng: -18.1105 };

test('Akureyri lies about 249 km north-east of Reykjavík', () => {
  expect(distanceKm(reykjavik, akureyri)).toBeCloseTo(248.6, 0);
  expect(compassPoint(reykjavik, akureyri)).toBe('ne');
  expect(compassPoint(akureyri, reykjavik)).toBe('sw');
});

test('Grímsey is in Iceland and Tórshavn is not', () => {
  expect(isInside({ lat: 66.55, lng: -18.0 }, ICELAND)).toBe(true);
  expect(isInside({ lat: 62.01, lng: -6.77 }, ICELAND)).toBe(false);
});

test('a detour is never shorter than the direct way', () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(point, point, point, (a, b, c) => {
      expect(distanceKm(a, b) + distanceKm(b, c)).toBeGreaterThanOrEqual(distanceKm(a, c) - 0.001);
    }),
    { seed: 1 }
  );
});
