import { calculateDaylight } from '@varda/core/trips/daylight';
import { listTripDays } from '@varda/core/trips/days';
import { timeOfMinutes } from '@varda/core/wall-time';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { formatDayTitle } from '@/i18n/trip-labels';
import { WORDING } from '@/i18n/wording';
import { buildItem, REYKJAVIK, TRIP } from '../support/trips.ts';

describe.each([
  { timeZone: 'Europe/Berlin', offsetMinutes: -60 },
  { timeZone: 'America/Los_Angeles', offsetMinutes: 480 },
  { timeZone: 'Pacific/Auckland', offsetMinutes: -780 },
])('with the device in $timeZone', ({ timeZone, offsetMinutes }) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2027-12-03T23:30:00Z').getTimezoneOffset()).toBe(offsetMinutes);
  });
  afterAll(() => vi.unstubAllEnvs());

  test('a tour at 23:30 on 3 December is listed under 3 December', () => {
    const items = [buildItem('tour', { kind: 'tour', startTime: '23:30', endTime: '02:00' })];
    const days = listTripDays({ trip: TRIP, items }).filter((day) => day.entries.length > 0);
    expect(days.map((day) => formatDayTitle(day, WORDING.en))).toEqual(['Day 1 · Fri 3 Dec']);
  });

  test('sunrise is in Iceland time', () => {
    expect(timeOfMinutes(calculateDaylight('2027-12-21', REYKJAVIK).sunrise)).toMatch(/^11:2\d$/);
  });

  test('day numbers are consecutive across daylight saving transitions', () => {
    const trip = { ...TRIP, startDate: '2027-03-10', endDate: '2027-04-08' };
    const dayNumbers = listTripDays({ trip, items: [] }).map((day) => day.dayNumber);
    expect(dayNumbers).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
  });
});
