import { fold } from '@varda/core/fold';
import type { ImportKind } from '@varda/core/imports/imported-email';

// All patterns match folded text.
const TOUR_TERMS = /tours?\b|excursion|ausflug|ferd\b|transfer|hotel ?(pick ?up|abholung)/;
const RENTAL_TERMS =
  /(car|camper|campervan|vehicle|4x4) (rental|hire|pick ?up|drop ?off|return)|rental (car|vehicle)|rent a car|mietwagen|autovermietung|bilaleig/;
const LODGING_TERMS =
  /hotel|hostel|guest ?house|apartment|cottage|accommodation|lodging|\bstay\b|unterkunft|gastehaus|ubernachtung|aufenthalt|\bgisti/;
const CHECK_IN_TERMS = /check ?in\b|anreise|innritun/;
const CHECK_OUT_TERMS = /check ?out\b|abreise|utritun/;
const RETURN_TERMS = /drop ?off|\breturn\b|ruckgabe|\bskil\b/;

export interface EventTexts {
  summary: string;
  description: string;
  mailSubject: string;
  /** The event has a start time and an end time on the same date. */
  isWithinOneDay: boolean;
}

function classifyHeading(heading: string, canBeStay: boolean): ImportKind | undefined {
  if (RENTAL_TERMS.test(heading)) return 'car_rental';
  if (TOUR_TERMS.test(heading)) return 'tour';
  return canBeStay && LODGING_TERMS.test(heading) ? 'hotel' : undefined;
}

/** Classifies a calendar event by its wording. The default is `tour`. */
export function classifyEvent(event: EventTexts): ImportKind {
  const summary = fold(event.summary);
  const description = fold(event.description);
  // A dinner at a hotel is not a stay, and a tour's description may mention hotels or rental cars.
  const canBeStay =
    !event.isWithinOneDay || CHECK_IN_TERMS.test(summary) || CHECK_OUT_TERMS.test(summary);
  const kind =
    classifyHeading(summary, canBeStay) ?? classifyHeading(fold(event.mailSubject), canBeStay);
  if (kind) return kind;
  if (event.isWithinOneDay) return 'tour';
  if (CHECK_IN_TERMS.test(description) && CHECK_OUT_TERMS.test(description)) return 'hotel';
  return RENTAL_TERMS.test(description) ? 'car_rental' : 'tour';
}

/** True if `summary` names only the end of a stay or rental. */
export function isClosingEvent(summary: string): boolean {
  const foldedSummary = fold(summary);
  const namesEnd = CHECK_OUT_TERMS.test(foldedSummary) || RETURN_TERMS.test(foldedSummary);
  return namesEnd && !CHECK_IN_TERMS.test(foldedSummary);
}
