import { isInside } from '@varda/core/geo';
import { expect, test } from 'vitest';
import { fitOverlay, fitPoints, ICELAND_FOCUS, omitUnchangedZoom } from './focus';

const VIK = { lat: 63.42, lng: -19.01 };
const HOFN = { lat: 64.25, lng: -15.21 };

test('fitPoints returns Iceland for an empty list', () => {
  expect(fitPoints([])).toBe(ICELAND_FOCUS);
});

test('fitOverlay includes line positions beyond the markers', () => {
  const { bounds } = fitOverlay({
    markers: [VIK],
    lines: [{ coordinates: [[HOFN.lng, HOFN.lat]] }],
  });
  expect([isInside(VIK, bounds), isInside(HOFN, bounds)]).toEqual([true, true]);
});

test('omitUnchangedZoom omits a zoom equal to the previous one', () => {
  expect(omitUnchangedZoom({ center: HOFN, zoom: 9 }, { center: VIK, zoom: 9 })).toEqual({
    center: HOFN,
  });
});

test('omitUnchangedZoom keeps a changed zoom', () => {
  expect(omitUnchangedZoom({ center: VIK, zoom: 12 }, { center: VIK, zoom: 9 })).toHaveProperty(
    'zoom',
    12
  );
});
