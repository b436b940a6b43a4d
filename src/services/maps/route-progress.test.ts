import { describe, expect, test } from 'vitest';
import { findRouteProgress } from './route-progress';

const DESTINATION = { lat: 65, lng: -20 };
const NORTHBOUND = {
  km: 120,
  minutes: 100,
  startGapKm: 0,
  endGapKm: 0,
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
  const { remaining } = findRouteProgress([NORTHBOUND], { lat: 64.25, lng: -20.001 }, DESTINATION);
  expect(remaining).toEqual({ mode: 'drive', km: expect.closeTo(90), minutes: expect.closeTo(75) });
});

test('remaining is null for a position 2 km off the line', () => {
  expect(
    findRouteProgress([NORTHBOUND], { lat: 64.5, lng: -20.04 }, DESTINATION).remaining
  ).toBeNull();
});

test('a position within startGapKm of the start is on the route', () => {
  const route = { ...NORTHBOUND, startGapKm: 2 };
  expect(
    findRouteProgress([route], { lat: 64, lng: -20.04 }, DESTINATION).remaining.km
  ).toBeCloseTo(120);
});

test('the route nearest to the position is selected', () => {
  expect(
    findRouteProgress([NORTHBOUND, EASTBOUND], { lat: 65.1, lng: -21.5 }, DESTINATION).route
  ).toBe(EASTBOUND);
});

test('without a position the first route is selected', () => {
  expect(findRouteProgress([NORTHBOUND, EASTBOUND], null, DESTINATION)).toEqual({
    route: NORTHBOUND,
    remaining: null,
  });
});

test('a zero-length line yields finite values', () => {
  const route = {
    km: 0,
    minutes: 0,
    startGapKm: 0,
    endGapKm: 0,
    line: [
      [-20, 64],
      [-20, 64],
    ],
  };
  expect(findRouteProgress([route], { lat: 64, lng: -20 }, DESTINATION).remaining).toEqual({
    mode: 'drive',
    km: 0,
    minutes: 0,
  });
});

describe('a route that ends 4 km before its destination', () => {
  const route = { ...NORTHBOUND, endGapKm: 4 };
  const destination = { lat: 65.036, lng: -20 };
  const getRemaining = (lat) =>
    findRouteProgress([route], { lat, lng: -20 }, destination).remaining;

  test('counts only the road as the remaining drive', () => {
    expect(getRemaining(64.5)).toMatchObject({ mode: 'drive', km: expect.closeTo(60) });
  });

  test('switches to the walk at the end of the road', () => {
    expect(getRemaining(65)).toMatchObject({ mode: 'walk', minutes: expect.closeTo(80, 0) });
  });

  test('counts down the walk beyond the road', () => {
    expect(getRemaining(65.027)).toMatchObject({ mode: 'walk', minutes: expect.closeTo(20, 0) });
  });
});
