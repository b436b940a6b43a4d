import { LANGUAGES } from '@varda/core/language';
import { REGIONS } from '@varda/core/places/place';
import { expect, test } from 'vitest';
import { loadBundledPlaces } from './catalogue.ts';
import { GUIDE } from './guide.ts';

const entries = Object.values(GUIDE).flatMap((entriesById) =>
  Object.entries(entriesById).map(([id, entry]) => ({ id, ...entry }))
);
const placesById = Object.fromEntries(loadBundledPlaces().map((place) => [place.id, place]));

test('the guide has at least 400 entries', () => {
  expect(entries.length).toBeGreaterThanOrEqual(400);
});

test('every entry is applied to a place in the region of its file', () => {
  const unappliedEntries = entries.filter(({ id, tip }) => placesById[id]?.tip?.en !== tip.en);
  expect(unappliedEntries.map(({ id }) => id)).toEqual([]);
});

test.each(REGIONS)('%s has at least 20 entries', (region) => {
  expect(Object.keys(GUIDE[region]).length).toBeGreaterThanOrEqual(20);
});

test.each(LANGUAGES)('every description in %s has at least 140 characters', (language) => {
  const shortEntries = entries.filter(({ description }) => description[language].length < 140);
  expect(shortEntries.map(({ id }) => id)).toEqual([]);
});

test.each(LANGUAGES)('every description in %s has two to four sentences', (language) => {
  const invalidEntries = entries.filter(({ description }) => {
    const sentenceCount = description[language].split(/\. (?=[\p{Lu}„“])/u).length;
    return sentenceCount < 2 || sentenceCount > 4;
  });
  expect(invalidEntries.map(({ id }) => id)).toEqual([]);
});

test.each(['description', 'tip'] as const)('no %s repeats across entries or languages', (field) => {
  const texts = entries.flatMap((entry) => LANGUAGES.map((language) => entry[field][language]));
  expect(new Set(texts.filter(Boolean)).size).toBe(entries.length * LANGUAGES.length);
});

test('no entry states a price', () => {
  const currencyPattern = /[€$£]|(?<!\p{L})(ISK|EUR|kr\.|krón|Kronen|euros?(?!\p{L}))/u;
  const pricedEntries = entries.filter((entry) => currencyPattern.test(JSON.stringify(entry)));
  expect(pricedEntries.map(({ id }) => id)).toEqual([]);
});

test('at least 100 entries are hidden gems', () => {
  expect(entries.filter(({ gem }) => gem).length).toBeGreaterThanOrEqual(100);
});

test('the hidden_gem category contains exactly the entries with a gem reason', () => {
  const gemPlaces = loadBundledPlaces().filter(({ category }) => category === 'hidden_gem');
  const expectedIds = entries.filter(({ gem }) => gem).map(({ id }) => id);
  expect(new Set(gemPlaces.map(({ id }) => id))).toEqual(new Set(expectedIds));
});

test.each(REGIONS)('%s has at least five hidden gems', (region) => {
  expect(Object.values(GUIDE[region]).filter(({ gem }) => gem).length).toBeGreaterThanOrEqual(5);
});

test.each([
  'hallgrimskirkja',
  'blue-lagoon',
  'thingvellir',
  'geysir',
  'gullfoss',
  'seljalandsfoss',
  'skogafoss',
  'reynisfjara',
  'skaftafell',
  'jokulsarlon',
  'diamond-beach',
  'studlagil',
  'dettifoss',
  'myvatn',
  'godafoss',
  'husavik',
  'kirkjufell',
  'dynjandi',
  'landmannalaugar',
])('the first-visit sight %s has an entry with notability of at least 4', (sightId) => {
  expect(entries.find(({ id }) => id === sightId)?.facts.notability).toBeGreaterThanOrEqual(4);
});
