import { expect, test } from 'vitest';
import { formatDateRange } from './format-date-range';
import { WORDING } from './wording';

test.each([
  ['en', '2027-11-03', '3 Nov 2027'],
  ['en', '2027-11-12', '3 – 12 Nov 2027'],
  ['en', '2028-01-02', '3 Nov 2027 – 2 Jan 2028'],
  ['de', '2027-12-02', '3. Nov. – 2. Dez. 2027'],
  ['is', '2027-11-12', '3. – 12. nóv. 2027'],
])('in %s, 2027-11-03 to %s is formatted as %s', (language, endDate, expected) => {
  const range = { startDate: '2027-11-03', endDate };
  expect(formatDateRange(range, WORDING[language].format)).toBe(expected);
});
