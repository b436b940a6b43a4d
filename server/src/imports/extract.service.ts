import { calculateBackoffMs } from '@varda/core/backoff';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import type { Booking } from '@varda/core/imports/imported-email';
import type { Context } from '../context.ts';
import { wakeSweep } from '../jobs/sweeps.ts';
import { createImportSweep } from './import-sweep.ts';
import { listModelDueIds } from './imports.repo.ts';
import type { ImportRow } from './imports.tables.ts';
import {
  completeCancellations,
  createFailure,
  storeOutcomes,
  toOutcomes,
} from './outcome.service.ts';

const SWEEP_NAME = 'extract_bookings';
const BACKOFF = { firstDelayMs: 15 * SECOND_MS, maxDelayMs: 15 * MINUTE_MS };
const RETRY_PERIOD_MS = 7 * DAY_MS;
/** From this attempt on the status is `failed`, which prompts manual entry. Retries continue. */
const FAILED_ATTEMPT_COUNT = 3;

async function scheduleRetry({ db, clock }: Context, row: ImportRow): Promise<void> {
  const nowMs = clock.now().getTime();
  if (nowMs - row.receivedAt.getTime() > RETRY_PERIOD_MS) {
    return storeOutcomes(db, row, [createFailure('unreadable', row.parsed)]);
  }
  const delayMs = calculateBackoffMs(row.modelAttemptCount, BACKOFF);
  const modelAttemptCount = row.modelAttemptCount + 1;
  const retry = { modelAttemptCount, modelDueAt: new Date(nowMs + delayMs) };
  await storeOutcomes(db, row, [
    modelAttemptCount < FAILED_ATTEMPT_COUNT
      ? { ...retry, status: 'parsing' }
      : { ...retry, ...createFailure('model_unavailable', row.parsed) },
  ]);
  await wakeSweep(db, SWEEP_NAME, delayMs);
}

/** The fields of incomplete `markup` override those of the model's booking, if it found only one. */
function applyMarkup(bookings: Booking[], markup: Booking | null): Booking[] {
  if (!markup || bookings.length > 1) return bookings;
  const [booking = markup] = bookings;
  return [
    {
      ...booking,
      kind: markup.kind ?? booking.kind,
      title: markup.title ?? booking.title,
      location: markup.location ?? booking.location,
      point: markup.point,
      bookingRef: markup.bookingRef ?? booking.bookingRef,
      isCancelled: markup.isCancelled || booking.isCancelled,
    },
  ];
}

async function extractBookings(context: Context, row: ImportRow): Promise<void> {
  const { db, model, log } = context;
  // Imported lazily to keep chrono-node out of the server's start.
  const { askForBookings } = await import('./booking-prompt.ts');
  let modelBookings: Booking[];
  try {
    modelBookings = await askForBookings(model, { text: row.excerpt, sentAt: row.sentAt });
  } catch (err) {
    log.warn({ err, importId: row.id }, 'booking extraction failed');
    return scheduleRetry(context, row);
  }

  const bookings = await completeCancellations(
    db,
    row.userId,
    applyMarkup(modelBookings, row.parsed)
  );
  const outcomes =
    bookings.length > 0
      ? toOutcomes(bookings, row.subject)
      : [createFailure(row.hasUnreadableAttachment ? 'unreadable' : 'no_booking')];
  await storeOutcomes(db, row, outcomes);
}

export const extractSweep = createImportSweep({
  name: SWEEP_NAME,
  everyMinutes: 5,
  listDueIds: listModelDueIds,
  processRow: extractBookings,
});
