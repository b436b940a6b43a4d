import { loadBundledPlaces } from '@varda/content/catalogue';
import { EMPTY_BOOKING } from '@varda/core/imports/imported-email';
import { matchLocation } from '@varda/core/imports/match-location';
import { expect, test } from 'vitest';

const places = loadBundledPlaces();

function findPlaceName(fields) {
  const location = matchLocation({ ...EMPTY_BOOKING, ...fields }, places);
  return places.find(({ id }) => id === location?.placeId)?.name.en ?? null;
}

test.each([
  ['HOTEL KEA', null, 'Hótel Kea'],
  ['Kea Hotel Akureyri', 'Hafnarstræti 87, 600 Akureyri', 'Hótel Kea'],
  ['Hotel Kea by Keahotels', 'Akureyri, Iceland', 'Hótel Kea'],
  ['Hotel reservation: Hótel Kea', 'Akureyri', 'Hótel Kea'],
  ['Hotel Dyrholaey', 'Brekkur, 871 Vik', 'Hótel Dyrhólaey'],
  ['Hotel Skaftafell', '785 Höfn', 'Hotel Skaftafell'],
  ['Hótel Kea', '101 Reykjavík', 'Reykjavík'],
  ['Unlisted Lodge', 'Fjörugata 4, 710 Seyðisfirði', 'Seyðisfjörður'],
  ['Unlisted Lodge', '700 Egilsstöðum', 'Egilsstaðir'],
  ['Unlisted Lodge', 'Eyravegur 2, 800 Selfossi', 'Selfoss'],
  ['Unlisted Lodge', '530 Hvammstanga', 'Hvammstangi'],
  ['Unlisted Lodge', '765 Djúpavogi', 'Djúpivogur'],
  ['Unlisted Lodge', '840 Laugarvatni', 'Laugarvatn'],
  ['Unlisted Lodge', 'Hótel Borg annex, 101 Reykjavík', 'Reykjavík'],
  ['Unlisted Lodge', 'Sonnenallee 4, Berlin', null],
  ['Hotel', null, null],
])('the hotel "%s" at "%s" matches %s', (title, location, expectedName) => {
  expect(findPlaceName({ kind: 'hotel', title, location })).toBe(expectedName);
});

test.each([
  ['Keflavik International Airport', 'Keflavík Airport'],
  ['Flughafen Keflavík, Ankunftshalle', 'Keflavík Airport'],
  ['Lundi Cars (KEF)', 'Keflavík Airport'],
  ['Akureyri Airport', 'Akureyri Airport'],
  ['Gullfoss upper car park', 'Gullfoss'],
  ['Hafnarstétt, 640 Húsavík', 'Húsavík'],
  ['Reykjavík Airport', 'Reykjavík'],
  ['San Diego Airport', null],
])('the meeting point "%s" matches %s', (location, expectedName) => {
  expect(findPlaceName({ kind: 'tour', location })).toBe(expectedName);
});

test('coordinates in Iceland take precedence over names', () => {
  const point = { lat: 65.7, lng: -18.1 };
  const booking = { ...EMPTY_BOOKING, location: 'Reykjavík', point };
  expect(matchLocation(booking, places)).toEqual({ ...point, placeId: null });
});

test('coordinates outside Iceland are ignored', () => {
  expect(findPlaceName({ location: 'Reykjavík', point: { lat: 0, lng: 0 } })).toBe('Reykjavík');
});
