import { expect, test } from 'vitest';
import { createPut, createRating, createTrip } from '../../../test/support/sync/fixtures.ts';
import { validateEdit } from './validate-edit.ts';

const isValid = (kind, record) => validateEdit(createPut(kind, record)) !== null;

test.each([
  [0, false],
  [80, true],
  [81, false],
])('a trip title of %i characters is valid: %s', (length, expected) => {
  expect(isValid('trip', createTrip({ title: 'þ'.repeat(length) }))).toBe(expected);
});

test.each([
  [0, true],
  [500, true],
  [501, false],
])('a comment of %i characters is valid: %s', (length, expected) => {
  expect(isValid('rating', createRating({ comment: 'þ'.repeat(length) }))).toBe(expected);
});

test.each([0, 2.5, 6])('a rating of %d stars is invalid', (stars) => {
  expect(isValid('rating', createRating({ stars }))).toBe(false);
});
