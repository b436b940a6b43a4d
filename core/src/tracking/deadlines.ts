import { HOUR_MS, MINUTE_MS } from '../clock.ts';

const MIN_LEAD_MS = 15 * MINUTE_MS;
export const MAX_LEAD_MS = 48 * HOUR_MS;
const GRACE_PERIOD_MS = 30 * MINUTE_MS;
const CHECK_IN_WINDOW_MS = 15 * MINUTE_MS;
const EXTENSION_MS = 30 * MINUTE_MS;

export function isValidExpectedArrival(expectedArrival: Date, tappedAt: Date): boolean {
  const leadMs = expectedArrival.getTime() - tappedAt.getTime();
  return leadMs >= MIN_LEAD_MS && leadMs <= MAX_LEAD_MS;
}

export function calculateOverdueAt(expectedArrival: Date): Date {
  return new Date(expectedArrival.getTime() + GRACE_PERIOD_MS);
}

/** A deadline that the server receives after its grace period still gets a full check-in window. */
export function calculateAlertAt(expectedArrival: Date, receivedAt: Date): Date {
  const overdueAtMs = Math.max(calculateOverdueAt(expectedArrival).getTime(), receivedAt.getTime());
  return new Date(overdueAtMs + CHECK_IN_WINDOW_MS);
}

export function calculateExtendedArrival(expectedArrival: Date, now: Date): Date {
  return new Date(Math.max(expectedArrival.getTime(), now.getTime()) + EXTENSION_MS);
}

export function canExtend(expectedArrival: Date, now: Date): boolean {
  return isValidExpectedArrival(calculateExtendedArrival(expectedArrival, now), now);
}

/** Whether the alarm would be due at `now` even if the extension had been sent at `tappedAt`. */
export function isExtensionExpired(expectedArrival: Date, tappedAt: Date, now: Date): boolean {
  return calculateAlertAt(calculateExtendedArrival(expectedArrival, tappedAt), tappedAt) <= now;
}
