import { listLegs } from '@varda/core/trips/days';
import { sumLegs } from '@varda/core/trips/legs';
import { scheduleEntries } from '@varda/core/trips/schedule';
import { shiftDate } from '@varda/core/wall-time';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createMemoryPhone } from '../../../test/support/device/memory-phone.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { GULLFOSS, LANDMANNALAUGAR, REYKJAVIK, VIK } from '../../../test/support/trips.ts';

const [DAY_1, DAY_2, DAY_3] = ['2027-07-05', '2027-07-06', '2027-07-07'];
const TRIP = { title: 'South', startDate: DAY_1, endDate: DAY_3, vehicle: '2wd' };
const OPTIONS = {
  startDate: DAY_1,
  endDate: DAY_3,
  vehicle: '2wd',
  interests: ['nature'],
  pace: 'normal',
  startTown: 'reykjavik',
};
const HOTEL = {
  kind: 'hotel',
  title: 'Hotel',
  date: DAY_1,
  endDate: DAY_3,
  startTime: '15:00',
  ...VIK,
};
const TOUR = {
  kind: 'tour',
  title: 'Glacier walk',
  date: DAY_2,
  startTime: '12:00',
  endTime: '15:00',
  lat: 63.53,
  lng: -19.37,
};
const RENTAL = {
  kind: 'car_rental',
  title: 'Car',
  date: DAY_1,
  endDate: DAY_3,
  startTime: '13:00',
  endTime: '15:00',
  ...REYKJAVIK,
};

const server = await startTestServer();
const phone = await createMemoryPhone(server.url);
const { planner, session, trips } = await phone.launch();
await session.begin(await server.signIn());
afterAll(server.close);
afterAll(phone.kill);

async function planAround(existingItems, overrides = {}) {
  await server.sql('delete from daily_uses');
  const tripId = await trips.createTrip(TRIP, existingItems);
  return planner.createDraft({ ...OPTIONS, ...overrides }, tripId);
}

function isNewStop(item) {
  return item?.source === 'ai' && item.kind === 'place';
}

function listNewStops({ insertions }, date) {
  return insertions.map(({ item }) => item).filter((item) => isNewStop(item) && item.date === date);
}

describe('a new trip', () => {
  test('is not saved before it is accepted', async () => {
    const draft = await planner.createDraft(OPTIONS);
    expect(await trips.findItinerary(draft.trip.id)).toBeNull();
  });

  test('has only items with source ai', async () => {
    const draft = await planner.createDraft(OPTIONS);
    await planner.acceptDraft(draft);
    const { items } = await trips.findItinerary(draft.trip.id);
    expect(new Set(items.map(({ source }) => source))).toEqual(new Set(['ai']));
  });

  test('has the road times of its preview when accepted offline', async ({ onTestFinished }) => {
    const draft = await planner.createDraft({ ...OPTIONS, startTown: 'akureyri' });
    phone.set({ online: false });
    onTestFinished(() => phone.set({ online: true }));
    await planner.acceptDraft(draft);
    const { days } = await trips.findItinerary(draft.trip.id);
    expect(sumLegs(listLegs(days))).toEqual({
      ...sumLegs(listLegs(draft.days)),
      isEstimated: false,
    });
  });

  test('is created once by repeated accepts', async () => {
    const tripCount = (await trips.listTrips()).length;
    const draft = await planner.createDraft(OPTIONS);
    await Promise.all([planner.acceptDraft(draft), planner.acceptDraft(draft)]);
    expect(await trips.listTrips()).toHaveLength(tripCount + 1);
  });
});

describe('an existing trip', () => {
  test('keeps its items unchanged', async () => {
    const draft = await planAround([HOTEL, TOUR]);
    const { items: originalItems } = await trips.findItinerary(draft.trip.id);
    await planner.acceptDraft(draft);
    expect((await trips.findItinerary(draft.trip.id)).items).toEqual(
      expect.arrayContaining(originalItems)
    );
  });

  test('gains each item once from repeated accepts', async () => {
    const draft = await planAround([HOTEL]);
    await planner.acceptDraft(draft);
    await planner.acceptDraft(draft);
    expect((await trips.findItinerary(draft.trip.id)).items).toHaveLength(
      draft.insertions.length + 1
    );
  });

  test('ends each booked day at the hotel', async () => {
    const { days } = await planAround([HOTEL]);
    expect(days.map(({ entries }) => entries.at(-1).item.title)).toEqual([
      'Hotel',
      'Hotel',
      'Reykjavík',
    ]);
  });

  test('gets stops around a timed tour without overlapping it', async () => {
    const stops = listNewStops(await planAround([HOTEL, TOUR]), DAY_2);
    const overlaps = stops.map(
      ({ startTime, endTime }) => startTime < TOUR.endTime && endTime > TOUR.startTime
    );
    expect(new Set(overlaps)).toEqual(new Set([false]));
  });

  test('spends the night near an early tour', async () => {
    const { days } = await planAround([{ ...TOUR, startTime: '08:30' }]);
    expect(days[1].entries[0].leg.minutes).toBeLessThan(45);
  });

  test('gets no stop before the rental pick-up', async () => {
    const [firstStop] = listNewStops(await planAround([RENTAL]), DAY_1);
    expect(firstStop.startTime > RENTAL.startTime).toBe(true);
  });

  test('gets no stop after the rental return', async () => {
    const { days } = await planAround([RENTAL]);
    expect(days[2].entries.at(-1).phase).toBe('return');
  });

  test('stays in town on a day before the rental starts', async () => {
    const { days } = await planAround([{ ...RENTAL, date: DAY_2 }]);
    expect(sumLegs(listLegs([days[0]])).minutes).toBeLessThanOrEqual(20);
  });

  test('gets no stop during a multi-day tour', async () => {
    const draft = await planAround([
      { ...TOUR, date: DAY_1, endDate: DAY_3, startTime: '16:00', endTime: '10:00' },
    ]);
    expect(listNewStops(draft, DAY_2)).toEqual([]);
  });

  test('does not get a place that it already has', async () => {
    const { insertions } = await planAround([
      { kind: 'place', title: 'Gullfoss', placeId: 'gullfoss', date: DAY_1, ...GULLFOSS },
    ]);
    expect(insertions.map(({ item }) => item.placeId)).not.toContain('gullfoss');
  });

  test('starts a partial plan at the hotel of the previous night', async () => {
    const { days } = await planAround([HOTEL], { startDate: DAY_2 });
    expect(listLegs(days)[0]).toMatchObject({ status: 'routed', request: { from: VIK } });
  });

  test('reaches a hotel that is farther than the driving limit', async () => {
    const akureyriHotel = { ...HOTEL, endDate: DAY_2, lat: 65.683, lng: -18.112 };
    const { days } = await planAround([akureyriHotel], { pace: 'relaxed' });
    expect(days[0].entries.at(-1)).toMatchObject({ phase: 'check_in', leg: { status: 'routed' } });
  });

  test.each([
    ['hotel_without_location', { lat: null, lng: null }],
    ['hotel_unreachable', LANDMANNALAUGAR],
  ])('is rejected with %s', async (code, point) => {
    await expect(planAround([{ ...HOTEL, ...point }])).rejects.toMatchObject({ code });
  });

  test('is never late because of a new stop', async () => {
    const itemArbitrary = fc
      .record({
        kind: fc.constantFrom('place', 'hotel', 'tour', 'car_rental', 'drive', 'note'),
        date: fc.constantFrom(DAY_1, DAY_2, DAY_3),
        startTime: fc.constantFrom(null, '07:00', '11:00', '15:00', '23:30'),
        endTime: fc.constantFrom(null, '02:00', '12:00', '17:00'),
        point: fc.constantFrom(REYKJAVIK, GULLFOSS, VIK),
      })
      .map(({ point, ...item }) => {
        const endDate = ['hotel', 'car_rental'].includes(item.kind)
          ? shiftDate(item.date, 1)
          : null;
        return { ...item, ...point, endDate, title: item.kind };
      });

    const property = fc.asyncProperty(fc.array(itemArbitrary, { maxLength: 4 }), async (items) => {
      const { days } = await planAround(items, { pace: 'packed' });
      const lateEntries = days.flatMap(({ entries }) =>
        scheduleEntries(entries, () => 0).filter(
          ({ item, lateMinutes }, index) =>
            lateMinutes > 0 && [item, entries[index - 1]?.item].some(isNewStop)
        )
      );
      expect(lateEntries).toEqual([]);
    });
    await fc.assert(property, { seed: 3, numRuns: 15 });
  });
});
