import { toItemDraft } from '@varda/core/imports/booking-draft';
import type { SavedBooking } from '@varda/core/imports/destinations';
import { EMPTY_BOOKING, type ImportedEmail } from '@varda/core/imports/imported-email';
import { matchLocation } from '@varda/core/imports/match-location';
import {
  findSavedBooking,
  getReviewState,
  mergeIntoItem,
  type ReviewState,
} from '@varda/core/imports/review';
import type { ItemDraft } from '@varda/core/trips/items';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { useMemo } from 'react';
import { usePlaces } from './use-places';
import { useToday } from './use-today';

export interface ImportReview {
  state: ReviewState;
  /** The initial values of the booking form. */
  draft: ItemDraft;
  saved?: SavedBooking;
}

/** Relates `email` to the user's trips and the place catalogue. */
export function useImportReview(
  email: ImportedEmail,
  itineraries: readonly Itinerary[]
): ImportReview {
  const places = usePlaces();
  const today = useToday();
  const booking = email.parsed ?? EMPTY_BOOKING;
  const location = useMemo(() => matchLocation(booking, places), [booking, places]);

  const nextTrip = itineraries.find(({ trip }) => trip.endDate >= today)?.trip;
  const defaultDate = nextTrip && nextTrip.startDate > today ? nextTrip.startDate : today;
  const draft = { ...toItemDraft(booking, defaultDate), ...location };
  const saved = findSavedBooking(email, draft, itineraries);
  return {
    state: getReviewState(email, draft, saved?.item),
    draft: saved ? mergeIntoItem(saved.item, draft, booking) : draft,
    saved,
  };
}
