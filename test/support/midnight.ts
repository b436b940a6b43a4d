import { DAY_MS, MINUTE_MS } from '@varda/core/clock';
import type { Client } from './client.ts';

const MARGIN_MINUTES = 5;

/** Advances the clock past an imminent midnight, so that the date stays the same during a test. */
export async function skipMidnight(server: Client) {
  const remainingMs = DAY_MS - ((await server.now()).getTime() % DAY_MS);
  if (remainingMs < MARGIN_MINUTES * MINUTE_MS) await server.advance(MARGIN_MINUTES);
}
