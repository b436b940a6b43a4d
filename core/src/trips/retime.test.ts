import { expect, test } from 'vitest';
import { buildItem, buildRoutedDays, GULLFOSS, VIK } from '../../../test/support/trips.ts';
import { createDayPlan } from './day-plan.ts';
import { retimeVisits } from './retime.ts';

/** Retimes a day with two stops that are 60 minutes apart. */
function listChangedTimes(firstFields, secondFields) {
  const days = buildRoutedDays([
    buildItem('first', { ...GULLFOSS, ...firstFields }),
    buildItem('second', { ...VIK, ...secondFields }),
  ]);
  const lookup = { findPlace: () => undefined, isOutdoor: () => false, fuelStations: [] };
  const { entries } = createDayPlan(days[0], days, lookup);
  return retimeVisits(entries).map(({ title, startTime, endTime }) => [title, startTime, endTime]);
}

test('swapped visits exchange their start times and keep their durations', () => {
  expect(
    listChangedTimes(
      { startTime: '14:00', endTime: '14:30' },
      { startTime: '10:00', endTime: '12:00' }
    )
  ).toEqual([
    ['first', '10:00', '10:30'],
    ['second', '14:00', '16:00'],
  ]);
});

test('a visit is delayed until the drive to it ends', () => {
  expect(
    listChangedTimes({ startTime: '10:00', endTime: '11:02' }, { startTime: '11:30' })
  ).toEqual([['second', '12:05', null]]);
});

test('a booking keeps its time', () => {
  expect(
    listChangedTimes(
      { startTime: '10:00', endTime: '11:00' },
      { startTime: '11:30', bookingRef: 'BL-1' }
    )
  ).toEqual([]);
});

test('nothing changes if a visit would run past midnight', () => {
  expect(
    listChangedTimes(
      { startTime: '21:00', endTime: '22:30' },
      { startTime: '22:00', endTime: '23:00' }
    )
  ).toEqual([]);
});
