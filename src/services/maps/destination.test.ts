import { expect, test } from 'vitest';
import { buildDirectionsUrl, parseDestination } from './destination';

const DESTINATION = { lat: 64.3271, lng: -20.1199, name: 'Café (Vík) & bar' };

test('parseDestination converts string parameters', () => {
  expect(parseDestination({ lat: '64.5', lng: '-20', name: 'Vík' })).toEqual({
    lat: 64.5,
    lng: -20,
    name: 'Vík',
  });
});

test.each([undefined, '', 'NaN', '91', '64,5'])('parseDestination rejects lat %j', (lat) => {
  expect(parseDestination({ lat, lng: '-20' })).toBeNull();
});

test('parseDestination drops a blank name', () => {
  expect(parseDestination({ lat: '64', lng: '-20', name: ' ' })).toEqual({ lat: 64, lng: -20 });
});

test('buildDirectionsUrl returns Apple Maps driving directions on iOS', () => {
  expect(buildDirectionsUrl(DESTINATION, 'ios')).toBe(
    'https://maps.apple.com/?daddr=64.3271,-20.1199&dirflg=d'
  );
});

test('buildDirectionsUrl returns a geo URI with an escaped label on Android', () => {
  expect(buildDirectionsUrl(DESTINATION, 'android')).toBe(
    'geo:64.3271,-20.1199?q=64.3271,-20.1199(Caf%C3%A9%20V%C3%ADk%20%26%20bar)'
  );
});
