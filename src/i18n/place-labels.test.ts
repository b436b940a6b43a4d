import { expect, test } from 'vitest';
import { createPlace } from '../../test/support/places';
import { formatAccess, formatSeason, formatSubtitle } from './place-labels';
import { WORDING } from './wording';

test.each([
  [{ from: 6, to: 9 }, 9, 'June – September'],
  [{ from: 6, to: 9 }, 10, 'June – September (out of season now)'],
  [{ from: 11, to: 3 }, 1, 'November – March'],
  [{ from: 11, to: 3 }, 4, 'November – March (out of season now)'],
  [{ from: 7, to: 7 }, 7, 'July'],
])('formats the season %j in month %i', (season, month, expected) => {
  expect(formatSeason(season, month, WORDING.en)).toBe(expected);
});

test.each([
  [{ by: 'car', walkKm: 0.1 }, 'Any car'],
  [{ by: '4x4', walkKm: 1.5 }, '4x4 only, then at least 1.5\u00a0km on foot'],
  [{ by: 'foot', walkKm: 12 }, 'On foot, at least 12\u00a0km from the nearest road'],
  [{ by: 'boat', walkKm: 12 }, 'By boat'],
])('formats the access %j', (access, expected) => {
  expect(formatAccess(access, WORDING.en)).toBe(expected);
});

test('a kind without a label falls back to the category', () => {
  expect(formatSubtitle(createPlace('a', { kind: 'rapids' }), WORDING.de)).toBe(
    'Wasserfall · Hella'
  );
});
