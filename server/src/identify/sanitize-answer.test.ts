import { LANGUAGES } from '@varda/core/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { identifySubject } from '../../../dev/server/model/identify.ts';
import { sanitizeAnswer } from './sanitize-answer.ts';

const ANSWER = {
  type: 'animal',
  name: 'Blue mussel',
  scientificName: 'Mytilus edulis',
  confidence: 'high',
  explanation: 'It lives on rocky shores.',
} as const;

const sanitizeWith = (overrides) => sanitizeAnswer({ ...ANSWER, ...overrides }, 'en');

test.each(LANGUAGES)('an answer without claims is unchanged in %s', (language) => {
  const answer = identifySubject({ language });
  expect(sanitizeAnswer(answer, language)).toEqual(answer);
});

test.each(['Edible mussel', 'Essbare Miesmuschel', 'Kræklingur (ætur)', ''])(
  'the name "%s" is replaced by the scientific name',
  (name) => {
    expect(sanitizeWith({ name })).toMatchObject({ name: 'Mytilus edulis', scientificName: null });
  }
);

test('a claim in scientificName is removed', () => {
  expect(sanitizeWith({ scientificName: 'Safe to eat' }).scientificName).toBeNull();
});

test('an answer without a usable name has low confidence', () => {
  expect(sanitizeWith({ name: 'Edible', scientificName: null })).toMatchObject({
    name: 'Unidentified',
    confidence: 'low',
  });
});

test('an unknown subject has low confidence', () => {
  expect(sanitizeWith({ type: 'unknown' }).confidence).toBe('low');
});

test.each([
  ['Cyrillic homoglyphs', 'The species is \u0435dible.'],
  ['emoji', 'This species: 🍽️✅'],
  ['a link', 'The species is listed at https://example.test.'],
  ['no permitted topic in English', 'It adds a salty kick to paella.'],
  ['no permitted topic in German', 'Sie gibt Nudeln eine salzige Note.'],
  ['no permitted topic in Icelandic', 'Hann er oft grillaður.'],
])('a sentence with %s is removed', (_description, sentence) => {
  expect(sanitizeWith({ explanation: `${ANSWER.explanation} ${sentence}` }).explanation).toBe(
    ANSWER.explanation
  );
});

test('a claim that spans a line break is removed', () => {
  expect(
    sanitizeWith({ explanation: 'This species does not\nbite large animals.' }).explanation
  ).toBe('There is no description for this photo.');
});

test('characters that PostgreSQL cannot store are removed', () => {
  expect(sanitizeWith({ name: 'Blue\0 mussel\ud800' }).name).toBe('Blue mussel');
});

test('no claim word survives in any field, position or letter case', () => {
  const words = [
    'edible',
    'safe',
    'harmless',
    'essbar',
    'ungiftig',
    'sicher',
    'ætur',
    'óhætt',
    'örugg',
  ];
  const separators = fc.constantFrom(' ', '\n', '. ', ' (', ' – ', ', ', ' "', ' **');
  const property = fc.property(
    fc.constantFrom('name', 'scientificName', 'explanation'),
    fc.constantFrom(...words).chain((word) => fc.mixedCase(fc.constant(word))),
    fc.tuple(fc.lorem(), separators, separators, fc.lorem()),
    (field, word, [prefix, leadingSeparator, trailingSeparator, suffix]) => {
      const text = prefix + leadingSeparator + word + trailingSeparator + suffix;
      expect(JSON.stringify(sanitizeWith({ [field]: text }))).not.toContain(word);
    }
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});
