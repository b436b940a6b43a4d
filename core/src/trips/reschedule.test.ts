import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildItem, itemsArbitrary, PROPERTY_OPTIONS, TRIP } from '../../../test/support/trips.ts';
import { shiftDate } from '../wall-time.ts';
import { listTripDays } from './days.ts';
import { isBooking } from './items.ts';
import { applyUpdates } from './order.ts';
import { rescheduleItems } from './reschedule.ts';

const rangeArbitrary = fc
  .tuple(fc.integer({ min: -10, max: 10 }), fc.nat(12))
  .map(([dayOffset, nightCount]) => ({
    startDate: shiftDate(TRIP.startDate, dayOffset),
    endDate: shiftDate(TRIP.startDate, dayOffset + nightCount),
  }));
const NEXT_WEEK = { startDate: '2027-12-10', endDate: '2027-12-14' };

test('postponing a trip shifts its visits by the same number of days', () => {
  const updates = rescheduleItems(TRIP, NEXT_WEEK, [buildItem('visit', { date: '2027-12-04' })]);
  expect(updates).toMatchObject([{ date: '2027-12-11' }]);
});

test('adding days before a trip moves no item', () => {
  const newRange = { ...TRIP, startDate: '2027-12-01' };
  expect(rescheduleItems(TRIP, newRange, [buildItem('visit')])).toEqual([]);
});

test('a visit with a bookingRef keeps its date', () => {
  expect(rescheduleItems(TRIP, NEXT_WEEK, [buildItem('spa', { bookingRef: 'BL-1' })])).toEqual([]);
});

test('no range change moves a booking', () => {
  const listBookingDates = (items) =>
    items.filter(isBooking).map(({ id, date, endDate }) => [id, date, endDate]);
  const property = fc.property(itemsArbitrary, rangeArbitrary, (items, newRange) => {
    const updatedItems = applyUpdates(items, rescheduleItems(TRIP, newRange, items));
    expect(listBookingDates(updatedItems)).toEqual(listBookingDates(items));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every item has exactly one sortable entry after any range change', () => {
  const property = fc.property(itemsArbitrary, rangeArbitrary, (items, newRange) => {
    const updatedItems = applyUpdates(items, rescheduleItems(TRIP, newRange, items));
    const entryIds = listTripDays({ trip: { ...TRIP, ...newRange }, items: updatedItems })
      .flatMap((day) => day.entries)
      .filter((entry) => entry.isSortable)
      .map((entry) => entry.item.id);
    expect(entryIds.sort()).toEqual(items.map((item) => item.id).sort());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
