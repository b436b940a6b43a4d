import { EMPTY_FILTER } from '@varda/core/places/filter';
import { expect, test } from 'vitest';
import { createPlace } from '../../../test/support/places';
import { createPlacePredicate } from './place-predicate';

const ORIGIN = { lat: 64, lng: -20 };
// One degree of latitude is 111.2 km.
const PLACES = [
  createPlace('waterfall-0km'),
  createPlace('spring-49km', { category: 'hot_spring', lat: 64.44 }),
  createPlace('spring-51km', { category: 'hot_spring', lat: 64.46 }),
  createPlace('museum-111km', { category: 'museum', lat: 65 }),
];

function filterIds(conditions, origin = ORIGIN, savedIds = new Set()) {
  const predicate = createPlacePredicate({ ...EMPTY_FILTER, ...conditions }, origin, savedIds);
  return PLACES.filter(predicate).map(({ id }) => id);
}

test('the empty filter matches every place', () => {
  expect(filterIds({})).toHaveLength(PLACES.length);
});

test('categories are alternatives', () => {
  expect(filterIds({ categories: ['waterfall', 'museum'] })).toEqual([
    'waterfall-0km',
    'museum-111km',
  ]);
});

test('category and radius must both match', () => {
  expect(filterIds({ categories: ['hot_spring'], radiusKm: 50 })).toEqual(['spring-49km']);
});

test('the radius is ignored without an origin', () => {
  expect(filterIds({ radiusKm: 1 }, null)).toHaveLength(PLACES.length);
});

test('savedOnly matches the saved ids', () => {
  expect(filterIds({ savedOnly: true }, ORIGIN, new Set(['museum-111km']))).toEqual([
    'museum-111km',
  ]);
});

test.each([
  ['hidden_gem', true],
  ['hot_spring', true],
  ['waterfall', false],
])('a hidden gem of kind hot_pool matches the category %s: %s', (category, expected) => {
  const predicate = createPlacePredicate(
    { ...EMPTY_FILTER, categories: [category] },
    null,
    undefined
  );
  expect(predicate(createPlace('gem', { category: 'hidden_gem', kind: 'hot_pool' }))).toBe(
    expected
  );
});
