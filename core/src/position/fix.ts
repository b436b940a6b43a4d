import { z } from 'zod';
import { DAY_MS } from '../clock.ts';
import { instantSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';

/** One reading of the phone's position; also the body of `POST /me/position`. */
export const fixSchema = pointSchema.extend({
  accuracyM: z.number().min(0).max(10_000_000),
  fixAt: instantSchema,
});
export type Fix = z.infer<typeof fixSchema>;

/** The server deletes a user's last fix at this age. */
export const FIX_RETENTION_MS = 14 * DAY_MS;

/** Limits `fixAt` to `now`, because a timestamp in the future would block all later fixes. */
export function clampFixTime(fix: Fix, now: Date): Fix {
  return new Date(fix.fixAt) > now ? { ...fix, fixAt: now.toISOString() } : fix;
}
