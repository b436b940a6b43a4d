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
  classification: 'It is a bivalve.',
  appearance: 'Its shell is dark blue.',
  occurrence: 'It lives on rocky shores.',
} as const;

const sanitizeWith = (overrides) => sanitizeAnswer({ ...ANSWER, ...overrides }, 'en');

test.each(LANGUAGES)('an answer without claims loses nothing in %s', (language) => {
  const answer = identifySubject({ language });
  const { classification, appearance, occurrence, ...otherFields } = answer;
  expect(sanitizeAnswer(answer, language)).toEqual({
    ...otherFields,
    explanation: `${classification} ${appearance} ${occurrence}`,
  });
});

test('a field without a full stop gets one', () => {
  expect(sanitizeWith({ classification: 'A marine species' }).explanation).toContain(
    'species. Its'
  );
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
  ['no permitted topic', 'It adds a salty kick to paella.'],
  ['a second sentence without a permitted topic', 'It is blue. It adds a salty kick to paella.'],
  ['a permitted topic only in another language', 'Sie gibt Nudeln eine kleine salzige Note.'],
  ['a claim that spans a line break', 'The blue ones go well\nwith white rice.'],
])('a field with %s is removed', (_description, appearance) => {
  expect(sanitizeWith({ appearance }).explanation).toBe(
    `${ANSWER.classification} ${ANSWER.occurrence}`
  );
});

test('a claim that spans two fields is removed', () => {
  expect(
    sanitizeWith({ appearance: 'The blue ones go well', occurrence: 'with white rice.' })
      .explanation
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
    fc.constantFrom('name', 'scientificName', 'classification', 'appearance', 'occurrence'),
    fc.constantFrom(...words).chain((word) => fc.mixedCase(fc.constant(word))),
    fc.tuple(fc.lorem(), separators, separators, fc.lorem()),
    (field, word, [prefix, leadingSeparator, trailingSeparator, suffix]) => {
      const text = prefix + leadingSeparator + word + trailingSeparator + suffix;
      expect(JSON.stringify(sanitizeWith({ [field]: text }))).not.toContain(word);
    }
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});
