import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildQuakeFeature, buildQuakeReply } from '../../../dev/server/met-office-replies.ts';
import { parseQuakes } from './parse-quakes.ts';

function buildFeature(properties = {}) {
  const time = '2027-03-01T12:00:00Z';
  return buildQuakeFeature({ id: 'a', lat: 63.9, lng: -22.3, magnitude: 3, time, properties });
}

const parseFeatures = (...features) => parseQuakes(buildQuakeReply(features));

test('reads coordinates as longitude, latitude', () => {
  expect(parseFeatures(buildFeature()).events).toMatchObject([{ id: 'a', lat: 63.9, lng: -22.3 }]);
});

test.each([[null], [[]]])('reads features: %j as no events', (features) => {
  expect(parseQuakes(buildQuakeReply(features))).toEqual({ events: [], invalidIds: [] });
});

test('keeps an unclassified event with type null', () => {
  expect(parseFeatures(buildFeature({ type: null })).events).toHaveLength(1);
});

test.each(['explosion', 'not existing', 'not locatable', 'anthropogenic event', 'other'])(
  'omits an event of type "%s"',
  (type) => {
    expect(parseFeatures(buildFeature({ type }))).toEqual({ events: [], invalidIds: [] });
  }
);

test.each([
  [2.949, 2.9],
  [2.95, 3],
  [-0.04, 0],
  [-0.58814, -0.6],
  [7.2, 7.2],
])('rounds magnitude %f to %f', (magnitude, expected) => {
  expect(parseFeatures(buildFeature({ magnitude })).events[0].magnitude).toBe(expected);
});

test.each([
  '2027-03-01T12:00:00.5Z',
  '2027-03-01T12:00:00.500185Z',
  '2027-03-01T12:00:00.500+00:00',
  '2027-03-01T12:00:00.500',
])('reads time %s as UTC', (time) => {
  const [event] = parseFeatures(buildFeature({ time })).events;
  expect(event.time.toISOString()).toBe('2027-03-01T12:00:00.500Z');
});

test('keeps an event without the optional properties', () => {
  const feature = buildFeature();
  for (const name of ['depth', 'region', 'updated_time', 'evaluation_mode', 'type']) {
    delete feature.properties[name];
  }
  expect(parseFeatures(feature).events).toMatchObject([{ depthKm: null, isReviewed: false }]);
});

test('keeps the last updated of two features with the same id', () => {
  const { events } = parseFeatures(
    buildFeature({ magnitude: 3.6, updated_time: '2027-03-01T12:10:00.25Z' }),
    buildFeature({ magnitude: 2.4, updated_time: '2027-03-01T12:10:00.2Z' })
  );
  expect(events).toMatchObject([{ magnitude: 3.6 }]);
});

test.each([
  ['a null magnitude', buildFeature({ event_id: 'b', magnitude: null }), 'b'],
  ['an invalid time', buildFeature({ event_id: 'b', time: 'today' }), 'b'],
  ['a null geometry', { ...buildFeature({ event_id: 'b' }), geometry: null }, 'b'],
  ['a NUL in its id', buildFeature({ event_id: 'b\0' }), null],
])('reports a feature with %s as invalid', (_description, feature, expectedId) => {
  expect(parseFeatures(feature, buildFeature()).invalidIds).toEqual([expectedId]);
});

test('keeps a valid event among arbitrary JSON values', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (values) => {
      expect(parseFeatures(...values, buildFeature()).events).toMatchObject([{ id: 'a' }]);
    }),
    { seed: 1 }
  );
});

test.each([['<html>'], [null], [{ detail: [] }], [{ features: [{ id: 1 }] }]])(
  'throws for the body %j',
  (body) => {
    expect(() => parseQuakes(body)).toThrow();
  }
);
