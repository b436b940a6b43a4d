import { expect, test } from 'vitest';
import { parseTime } from './parse-time.ts';

test.each([
  ['9', '09:00'],
  ['14', '14:00'],
  ['930', '09:30'],
  ['1745', '17:45'],
  [' 9.30 ', '09:30'],
  ['9,30', '09:30'],
  ['9:30 PM', '21:30'],
  ['12 am', '00:00'],
  ['14 Uhr', '14:00'],
  ['kl. 14:05', '14:05'],
  ['14:05:00', '14:05'],
])('parseTime(%j) returns %s', (input, expected) => {
  expect(parseTime(input)).toBe(expected);
});

test.each(['', '25:00', '9:60', '13 pm', '9:3', 'noon'])('parseTime(%j) returns null', (input) => {
  expect(parseTime(input)).toBeNull();
});
