/** Doubles `firstDelayMs` for each earlier retry, up to `maxDelayMs`. */
export function calculateBackoffMs(
  retryCount: number,
  { firstDelayMs, maxDelayMs }: { firstDelayMs: number; maxDelayMs: number }
): number {
  return Math.min(maxDelayMs, firstDelayMs * 2 ** retryCount);
}
