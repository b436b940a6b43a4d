import { expect, test } from 'vitest';
import { ACCESS_LEVEL, getAccessLevel } from './access-level.ts';

test.each([
  ['2wd', '2027-01-10', 'allYear'],
  ['2wd', '2027-07-15', 'summer'],
  ['4x4', '2027-01-10', 'allYear'],
  ['4x4', '2027-06-14', 'summer'],
  ['4x4', '2027-06-15', 'highland'],
  ['4x4', '2027-09-15', 'highland'],
  ['4x4', '2027-09-16', 'summer'],
])('vehicle %s on %s has access level %s', (vehicle, date, expectedLevel) => {
  expect(getAccessLevel(vehicle, date)).toBe(ACCESS_LEVEL[expectedLevel]);
});
