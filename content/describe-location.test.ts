import { toTownDative } from '@varda/core/places/town-dative';
import { expect, test } from 'vitest';
import { describeLocation } from './describe-location.ts';
import { TOWNS } from './towns.ts';

test('gives the distance and direction from the nearest town in each language', () => {
  expect(describeLocation({ lat: 63.89, lng: -22.27 })).toEqual({
    en: '10 km NE of Grindavík',
    de: '10 km NO von Grindavík',
    is: '10 km NA af Grindavík',
  });
});

test('omits distance and direction within 500 m of a town', () => {
  expect(describeLocation(TOWNS.find(({ id }) => id === 'selfoss')).en).toBe('At Selfoss');
});

test.each([
  ['Selfoss', 'Selfossi'],
  ['Siglufjörður', 'Siglufirði'],
  ['Egilsstaðir', 'Egilsstöðum'],
  ['Vestmannaeyjar', 'Vestmannaeyjum'],
  ['Hafnir', 'Höfnum'],
  ['Flúðir', 'Flúðum'],
  ['Reykholt (Biskupstungur)', 'Reykholti (Biskupstungur)'],
])('the dative of %s is %s', (name, expected) => {
  expect(toTownDative(name)).toBe(expected);
});

test('every town has a dative rule or an ending that does not change', () => {
  const invariantEnding = /(vík|eyri|höfn|gerði|hverfi|ey|hlíð|strönd|byggð|borg|röst|brú)$/i;
  const unchangedNames = TOWNS.map(({ name }) => name).filter(
    (name) => toTownDative(name) === name
  );
  expect(unchangedNames.filter((name) => !invariantEnding.test(name))).toEqual([]);
});
