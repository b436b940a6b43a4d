import { countDays, isValidDateRange, type DateRange } from '../trips/date-range.ts';
import type { Item, ItemDraft } from '../trips/items.ts';
import type { Trip } from '../trips/trip.ts';
import { daysBetween } from '../wall-time.ts';

/** A trip is offered for extension if the booking is at most this many days away from it. */
const MAX_GAP_DAYS = 14;

/** A plan item with the trip that contains it. */
export interface SavedBooking {
  trip: Trip;
  item: Item;
}

/** Where a confirmed booking is saved. `range` is the trip's range after the save. */
export type Destination = { key: string; range: DateRange } & (
  | { action: 'create' }
  | { action: 'add' | 'extend'; trip: Trip }
  | ({ action: 'update' } & SavedBooking)
);

export function getDraftRange({ date, endDate }: ItemDraft): DateRange {
  return { startDate: date, endDate: endDate ?? date };
}

/** Returns the smallest range that covers both arguments, or null if they are too far apart. */
function extendRange(trip: DateRange, booking: DateRange): DateRange | null {
  const gapDays = Math.max(
    daysBetween(trip.endDate, booking.startDate),
    daysBetween(booking.endDate, trip.startDate)
  );
  const range = {
    startDate: booking.startDate < trip.startDate ? booking.startDate : trip.startDate,
    endDate: booking.endDate > trip.endDate ? booking.endDate : trip.endDate,
  };
  return gapDays <= MAX_GAP_DAYS && isValidDateRange(range) ? range : null;
}

function createUpdate(saved: SavedBooking, bookingRange: DateRange): Destination {
  const { startDate, endDate } = saved.trip;
  const range = extendRange(saved.trip, bookingRange) ?? { startDate, endDate };
  return { key: 'update', action: 'update', range, ...saved };
}

/** Lists the best destination first: `saved`, then trips by fewest added days, then a new trip. */
export function listDestinations(
  bookingRange: DateRange,
  trips: readonly Trip[],
  saved?: SavedBooking
): Destination[] {
  const existingTrips = trips
    .flatMap((trip) => {
      const range = extendRange(trip, bookingRange);
      return range ? { trip, range, addedDayCount: countDays(range) - countDays(trip) } : [];
    })
    .sort((first, second) => first.addedDayCount - second.addedDayCount)
    .map(({ trip, range, addedDayCount }): Destination => {
      return { key: trip.id, action: addedDayCount === 0 ? 'add' : 'extend', trip, range };
    });
  return [
    ...(saved ? [createUpdate(saved, bookingRange)] : []),
    ...existingTrips,
    { key: 'create', action: 'create', range: bookingRange },
  ];
}
