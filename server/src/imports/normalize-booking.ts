import { pointSchema } from '@varda/core/geo';
import { hasTime } from '@varda/core/imports/booking-draft';
import { bookingTimeSchema, EMPTY_BOOKING, type Booking } from '@varda/core/imports/imported-email';
import { cleanLine } from './clean-text.ts';

// The limits of the corresponding plan item fields.
export const MAX_TITLE_LENGTH = 200;
const MAX_LOCATION_LENGTH = 300;
const MAX_REFERENCE_LENGTH = 100;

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
    title: cleanLine(fields.title, MAX_TITLE_LENGTH),
    start,
    end: start && end && isOrdered(start, end) ? end : null,
    location: cleanLine(fields.location?.trim().replace(/,?\r?\n/g, ', '), MAX_LOCATION_LENGTH),
    point: pointSchema.safeParse(fields.point).data ?? null,
    bookingRef: cleanLine(fields.bookingRef, MAX_REFERENCE_LENGTH),
  };
}

export function isComplete({ kind, start }: Booking): boolean {
  return kind !== null && start !== null;
}
