import { expect, test } from 'vitest';
import { datesFromTo, minutesOfTime, timeOfMinutes, wallDateOf, wallTimeOf } from './wall-time.ts';

test('an instant given in another zone reads as the time in Iceland', () => {
  const instant = new Date('2027-12-04T12:30:00+13:00');
  expect([wallDateOf(instant), wallTimeOf(instant)]).toEqual(['2027-12-03', '23:30']);
});

test('a range of dates includes both ends and a leap day', () => {
  expect(datesFromTo('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(datesFromTo('2028-03-05', '2028-03-01')).toEqual([]);
});

test('times convert to minutes and back', () => {
  expect(minutesOfTime('09:05')).toBe(545);
  expect(timeOfMinutes(545)).toBe('09:05');
});
