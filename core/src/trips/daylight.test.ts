import { expect, test } from 'vitest';
import { REYKJAVIK } from '../../../test/support/trips.ts';
import { minutesOfTime } from '../wall-time.ts';
import { calculateDaylight, isDark, MINUTES_PER_DAY } from './daylight.ts';

const GRIMSEY = { lat: 66.54, lng: -18.02 };

test('the winter solstice in Reykjavík has sun from about 11:22 to 15:29', () => {
  const { sunrise, sunset } = calculateDaylight('2027-12-21', REYKJAVIK);
  expect(sunrise).toBeCloseTo(minutesOfTime('11:22'), -1);
  expect(sunset).toBeCloseTo(minutesOfTime('15:29'), -1);
});

test('the summer solstice sunset in Reykjavík is after midnight', () => {
  expect(calculateDaylight('2027-06-21', REYKJAVIK).sunset).toBeGreaterThan(MINUTES_PER_DAY);
});

test('the summer solstice on Grímsey has no sunrise or sunset', () => {
  expect(calculateDaylight('2027-06-21', GRIMSEY)).toMatchObject({ sunrise: null, sunset: null });
});

test.each([
  { date: '2027-06-21', time: '01:00', expected: false },
  { date: '2027-05-17', time: '00:05', expected: false },
  { date: '2027-12-21', time: '09:00', expected: true },
  { date: '2027-12-21', time: '10:30', expected: false },
])('isDark is $expected at $time on $date', ({ date, time, expected }) => {
  expect(isDark(date, minutesOfTime(time), REYKJAVIK)).toBe(expected);
});
