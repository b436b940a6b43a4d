import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildItem,
  GULLFOSS,
  itemsArbitrary,
  numberItems,
  PROPERTY_OPTIONS,
  REYKJAVIK,
  TRIP,
  VIK,
} from '../../../test/support/trips.ts';
import { distanceKm } from '../geo.ts';
import { listLegs, listTripDays, selectDay } from './days.ts';

const listDays = (...items) => listTripDays({ trip: TRIP, items: numberItems(items) });
const listPhases = (days) => days.map((day) => day.entries.map((entry) => entry.phase));

describe('hotel', () => {
  const hotel = buildItem('hotel', { kind: 'hotel', endDate: '2027-12-06', ...VIK });

  test('a three-night stay has an entry on each night and at check-out', () => {
    expect(listPhases(listDays(hotel))).toEqual([
      ['check_in'],
      ['night'],
      ['night'],
      ['check_out'],
      [],
    ]);
  });

  test('a day during the stay starts and ends at the hotel', () => {
    const days = listDays(hotel, buildItem('visit', { date: '2027-12-04', ...GULLFOSS }));
    expect(listLegs([days[1]]).map((leg) => leg.request)).toMatchObject([
      { from: VIK, to: GULLFOSS },
      { from: GULLFOSS, to: VIK },
    ]);
  });

  test('the check-out day starts at the hotel and does not return to it', () => {
    const days = listDays(hotel, buildItem('visit', { date: '2027-12-06', ...GULLFOSS }));
    expect(listLegs(days).map((leg) => leg.request)).toMatchObject([{ from: VIK, to: GULLFOSS }]);
  });

  test('after a night with two hotels, the day starts only from the later check-in', () => {
    const days = listDays(
      buildItem('first hotel', { kind: 'hotel', ...REYKJAVIK }),
      buildItem('second hotel', { kind: 'hotel', ...VIK }),
      buildItem('visit', { date: '2027-12-04', ...GULLFOSS })
    );
    expect(listLegs([days[1]]).map((leg) => leg.request)).toMatchObject([
      { from: VIK, to: GULLFOSS },
    ]);
  });

  test('a stop after check-in adds the return to the hotel under its stop number', () => {
    const [day] = listDays(hotel, buildItem('dinner', GULLFOSS));
    expect(day.entries.map((entry) => entry.stopNumber)).toEqual([1, 2, 1]);
  });
});

test('a rental has entries only on its first and last date', () => {
  const rental = buildItem('car', { kind: 'car_rental', endDate: '2027-12-06', ...REYKJAVIK });
  expect(listPhases(listDays(rental))).toEqual([['pick_up'], [], [], ['return'], []]);
});

test('a tour from 23:30 to 02:00 has an entry only on its start date', () => {
  const tour = buildItem('tour', { kind: 'tour', startTime: '23:30', endTime: '02:00' });
  expect(listPhases(listDays(tour))).toEqual([['single'], [], [], [], []]);
});

test('an item outside the trip range adds a day without a dayNumber', () => {
  const [day] = listDays(buildItem('early', { date: '2027-11-20' }));
  expect(day).toMatchObject({ date: '2027-11-20', dayNumber: null });
});

test('an uncached leg is estimated as 1.3 times the straight line at 70 km/h', () => {
  const legs = listLegs(listDays(buildItem('a', REYKJAVIK), buildItem('b', VIK)));
  const expectedMinutes = Math.round(((distanceKm(REYKJAVIK, VIK) * 1.3) / 70) * 60);
  expect(legs).toMatchObject([{ status: 'estimated', minutes: expectedMinutes }]);
});

test('each leg starts where the previous leg ends', () => {
  const property = fc.property(itemsArbitrary, (items) => {
    const requests = listLegs(listTripDays({ trip: TRIP, items })).map((leg) => leg.request);
    expect(requests.slice(1).map(({ from }) => from)).toEqual(
      requests.slice(0, -1).map(({ to }) => to)
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the days do not depend on the order in which items were read', () => {
  const property = fc.property(itemsArbitrary, (items) => {
    const reversedItems = [...items].reverse();
    expect(listTripDays({ trip: TRIP, items: reversedItems })).toEqual(
      listTripDays({ trip: TRIP, items })
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('entry keys are unique within a day', () => {
  const property = fc.property(itemsArbitrary, (items) => {
    for (const { entries } of listTripDays({ trip: TRIP, items })) {
      expect(new Set(entries.map((entry) => entry.key)).size).toBe(entries.length);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { today: '2027-12-05', date: '2027-12-04', expected: '2027-12-04' },
  { today: '2027-12-05', date: undefined, expected: '2027-12-05' },
  { today: '2027-01-01', date: 'invalid', expected: '2027-12-03' },
])('selectDay returns $expected for today $today and date $date', ({ today, date, expected }) => {
  expect(selectDay(listDays(), today, date).date).toBe(expected);
});
