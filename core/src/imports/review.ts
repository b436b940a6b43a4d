import { fold } from '../fold.ts';
import type { Item, ItemDraft } from '../trips/items.ts';
import type { Itinerary } from '../trips/itinerary.ts';
import { findSameBooking, type BookingIdentity } from './booking-match.ts';
import { getDraftRange, type SavedBooking } from './destinations.ts';
import { isPending, type Booking, type ImportedEmail } from './imported-email.ts';

/** Only `editable` opens the booking form directly. */
export type ReviewState = 'pending' | 'failed' | 'superseded' | 'cancelled' | 'saved' | 'editable';

/** Finds the plan item that `email` is about: by `email.itemId`, otherwise by `identity`. */
export function findSavedBooking(
  email: ImportedEmail,
  identity: BookingIdentity,
  itineraries: readonly Itinerary[]
): SavedBooking | undefined {
  const items = itineraries.flatMap((itinerary) => itinerary.items);
  const item =
    items.find(({ id }) => id === email.itemId) ??
    findSameBooking({ ...identity, isReferenceShared: email.parsed?.isReferenceShared }, items);
  const trip = itineraries.find((itinerary) => itinerary.trip.id === item?.tripId)?.trip;
  return item && trip && { item, trip };
}

/** True if `item` already reflects `email`, whose booking is `draft`. */
function isItemCurrent(item: Item, email: ImportedEmail, draft: ItemDraft): boolean {
  if (email.status === 'confirmed') return true;
  if (email.flag === 'change') return false;
  const hasSameDates =
    item.date === draft.date && getDraftRange(item).endDate === getDraftRange(draft).endDate;
  const hasSameTimes =
    (draft.startTime ?? item.startTime) === item.startTime &&
    (draft.endTime ?? item.endTime) === item.endTime;
  // The times of a duplicate differ only if the user has edited the item.
  return hasSameDates && (hasSameTimes || email.flag === 'duplicate');
}

/** `savedItem` is the plan item that `email` is about, if there is one. */
export function getReviewState(
  email: ImportedEmail,
  draft: ItemDraft,
  savedItem?: Item
): ReviewState {
  if (isPending(email)) return 'pending';
  if (email.flag === 'superseded') return 'superseded';
  if (email.flag === 'cancellation') return 'cancelled';
  if (savedItem && isItemCurrent(savedItem, email, draft)) return 'saved';
  return email.error ? 'failed' : 'editable';
}

/**
 * Applies `draft`, which was built from `booking`, to `item`. Keeps the values that `booking` omits,
 * and the location unless the address has changed.
 */
export function mergeIntoItem(item: Item, draft: ItemDraft, booking: Booking): ItemDraft {
  const hasMoved = draft.address && item.address && fold(draft.address) !== fold(item.address);
  const { lat, lng, placeId } = hasMoved || item.lat === null ? draft : item;
  const date = booking.start ? draft.date : item.date;
  const keepsEndDate = !booking.end && item.endDate !== null && item.endDate > date;
  return {
    kind: draft.kind,
    title: draft.title || item.title,
    date,
    endDate: keepsEndDate || !booking.start ? item.endDate : draft.endDate,
    startTime: draft.startTime ?? item.startTime,
    endTime: draft.endTime ?? item.endTime,
    address: draft.address ?? item.address,
    bookingRef: draft.bookingRef ?? item.bookingRef,
    note: item.note,
    lat,
    lng,
    placeId,
  };
}
