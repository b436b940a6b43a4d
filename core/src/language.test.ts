import { expect, test } from 'vitest';
import { inLanguage, pickLanguage } from './language.ts';

test.each([
  ['de', 'Blaue Lagune'],
  ['is', 'Blue Lagoon'],
])('a text without Icelandic reads in %s as "%s"', (language, expected) => {
  expect(inLanguage({ en: 'Blue Lagoon', de: 'Blaue Lagune' }, language)).toBe(expected);
});

test.each([
  [['fr', 'is', 'de'], 'is'],
  [['fr', null], 'en'],
])('the device languages %j select %s', (codes, expected) => {
  expect(pickLanguage(codes)).toBe(expected);
});
