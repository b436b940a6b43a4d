import { describe, expect, test } from 'vitest';
import { applyCorrections } from './apply-corrections.ts';
import { assignIds } from './assign-ids.ts';
import { normalizePhone, normalizeWebsite } from './contact.ts';
import { parseSeason } from './derive-facts.ts';
import { disambiguateNames } from './disambiguate-names.ts';
import { isPublic } from './filters.ts';
import { labelColocatedPlaces } from './label-colocated.ts';
import { mergeDuplicates } from './merge-duplicates.ts';
import type { Candidate, LocatedPlace } from './source-row.ts';

function createCandidate(name: string, fields: Partial<Candidate> = {}): Candidate {
  return {
    name,
    sourceName: name,
    kind: 'waterfall',
    sourceKind: 'waterfall',
    lat: 64,
    lng: -20,
    hasWikipediaArticle: false,
    isFrom2021Export: false,
    flags: [],
    extras: {},
    ...fields,
  };
}

function createLocatedPlace(
  name: string,
  townName: string,
  fields: Partial<Candidate> = {}
): LocatedPlace {
  return {
    ...createCandidate(name, fields),
    region: 'South',
    town: createCandidate(townName, { kind: 'town' }),
    townKm: 0,
    access: { by: 'car', walkKm: 0 },
  };
}

describe('applyCorrections', () => {
  test('throws if a selector matches no row', () => {
    const corrections = { exclusions: {}, overrides: { Strokkur: {} } };
    expect(() => applyCorrections([createCandidate('Geysir')], corrections)).toThrow('Strokkur');
  });

  test('a selector with a position matches only the row at that position', () => {
    const rows = [createCandidate('Gullfoss'), createCandidate('Gullfoss', { lat: 65 })];
    const corrections = { exclusions: { private: ['Gullfoss @65,-20'] }, overrides: {} };
    expect(applyCorrections(rows, corrections)).toEqual([rows[0]]);
  });
});

test('isPublic rejects a row flagged no_public_access even if it is corrected', () => {
  expect(
    isPublic(createCandidate('Laug', { flags: ['no_public_access'], isCorrected: true }))
  ).toBe(false);
});

describe('mergeDuplicates', () => {
  test('copies missing contact fields from the duplicate', () => {
    const duplicate = createCandidate('Godafoss', {
      isFrom2021Export: true,
      extras: { hours: '24/7' },
    });
    expect(mergeDuplicates([duplicate, createCandidate('Goðafoss')])).toMatchObject([
      { name: 'Goðafoss', extras: { hours: '24/7' } },
    ]);
  });

  test('retains distant places with the same name', () => {
    expect(
      mergeDuplicates([createCandidate('Gullfoss'), createCandidate('Gullfoss', { lat: 65 })])
    ).toHaveLength(2);
  });

  test('retains a hotel and a restaurant with the same name', () => {
    expect(
      mergeDuplicates([
        createCandidate('Rangá', { kind: 'hotel' }),
        createCandidate('Rangá', { kind: 'restaurant' }),
      ])
    ).toHaveLength(2);
  });
});

test('disambiguateNames appends the town unless the place has a corrected id', () => {
  const places = [
    createLocatedPlace('Gullfoss', 'Flúðir', { id: 'gullfoss' }),
    createLocatedPlace('Gullfoss', 'Reykhólar'),
  ];
  expect(disambiguateNames(places, []).map(({ name }) => name)).toEqual([
    'Gullfoss',
    'Gullfoss (Reykhólar)',
  ]);
});

test('labelColocatedPlaces appends the kind label to the second place at a site', () => {
  const places = [
    createLocatedPlace('Faxi', 'Flúðir'),
    createLocatedPlace('Faxi', 'Flúðir', { kind: 'campsite' }),
  ];
  expect(labelColocatedPlaces(places).map(({ name }) => name)).toEqual([
    'Faxi',
    'Faxi (Tjaldsvæði)',
  ]);
});

describe('assignIds', () => {
  const previousPlace = { ...createCandidate('Háifoss'), id: 'haifoss' };

  test('keeps the id of a place whose name gains a qualifier', () => {
    const { places } = assignIds([createCandidate('Háifoss (Flúðir)')], [previousPlace], []);
    expect(places[0].id).toBe('haifoss');
  });

  test('retires the id of a removed place', () => {
    expect(assignIds([], [previousPlace], []).retiredIds).toEqual(['haifoss']);
  });

  test('does not reassign a retired id', () => {
    const { places } = assignIds([createCandidate('Háifoss')], [], ['haifoss']);
    expect(places[0].id).toBe('haifoss-waterfall');
  });
});

test.each([
  ['May 15-Sep 10 10:00-18:00', { from: 5, to: 9 }],
  ['Jun-Aug 10:00-17:00, Sep-May 13:00-17:00', undefined],
  ['Jun-Aug 10:00-17:00; Sa 12:00-16:00', undefined],
  ['Mo-Su 10:00-16:00', undefined],
])('parseSeason(%j) returns %j', (openingHours, expectedSeason) => {
  expect(parseSeason(openingHours)).toEqual(expectedSeason);
});

test.each([
  ['5551234', '+354 555 1234'],
  ['00354 555-1234; 555 9999', '+354 555 1234'],
  ['+49 30 1234567', undefined],
])('normalizePhone(%j) returns %j', (phoneList, expectedPhone) => {
  expect(normalizePhone(phoneList)).toBe(expectedPhone);
});

test.each([
  ['https://example.is/?utm_source=map', 'https://example.is'],
  ['www.example.is', 'https://www.example.is'],
  ['mailto:info@example.is', undefined],
])('normalizeWebsite(%j) returns %j', (website, expectedUrl) => {
  expect(normalizeWebsite(website)).toBe(expectedUrl);
});
