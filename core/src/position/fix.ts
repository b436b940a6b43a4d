import { z } from 'zod';
import { DAY_MS } from '../clock.ts';
import { instantSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';

/** One reading of the phone's position. */
export const fixSchema = pointSchema.extend({
  accuracyM: z.number().min(0).max(10_000_000),
  fixAt: instantSchema,
});
export type Fix = z.infer<typeof fixSchema>;

/** The body of `POST /me/position`. */
export const positionReportSchema = fixSchema.extend({
  /** False from a phone that is not on the safety trip, such as a tablet left at the hotel. */
  forTracking: z.boolean().default(true),
  /** False if sharing is off on the phone. The report can arrive before that profile change. */
  forSharing: z.boolean().default(true),
});
export type PositionReport = z.infer<typeof positionReportSchema>;

/** The server deletes a user's last fix at this age. */
export const FIX_RETENTION_MS = 14 * DAY_MS;

/** Limits `fixAt` to `now`, because a timestamp in the future would block all later fixes. */
export function clampFixTime(fix: Fix, now: Date): Fix {
  return new Date(fix.fixAt) > now ? { ...fix, fixAt: now.toISOString() } : fix;
}
