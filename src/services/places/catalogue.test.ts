import { loadBundledPlaces } from '@varda/content/catalogue';
import { expect, test } from 'vitest';
import { createPlace } from '../../../test/support/places';
import { createCatalogue } from './catalogue';

const catalogue = createCatalogue(loadBundledPlaces());

test.each([
  ['thingvellir', 'thingvellir'],
  ['pingvellir', 'thingvellir'],
  ['ÞINGVELLIR', 'thingvellir'],
  ['tingvellir', 'thingvellir'],
  ['godafoss', 'godafoss'],
  ['gothafoss', 'godafoss'],
  ['snaefellsnes', 'snaefellsjokull'],
  ['blue lagoon', 'blue-lagoon'],
  ['  Blaue   Lagune ', 'blue-lagoon'],
  ['blaa lonid', 'blue-lagoon'],
  ['blue lagon', 'blue-lagoon'],
  ['gullfoss', 'gullfoss'],
  ['gulfoss', 'gullfoss'],
  ['geysir', 'geysir'],
  ['joekulsarlon', 'jokulsarlon'],
  ['reykjavik', 'reykjavik'],
  ['rekjavik', 'reykjavik'],
  ['vik', 'vik'],
])('the query %j ranks %s first', (query, expectedId) => {
  expect(catalogue.searchPlaces(query)[0]?.id).toBe(expectedId);
});

test('a German kind label and a town match places of that kind in that town', () => {
  const [firstResult] = catalogue.searchPlaces('tankstelle akureyri');
  expect(firstResult).toMatchObject({ category: 'fuel', near: 'Akureyri' });
});

test('matches with equal scores are ordered by distance', () => {
  const name = { en: 'Orkan' };
  const places = [createPlace('far', { name, lat: 66 }), createPlace('near', { name, lat: 64.1 })];
  const results = createCatalogue(places).searchPlaces('orkan', { lat: 64, lng: -20 });
  expect(results.map(({ id }) => id)).toEqual(['near', 'far']);
});
