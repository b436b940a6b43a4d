import type { ItemDraft } from '../trips/items.ts';
import { shiftDate, wallDateOf, wallTimeOf } from '../wall-time.ts';
import type { Booking } from './imported-email.ts';

export function hasTime(bookingTime: string): boolean {
  return bookingTime.includes('T');
}

/** Converts a booking's `start` or `end` to the date in Iceland. */
export function toWallDate(bookingTime: string): string {
  return wallDateOf(new Date(bookingTime));
}

function toWallTime(bookingTime: string | null): string | null {
  return bookingTime && hasTime(bookingTime) ? wallTimeOf(new Date(bookingTime)) : null;
}

/** An incomplete `booking` defaults to a hotel on `defaultDate`. A hotel lasts at least a night. */
export function toItemDraft(booking: Booking, defaultDate: string): ItemDraft {
  const kind = booking.kind ?? 'hotel';
  const date = booking.start ? toWallDate(booking.start) : defaultDate;
  const endDate = booking.end && toWallDate(booking.end);
  const lacksNight = kind === 'hotel' && (endDate ?? date) <= date;
  return {
    kind,
    title: booking.title ?? '',
    date,
    endDate: lacksNight ? shiftDate(date, 1) : endDate,
    startTime: toWallTime(booking.start),
    endTime: toWallTime(booking.end),
    address: booking.location,
    bookingRef: booking.bookingRef,
  };
}
