import { MINUTE_MS } from '../clock.ts';
import { instantSchema } from '../fields.ts';
import { versionedSchema } from '../versioned.ts';

/** Three missed polls, plus the time that a phone takes to ask again. */
export const MAX_FEED_AGE_MS = 20 * MINUTE_MS;

export const feedSchema = versionedSchema.extend({
  /** When the server last got a valid reply from the Met Office. Null if it never has. */
  fetchedAt: instantSchema.nullable(),
});

export type Freshness = 'fresh' | 'stale' | 'missing';

/** A `fetchedAt` far in the future means a wrong device clock, so the age is unknown. */
export function getFreshness(fetchedAt: string | null, now: Date): Freshness {
  if (fetchedAt === null) return 'missing';
  return Math.abs(now.getTime() - Date.parse(fetchedAt)) <= MAX_FEED_AGE_MS ? 'fresh' : 'stale';
}
