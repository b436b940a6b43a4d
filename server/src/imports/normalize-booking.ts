import { pointSchema } from '@varda/core/geo';
import { hasTime } from '@varda/core/imports/booking-draft';
import { bookingTimeSchema, EMPTY_BOOKING, type Booking } from '@varda/core/imports/imported-email';
import { MAX_ITEM_LENGTHS } from '@varda/core/trips/trip';
import { cleanLine } from './clean-text.ts';

function isOrdered(start: string, end: string): boolean {
  if (hasTime(start) && hasTime(end)) return Date.parse(start) <= Date.parse(end);
  return start.slice(0, 10) <= end.slice(0, 10);
}

/** Builds a valid booking from untrusted `fields`. Drops invalid values and an end before start. */
export function normalizeBooking(fields: Partial<Booking>): Booking {
  const start = bookingTimeSchema.safeParse(fields.start).data ?? null;
  const end = bookingTimeSchema.safeParse(fields.end).data ?? null;
  return {
    ...EMPTY_BOOKING,
    ...fields,
    title: cleanLine(fields.title, MAX_ITEM_LENGTHS.title),
    start,
    end: start && end && isOrdered(start, end) ? end : null,
    location: cleanLine(
      fields.location?.trim().replace(/,?\r?\n/g, ', '),
      MAX_ITEM_LENGTHS.address
    ),
    point: pointSchema.safeParse(fields.point).data ?? null,
    bookingRef: cleanLine(fields.bookingRef, MAX_ITEM_LENGTHS.bookingRef),
  };
}

export function isComplete({ kind, start }: Booking): boolean {
  return kind !== null && start !== null;
}
