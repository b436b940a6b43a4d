import { fold } from '@varda/core/fold';
import { normalizeReference } from '@varda/core/imports/booking-match';
import {
  EMPTY_BOOKING,
  IMPORT_KINDS,
  isDecided,
  type Booking,
  type ImportError,
} from '@varda/core/imports/imported-email';
import { MAX_ITEM_LENGTHS, type PlanItem } from '@varda/core/trips/trip';
import type { Db } from '../db/connect.ts';
import { cleanLine } from './clean-text.ts';
import {
  insertImport,
  listItemsWithReference,
  listSummaries,
  lockStatus,
  updateImport,
} from './imports.repo.ts';
import type { ImportRow, NewImportRow } from './imports.tables.ts';
import { isComplete } from './normalize-booking.ts';
import { removeForwardPrefix } from './parser/forward-headers.ts';
import { calculateExpiry } from './retention.ts';

/** The column values that a processing step produces for one import. */
export type Outcome = Partial<NewImportRow> & Pick<NewImportRow, 'status'>;

export function createFailure(error: ImportError, parsed: Booking | null = null): Outcome {
  return { status: 'failed', error, parsed };
}

/** Markup repeats a reservation for each guest or ticket. */
function removeRepetitions(bookings: readonly Booking[]): Booking[] {
  const getKey = ({ kind, title, start, end, bookingRef, isCancelled }: Booking): string =>
    JSON.stringify([kind, fold(title ?? ''), start, end, bookingRef, isCancelled]);
  return [...new Map(bookings.map((booking) => [getKey(booking), booking])).values()];
}

/** Returns one outcome per distinct booking. A missing title defaults to `subject`. */
export function toOutcomes(bookings: readonly Booking[], subject: string): Outcome[] {
  const distinctBookings = removeRepetitions(bookings);
  const countsByReference = new Map<string, number>();
  const getKey = ({ kind, bookingRef }: Booking): string => `${kind}:${bookingRef}`;
  for (const key of distinctBookings.map(getKey)) {
    countsByReference.set(key, (countsByReference.get(key) ?? 0) + 1);
  }

  return distinctBookings.map((booking) => {
    const parsed = {
      ...booking,
      title: booking.title ?? cleanLine(removeForwardPrefix(subject), MAX_ITEM_LENGTHS.title),
      isReferenceShared:
        booking.bookingRef !== null && countsByReference.get(getKey(booking)) !== 1,
    };
    if (!parsed.start) return createFailure('missing_date', parsed);
    if (!parsed.kind) return createFailure('missing_kind', parsed);
    return { status: 'parsed', error: null, parsed };
  });
}

function toBooking({ kind, title, date, endDate, address, bookingRef }: PlanItem): Booking {
  return {
    ...EMPTY_BOOKING,
    kind: IMPORT_KINDS.find((importKind) => importKind === kind) ?? null,
    title,
    start: date,
    end: endDate,
    location: address,
    bookingRef,
  };
}

/** A cancellation often states only the reference. Replaces it with the bookings that have it. */
export async function completeCancellations(
  db: Db,
  userId: string,
  bookings: Booking[]
): Promise<Booking[]> {
  const needsLookup = (booking: Booking): boolean =>
    booking.isCancelled && normalizeReference(booking.bookingRef) !== '' && !isComplete(booking);
  if (!bookings.some(needsLookup)) return bookings;

  const savedBookings = (await listItemsWithReference(db, userId)).map(toBooking);
  const importedBookings = (await listSummaries(db, userId)).flatMap(({ parsed }) => parsed ?? []);

  return bookings.flatMap((booking) => {
    if (!needsLookup(booking)) return booking;
    const isMatch = (known: Booking): boolean =>
      isComplete(known) &&
      known.kind === (booking.kind ?? known.kind) &&
      normalizeReference(known.bookingRef) === normalizeReference(booking.bookingRef);
    const savedMatches = savedBookings.filter(isMatch);
    const matches =
      savedMatches.length > 0 ? savedMatches : [importedBookings.find(isMatch) ?? booking];
    return matches.map((match) => ({ ...match, isCancelled: true }));
  });
}

/** Writes the first of `outcomes` to `row`, and inserts a row for each further outcome. */
export function storeOutcomes(db: Db, row: ImportRow, outcomes: readonly Outcome[]): Promise<void> {
  const { id, userId, receivedAt, sentAt, subject, sender, text } = row;
  const [firstOutcome, ...otherOutcomes] = outcomes.map((outcome) => ({
    source: null,
    modelDueAt: null,
    expiresAt: calculateExpiry(receivedAt, outcome.parsed),
    ...outcome,
  }));

  return db.transaction(async (transaction) => {
    // The user can delete, confirm or ignore the import while it is being processed.
    const status = await lockStatus(transaction, id);
    if (!status) return;
    await updateImport(transaction, userId, id, {
      ...firstOutcome,
      subject: subject || firstOutcome.subject,
      ...(isDecided({ status }) && { status, modelDueAt: null }),
    });
    for (const outcome of otherOutcomes) {
      await insertImport(transaction, {
        userId,
        receivedAt,
        sentAt,
        subject,
        sender,
        text,
        ...outcome,
      });
    }
  });
}
