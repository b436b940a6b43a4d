import { expect, test } from 'vitest';
import { findRouteProgress } from './route-progress';

const NORTHBOUND = {
  km: 120,
  minutes: 100,
  startGapKm: 0,
  line: [
    [-20, 64],
    [-20, 65],
  ],
};
const EASTBOUND = {
  ...NORTHBOUND,
  line: [
    [-22, 65],
    [-20, 65],
  ],
};

test('remaining is proportional to the part of the line ahead of the position', () => {
  const { remaining } = findRouteProgress([NORTHBOUND], { lat: 64.25, lng: -20.001 });
  expect(remaining).toEqual({ km: expect.closeTo(90), minutes: expect.closeTo(75) });
});

test('remaining is null for a position 2 km off the line', () => {
  expect(findRouteProgress([NORTHBOUND], { lat: 64.5, lng: -20.04 }).remaining).toBeNull();
});

test('a position within startGapKm of the start is on the route', () => {
  const route = { ...NORTHBOUND, startGapKm: 2 };
  expect(findRouteProgress([route], { lat: 64, lng: -20.04 }).remaining.km).toBeCloseTo(120);
});

test('the route nearest to the position is selected', () => {
  expect(findRouteProgress([NORTHBOUND, EASTBOUND], { lat: 65.1, lng: -21.5 }).route).toBe(
    EASTBOUND
  );
});

test('without a position the first route is selected', () => {
  expect(findRouteProgress([NORTHBOUND, EASTBOUND], null)).toEqual({
    route: NORTHBOUND,
    remaining: null,
  });
});

test('a zero-length line yields finite values', () => {
  const route = {
    km: 0,
    minutes: 0,
    startGapKm: 0,
    line: [
      [-20, 64],
      [-20, 64],
    ],
  };
  expect(findRouteProgress([route], { lat: 64, lng: -20 }).remaining).toEqual({
    km: 0,
    minutes: 0,
  });
});
