import { expect, test } from 'vitest';
import { createPlace } from '../../../test/support/places.ts';
import { findNearbyPlaces } from './nearby.ts';

const ORIGIN = createPlace('origin');

function findNearbyIds(places) {
  return findNearbyPlaces([ORIGIN, ...places], ORIGIN).map(({ id }) => id);
}

test('places beyond 25 km are excluded', () => {
  const places = [createPlace('22km', { lat: 64.2 }), createPlace('33km', { lat: 64.3 })];
  expect(findNearbyIds(places)).toEqual(['22km']);
});

test('a category contributes at most two places', () => {
  const places = [3, 2, 1].map((index) => createPlace(`place-${index}`, { lat: 64 + index / 100 }));
  expect(findNearbyIds(places)).toEqual(['place-1', 'place-2']);
});

test('a notable place displaces a nearer minor place', () => {
  const places = [
    createPlace('minor-1km', { lat: 64.01 }),
    createPlace('minor-2km', { lat: 64.02 }),
    createPlace('notable-11km', { lat: 64.1, notability: 5 }),
  ];
  expect(findNearbyIds(places)).toEqual(['minor-1km', 'notable-11km']);
});
