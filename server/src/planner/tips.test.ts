import { expect, test } from 'vitest';
import { selectTip } from './tips.ts';

const geyser = {
  bathing: 'no',
  tip: { en: 'Stand upwind.', de: 'Stell dich mit dem Rücken zum Wind.' },
  description: { en: 'A geyser.' },
};

test.each([
  'Bring a swimsuit.',
  'Slip into the warm water.',
  'Enjoy a s\u200boak.',
  'Hier kannst du baden.',
  'Nimm ein warmes Bad.',
  'Það er gott að baða sig hér.',
  'Taktu með sundföt.',
  'The path is safe.',
  'The road is always open.',
  'Die Straße ist ganzjährig befahrbar.',
  'Vegurinn er opinn.',
  'Book at https://example.test.',
])('removes the sentence %j', (sentence) => {
  expect(selectTip(geyser, `Come early. ${sentence}`, 'en')).toBe('Come early.');
});

test('keeps a bathing tip at a managed bath', () => {
  expect(selectTip({ ...geyser, bathing: 'managed' }, 'Bring a towel.', 'en')).toBe(
    'Bring a towel.'
  );
});

test('removes characters that PostgreSQL cannot store', () => {
  expect(selectTip(geyser, 'Come\0 early\ud800.', 'en')).toBe('Come early.');
});

test.each([
  ['empty', ''],
  ['forbidden', 'Geh baden.'],
  ['too long', 'Sehr schön. '.repeat(40)],
])('uses the catalogue tip if the model tip is %s', (_description, modelTip) => {
  expect(selectTip(geyser, modelTip, 'de')).toBe(geyser.tip.de);
});

test('uses the description if the catalogue has no tip', () => {
  expect(selectTip({ ...geyser, tip: undefined }, '', 'en')).toBe('A geyser.');
});

test('keeps a bathing warning that the model copied from the catalogue', () => {
  const place = { ...geyser, tip: { en: 'Bathing is forbidden.' } };
  const modelTip = 'Come early. Bathing is forbidden.';
  expect(selectTip(place, modelTip, 'en')).toBe(modelTip);
});
