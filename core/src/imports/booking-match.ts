import { fold } from '../fold.ts';
import type { ItemDraft } from '../trips/items.ts';

/** The fields that identify a booking. A plan item has them too. */
export type BookingIdentity = Pick<ItemDraft, 'kind' | 'title' | 'date' | 'bookingRef'> & {
  isReferenceShared?: boolean;
};

/** Removes case and punctuation, so that "4021.557.830" equals "4021557830". */
export function normalizeReference(bookingRef: string | null | undefined): string {
  return fold(bookingRef ?? '').replace(/ /g, '');
}

function hasSameTitle(first: BookingIdentity, second: BookingIdentity): boolean {
  return fold(first.title) === fold(second.title);
}

/** Compares references. If one is missing or shared, title and date must be equal as well. */
export function isSameBooking(first: BookingIdentity, second: BookingIdentity): boolean {
  if (first.kind !== second.kind) return false;
  const firstReference = normalizeReference(first.bookingRef);
  const secondReference = normalizeReference(second.bookingRef);
  if (firstReference && secondReference) {
    if (firstReference !== secondReference) return false;
    if (!first.isReferenceShared && !second.isReferenceShared) return true;
  }
  return first.date === second.date && hasSameTitle(first, second);
}

/** Of several `candidates` with the reference of `booking`, prefers an equal date, then title. */
export function findSameBooking<T extends BookingIdentity>(
  booking: BookingIdentity,
  candidates: readonly T[]
): T | undefined {
  const getScore = (candidate: T): number =>
    (candidate.date === booking.date ? 2 : 0) + (hasSameTitle(candidate, booking) ? 1 : 0);
  return candidates
    .filter((candidate) => isSameBooking(booking, candidate))
    .sort((first, second) => getScore(second) - getScore(first))[0];
}
