import { DAY_MS } from '@varda/core/clock';
import type { Booking } from '@varda/core/imports/imported-email';
import type { Sweep } from '../jobs/sweeps.ts';
import { deleteExpiredImports } from './imports.repo.ts';

const RETENTION_MS = 30 * DAY_MS;
const MAX_RETENTION_MS = 730 * DAY_MS;

/** A mail expires 30 days after its receipt or the end of its booking, whichever is later. */
export function calculateExpiry(receivedAt: Date, booking?: Booking | null): Date {
  const bookingEnd = new Date(booking?.end ?? booking?.start ?? receivedAt);
  const expiryMs = Math.max(receivedAt.getTime(), bookingEnd.getTime()) + RETENTION_MS;
  return new Date(Math.min(expiryMs, receivedAt.getTime() + MAX_RETENTION_MS));
}

export const expiredImportsSweep: Sweep = {
  name: 'delete_expired_imports',
  everyMinutes: 30,
  run: ({ db }, now) => deleteExpiredImports(db, now),
};
