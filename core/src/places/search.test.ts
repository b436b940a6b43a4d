import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearch } from './search.ts';

function createNameSearch(boostByName) {
  return createSearch(Object.keys(boostByName), {
    getNames: (name) => [name],
    getBoost: (name) => boostByName[name],
  });
}

test('a query matches inside a compound name', () => {
  expect(createNameSearch({ Gullfoss: 0, Hekla: 0 })('foss')).toEqual(['Gullfoss']);
});

test.each([
  ['skoga foss', 'Skógafoss'],
  ['bluelagoon', 'Blue Lagoon'],
  ['blue lagoon', 'Blue Lagoon'],
])('the query %j matches %s once, regardless of spacing', (query, expectedName) => {
  expect(createNameSearch({ Skógafoss: 0, 'Blue Lagoon': 0 })(query)).toEqual([expectedName]);
});

test('terms match in any order', () => {
  const search = createNameSearch({ 'Hótel Borg': 0, 'Hótel Holt': 0 });
  expect(search('borg hotel')).toEqual(['Hótel Borg']);
});

test('a full name ranks above a prefix with the same boost', () => {
  expect(createNameSearch({ Víkurfjara: 2, Vík: 2 })('vik')).toEqual(['Vík', 'Víkurfjara']);
});

test('an exact match suppresses fuzzy matches with the same boost', () => {
  expect(createNameSearch({ Hella: 2, Hekla: 2 })('hella')).toEqual(['Hella']);
});

test('an excluded exact match does not suppress fuzzy matches', () => {
  const search = createNameSearch({ Hella: 2, Hekla: 2 });
  expect(search('hella', { isIncluded: (name) => name === 'Hekla' })).toEqual(['Hekla']);
});

test.each(['', '   ', '.*', '([', '\\', '?'])('the query %j matches nothing', (query) => {
  expect(createNameSearch({ Gullfoss: 0 })(query)).toEqual([]);
});

test('no query throws', () => {
  const search = createNameSearch({ Gullfoss: 0 });
  const queries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii', size: 'medium' })
  );
  fc.assert(
    fc.property(queries, (query) => Array.isArray(search(query))),
    { seed: 1, numRuns: 300 }
  );
});

test('every query at edit distance 1 matches', () => {
  const search = createNameSearch({ Seljalandsfoss: 0, Dynjandi: 0 });
  const term = 'seljalandsfoss';
  const letters = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  fc.assert(
    fc.property(fc.nat(term.length - 2), letters, (index, letter) => {
      const prefix = term.slice(0, index);
      const queries = [
        prefix + term.slice(index + 1),
        prefix + letter + term.slice(index + 1),
        prefix + letter + term.slice(index),
        prefix + term[index + 1] + term[index] + term.slice(index + 2),
      ];
      for (const query of queries) expect(search(query), query).toEqual(['Seljalandsfoss']);
    }),
    { seed: 1, numRuns: 60 }
  );
});
