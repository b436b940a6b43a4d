import { expect, test } from 'vitest';
import { findOpenWindows } from './opening-hours.ts';

const SEASONAL_HOURS = 'Jun-Aug 10:00-17:00; Sep-May Sa 13:00-16:00';

test.each([
  [SEASONAL_HOURS, '2027-07-05', [{ start: 600, end: 1020 }]],
  [SEASONAL_HOURS, '2027-01-09', [{ start: 780, end: 960 }]],
  [SEASONAL_HOURS, '2027-01-11', []],
  ['24/7', '2027-01-11', [{ start: 0, end: 1440 }]],
  ['"by appointment"', '2027-01-11', []],
  ['ask at the farm', '2027-01-11', []],
  [undefined, '2027-01-11', null],
])('openingHours %s on %s gives %j', (openingHours, date, expectedWindows) => {
  expect(findOpenWindows({ openingHours }, date)).toEqual(expectedWindows);
});

test.each([
  ['Maundy Thursday', '2027-03-25'],
  ['Easter Monday', '2027-03-29'],
  ['First Day of Summer', '2027-04-22'],
  ['Ascension Day', '2027-05-06'],
  ['National Day', '2027-06-17'],
  ['Commerce Day', '2027-08-02'],
])('"PH off" applies on %s', (_name, date) => {
  expect(findOpenWindows({ openingHours: '10:00-17:00; PH off' }, date)).toEqual([]);
});

test('"PH off" does not apply on a working day', () => {
  expect(findOpenWindows({ openingHours: '10:00-17:00; PH off' }, '2027-06-16')).toHaveLength(1);
});
