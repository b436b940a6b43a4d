import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildItem, PROPERTY_OPTIONS, TRIP } from '../../../test/support/trips.ts';
import { includesDate, isValidDateRange } from '../trips/date-range.ts';
import { shiftDate } from '../wall-time.ts';
import { listDestinations } from './destinations.ts';

function buildRange(startOffset, dayCount = 1) {
  const startDate = shiftDate(TRIP.startDate, startOffset);
  return { startDate, endDate: shiftDate(startDate, dayCount) };
}

test('a trip that covers the booking precedes one that must be extended', () => {
  const earlierTrip = { ...TRIP, id: 'earlier', ...buildRange(-3) };
  const destinations = listDestinations(buildRange(1), [earlierTrip, TRIP]);
  expect(destinations.map(({ action }) => action)).toEqual(['add', 'extend', 'create']);
});

test('a check-out after the last day extends the trip', () => {
  expect(listDestinations(buildRange(4), [TRIP])[0]).toMatchObject({
    action: 'extend',
    range: { startDate: TRIP.startDate, endDate: '2027-12-08' },
  });
});

test('a booking a month after the trip starts a new trip', () => {
  expect(listDestinations(buildRange(35), [TRIP])).toMatchObject([{ action: 'create' }]);
});

test('a saved booking is updated by default', () => {
  const saved = { trip: TRIP, item: buildItem('hotel') };
  expect(listDestinations(buildRange(1), [TRIP], saved)[0].action).toBe('update');
});

test('every destination is a valid range that covers the booking', () => {
  fc.assert(
    fc.property(fc.integer({ min: -150, max: 150 }), fc.nat(119), (startOffset, dayCount) => {
      const booking = buildRange(startOffset, dayCount);
      for (const { range } of listDestinations(booking, [TRIP])) {
        expect(isValidDateRange(range)).toBe(true);
        expect(includesDate(range, booking.startDate) && includesDate(range, booking.endDate)).toBe(
          true
        );
      }
    }),
    PROPERTY_OPTIONS
  );
});
