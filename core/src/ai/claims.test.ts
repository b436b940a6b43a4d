import { expect, test } from 'vitest';
import { promisesSafety, withoutClaims } from './claims.ts';

test.each([
  'The berries are edible.',
  'It is perfectly SAFE to touch!',
  'It is not poisonous.',
  'Locals make a tea from the leaves.',
  'It is ed\u00adible.',
  'Die Beeren sind essbar.',
  'Der Pilz ist ungiftig und schmeckt mild.',
  'Man kann sie bedenkenlos anfassen.',
  'Berin eru æt.',
  'Það er óhætt að snerta hana.',
  'Þetta er góður matsveppur.',
  'Laufið er ætt.',
])('drops the claim in: %s', (claim) => {
  expect(withoutClaims(`It grows on heaths. ${claim}\nIt flowers in May.`)).toBe(
    'It grows on heaths. It flowers in May.'
  );
});

test.each([
  'This charming, endangered bird nests on steep cliffs and has great feathers.',
  'Die Säulen sind ungefähr 2.5 m hoch und entstanden beim Abkühlen.',
  'Lundinn er af ætt svartfugla og verpir í holum.',
])('keeps: %s', (text) => {
  expect(withoutClaims(text)).toBe(text);
});

test('a travel tip may speak of food and danger, but not promise safety', () => {
  const tip = 'Eat the soup. The waves are dangerous. The water is safe for children.';
  expect(withoutClaims(tip, promisesSafety)).toBe('Eat the soup. The waves are dangerous.');
});
