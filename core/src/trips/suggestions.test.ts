import { expect, test } from 'vitest';
import {
  buildItem,
  createSight,
  buildRoutedDays,
  buildRoutedResult,
  GULLFOSS,
  interpolatePoint,
  REYKJAVIK,
  VIK,
} from '../../../test/support/trips.ts';
import { createPlaceDraft, findClosestDay, listSuggestions } from './suggestions.ts';

const ROADSIDE = interpolatePoint(REYKJAVIK, VIK, 0.5);
const items = [buildItem('start', { ...REYKJAVIK, placeId: 'planned' }), buildItem('end', VIK)];
const [day] = buildRoutedDays(items);

test('a roadside sight is suggested at the index where the route passes it', () => {
  const place = createSight('sight', ROADSIDE);
  expect(listSuggestions(day, items, [place])).toEqual([{ place, itemIndex: 1 }]);
});

test.each([
  ['is far from the road', GULLFOSS],
  ['is next to a stop', VIK],
  ['is already planned', { id: 'planned' }],
  ['is out of season', { season: { from: 5, to: 9 } }],
  ['needs a 4x4', { access: { by: '4x4', walkKm: 0 } }],
  ['has no visitMinutes', { visitMinutes: undefined }],
  ['has low notability', { notability: 1 }],
])('a place that %s is not suggested', (_description, fields) => {
  expect(listSuggestions(day, items, [createSight('sight', { ...ROADSIDE, ...fields })])).toEqual(
    []
  );
});

test('a sight that needs a 4x4 is suggested on a day that already needs one', () => {
  const [highlandDay] = buildRoutedDays(items, (request) =>
    buildRoutedResult(request, { needs4x4: true })
  );
  const place = createSight('sight', { ...ROADSIDE, access: { by: '4x4', walkKm: 0 } });
  expect(listSuggestions(highlandDay, items, [place])).toEqual([{ place, itemIndex: 1 }]);
});

test('a day without a leg suggests sights near the previous stop', () => {
  const emptyDay = buildRoutedDays(items)[1];
  const places = [createSight('near', VIK), createSight('far', GULLFOSS)];
  expect(listSuggestions(emptyDay, items, places)).toEqual([{ place: places[0], itemIndex: 0 }]);
});

test('findClosestDay returns the date with the nearest stop', () => {
  const days = buildRoutedDays([items[0], { ...items[1], date: '2027-12-05' }]);
  expect(findClosestDay(days, interpolatePoint(REYKJAVIK, VIK, 0.9))?.date).toBe('2027-12-05');
});

test('createPlaceDraft turns an accommodation into a one-night hotel', () => {
  const place = createSight('inn', { ...VIK, category: 'accommodation' });
  expect(createPlaceDraft(place, '2027-12-31', 'de')).toMatchObject({
    kind: 'hotel',
    endDate: '2028-01-01',
  });
});
