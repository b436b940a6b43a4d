import { expect, test } from 'vitest';
import { MINUTE_MS } from '../clock.ts';
import { getWarningListStatus } from './warning.ts';

const NOW = new Date('2027-03-01T12:00:00Z');

test.each([
  { ageMinutes: 20, isComplete: true, expected: 'fresh' },
  { ageMinutes: 21, isComplete: true, expected: 'stale' },
  { ageMinutes: -60, isComplete: true, expected: 'stale' },
  { ageMinutes: 1, isComplete: false, expected: 'incomplete' },
])(
  'age $ageMinutes min with isComplete $isComplete is $expected',
  ({ ageMinutes, isComplete, expected }) => {
    const fetchedAt = new Date(NOW.getTime() - ageMinutes * MINUTE_MS).toISOString();
    expect(getWarningListStatus({ fetchedAt, isComplete, warnings: [] }, NOW)).toBe(expected);
  }
);

test('a list without fetchedAt is missing', () => {
  expect(getWarningListStatus({ fetchedAt: null, isComplete: false, warnings: [] }, NOW)).toBe(
    'missing'
  );
});
