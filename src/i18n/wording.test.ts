import { expect, test } from 'vitest';
import * as texts from './texts';
import { WORDING } from './wording';

function placeholders(node, path) {
  if (typeof node === 'string') {
    const names = (node.match(/%\{\w+\}/g) ?? []).filter((name) => name !== '%{count}');
    return [[path, [...new Set(names)].sort()]];
  }
  return Object.entries(node).flatMap(([key, child]) => placeholders(child, `${path}.${key}`));
}

test.each(Object.entries(texts))('%s has the same placeholders in every language', (area, all) => {
  const english = Object.fromEntries(placeholders(all.en, area));
  expect(Object.fromEntries(placeholders(all.de, area))).toEqual(english);
  expect(Object.fromEntries(placeholders(all.is, area))).toEqual(english);
});

test('numbers and dates follow the language', () => {
  const sample = ({ format }) => [
    format.distance(4.24),
    format.number(1204),
    format.day('2027-12-03'),
  ];
  expect(sample(WORDING.en)).toEqual(['4.2\u00a0km', '1,204', 'Fri 3 Dec']);
  expect(sample(WORDING.de)).toEqual(['4,2\u00a0km', '1.204', 'Fr., 3. Dez.']);
  expect(sample(WORDING.is)).toEqual(['4,2\u00a0km', '1.204', 'fös. 3. des.']);
});

test('distances and durations round into the next unit', () => {
  const { distance, duration } = WORDING.en.format;
  expect([0.347, 0.998, 9.97].map(distance)).toEqual(['350\u00a0m', '1.0\u00a0km', '10\u00a0km']);
  expect([45, 59.7, 125].map(duration)).toEqual(['45 min', '1 h', '2 h 5 min']);
});

test.each([
  ['2027-12-03T11:59:01Z', 'rétt í þessu'],
  ['2027-12-03T11:39:00Z', 'fyrir 21 mínútu'],
  ['2027-12-03T11:00:01Z', 'fyrir 59 mínútum'],
  ['2027-12-03T11:00:00Z', 'fyrir 1 klst.'],
  ['2027-12-01T11:00:00Z', 'fyrir 2 dögum'],
])('the Icelandic age of %s is "%s"', (instant, expected) => {
  expect(WORDING.is.format.age(instant, new Date('2027-12-03T12:00:00Z'))).toBe(expected);
});
