import { expect, test } from 'vitest';
import { getCountryName, searchCountries } from './countries';

test.each([
  ['osterr', 'AT'],
  ['thyskaland', 'DE'],
  [' USA ', 'US'],
  ['zealand', 'NZ'],
])('query %j finds %s', (query, expectedCode) => {
  expect(searchCountries(query, 'en').map(({ code }) => code)).toEqual([expectedCode]);
});

test('results are sorted by the localized name', () => {
  const names = searchCountries('', 'de').map(({ name }) => name);
  expect(names.slice(0, 2)).toEqual(['Afghanistan', 'Ägypten']);
});

test('getCountryName returns an unknown code unchanged', () => {
  expect(getCountryName('Bavaria', 'is')).toBe('Bavaria');
});
