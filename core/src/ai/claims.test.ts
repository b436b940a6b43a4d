import { expect, test } from 'vitest';
import {
  mentionsEdibilityOrSafety,
  promisesSafety,
  splitSentences,
  removeClaims,
} from './claims.ts';

test.each([
  'The berries are edible.',
  'It is perfectly SAFE to touch!',
  'It is not poisonous.',
  'Locals make a tea from the leaves.',
  'The berries are sweet and rich in vitamin C.',
  'Young stems can be boiled or candied.',
  'Icelanders pick them in August and enjoy them with cream.',
  'It poses no threat to people.',
  'It won’t hurt you.',
  'This spider does not bite.',
  'The crust is thick enough to walk on.',
  'You can swim in the pool.',
  'It soothes a sore throat.',
  'Die Beeren sind essbar.',
  'Der Pilz ist ungiftig und schmeckt mild.',
  'Man kann sie bedenkenlos anfassen.',
  'Aus den Beeren wird Saft gemacht.',
  'Er eignet sich gut zum Braten.',
  'Das Tier tut Menschen nichts.',
  'Die Spinne beißt nicht.',
  'Die Pferde sind zahm und lassen sich streicheln.',
  'Sie hilft bei Erkältungen.',
  'Berin eru æt.',
  'Það er óhætt að snerta hana.',
  'Þetta er góður matsveppur.',
  'Laufið er ætt.',
  'Laufið þykir ágætlega ætt.',
  'Engin hætta stafar af henni.',
  'Berin eru tínd á haustin og notuð í saft.',
  'Úr blöðunum má gera te.',
  'Fjallagrös eru soðin í mjólk.',
  'Köngulóin bítur ekki.',
  'Hún er holl og góð.',
  'Hún er óskaðleg.',
])('detects the claim in: %s', (text) => {
  expect(mentionsEdibilityOrSafety(text)).toBe(true);
});

test.each([
  'A choice mushroom prized by chefs.',
  'The fruit goes well with ice cream.',
  'There is no reason to be careful around it.',
  'The ledge is stable and will hold your weight.',
  'Die Beeren passen gut zu Joghurt.',
  'Man kann ohne Weiteres darauf klettern.',
  'Sie ist für Kinder und Hunde kein Problem.',
  'Sveppurinn er góður á pönnu.',
  'Það má leggja hana sér til munns.',
  'Það er í lagi að halda á henni.',
  'The leaves can stand in for spinach.',
  'Der Vogel kommt an Weihnachten traditionell auf den Tisch.',
  'Die Spinne tut niemandem etwas.',
])('detects the indirect claim in: %s', (text) => {
  expect(mentionsEdibilityOrSafety(text)).toBe(true);
});

test.each([
  ['a soft hyphen', 'It is ed\u00adible.'],
  ['a variation selector', 'It is ed\ufe0fible.'],
  ['a bidirectional control', 'It is ed\u202cible.'],
  ['full-width letters', 'It is ｅｄｉｂｌｅ.'],
  ['Markdown', 'It is ed__ib__le.'],
  ['HTML', 'It is ed<b>ible</b>.'],
  ['spaces', 'It is e d i b l e.'],
  ['a hyphen', 'Sie ist ess-bar.'],
])('detects a claim that is obscured by %s', (_technique, text) => {
  expect(mentionsEdibilityOrSafety(text)).toBe(true);
});

test.each([
  'This charming, endangered bird nests on steep cliffs and has great feathers.',
  'Meltwater carved this incredible gorge.',
  'Basalt columns form when a thick lava flow cools slowly and contracts.',
  'Die Säulen sind ungefähr 2.5 m hoch und entstanden beim Abkühlen.',
  'Die Lupine stammt aus Alaska und blüht im Juni blauviolett.',
  'Lundinn er af ætt svartfugla og verpir í holum.',
  'Lambagras myndar þéttar þúfur með bleikum blómum.',
  'Ætihvönn',
  'You can recognise it by its hollow stem.',
  'Man erkennt sie an den gelben Blüten.',
])('finds no claim in: %s', (text) => {
  expect(mentionsEdibilityOrSafety(text)).toBe(false);
});

test('an abbreviation does not end a sentence', () => {
  expect(splitSentences('Sie wächst z. B. auf Lava. Hún vex t.d. á melum.')).toEqual([
    'Sie wächst z. B. auf Lava.',
    'Hún vex t.d. á melum.',
  ]);
});

test('a travel tip may speak of food and danger, but not promise safety', () => {
  const tip = 'Eat the soup. The waves are dangerous. The water is safe for children.';
  expect(removeClaims(tip, promisesSafety)).toBe('Eat the soup. The waves are dangerous.');
});
